import type Stripe from 'stripe';
import * as z from 'zod';

type LineItem = Stripe.Checkout.SessionCreateParams.LineItem;
type PriceData = NonNullable<LineItem['price_data']>;

/**
 * The compiler accepts only fields and value types that `Parameters` declares, and the schema
 * rejects every other field at run time.
 */
function defineParameters<Parameters>(shape: {
  [Name in keyof Parameters]: z.ZodType<Parameters[Name]>;
}): z.ZodType<Parameters> {
  return z.strictObject(shape as z.ZodRawShape) as z.ZodType<Parameters>;
}

const lineItemSchema = defineParameters<LineItem>({
  quantity: z.coerce.number().int().positive(),
  price_data: defineParameters<PriceData>({
    currency: z.string().regex(/^[a-z]{3}$/),
    unit_amount: z.coerce.number().int().nonnegative(),
    product_data: defineParameters<NonNullable<PriceData['product_data']>>({ name: z.string() }),
  }),
});

export const sessionCreateSchema = defineParameters<Stripe.Checkout.SessionCreateParams>({
  mode: z.literal('payment'),
  origin_context: z.enum(['mobile_app', 'web']),
  client_reference_id: z.string(),
  line_items: z.array(lineItemSchema),
  payment_intent_data: defineParameters<Stripe.Checkout.SessionCreateParams.PaymentIntentData>({
    description: z.string(),
  }),
  success_url: z.url(),
  cancel_url: z.url(),
});

export const sessionRetrieveSchema = defineParameters<Stripe.Checkout.SessionRetrieveParams>({
  expand: z.tuple([z.literal('payment_intent.latest_charge')]),
});

export const sessionListSchema = defineParameters<Stripe.Checkout.SessionListParams>({
  payment_intent: z.string(),
});

export const disputeListSchema = defineParameters<Stripe.DisputeListParams>({ charge: z.string() });
