import Stripe from 'stripe';

import { type CheckoutStatus, type PaymentGateway, PaymentGatewayError } from './payment-gateway';

/** Short enough for one retry within the app's own 10 s timeout. */
const REQUEST_TIMEOUT_MS = 4000;
const FAILED_PAYMENT_STATUSES: Stripe.PaymentIntent.Status[] = [
  'requires_payment_method',
  'canceled',
];

interface StripeGatewayOptions {
  secretKey: string;
  webhookSecret: string;
  /** Where Checkout sends the payer afterwards, paid or not. */
  returnUrl: string;
  apiAddress?: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'>;
}

/** Keeps only identifiers, since Stripe's errors can quote the restore code or the payer. */
function throwRequestError({ type, code, requestId }: Stripe.errors.StripeError): never {
  const message = `Stripe request failed: type=${type}, code=${code}, requestId=${requestId}`;
  throw new PaymentGatewayError('request-failed', message);
}

/** Narrows a field that the request expanded, which Stripe's types still allow to be an id. */
function getExpanded<Resource extends object>(field: string | Resource | null): Resource | null {
  return typeof field === 'string' ? null : field;
}

export function createStripeGateway(options: StripeGatewayOptions): PaymentGateway {
  const stripe = new Stripe(options.secretKey, {
    ...options.apiAddress,
    timeout: REQUEST_TIMEOUT_MS,
    telemetry: false,
  });

  async function isChargeReversed(charge: Stripe.Charge): Promise<boolean> {
    // `refunded` stays false after a partial refund.
    if (charge.refunded) return true;
    if (!charge.disputed) return false;
    const disputes = await stripe.disputes.list({ charge: charge.id }).catch(throwRequestError);
    return disputes.data.some((dispute) => dispute.status === 'lost');
  }

  async function findCheckoutId(source: Stripe.Charge | Stripe.Dispute): Promise<string | null> {
    if (typeof source.payment_intent !== 'string') return null;
    const sessions = await stripe.checkout.sessions
      .list({ payment_intent: source.payment_intent })
      .catch(throwRequestError);
    return sessions.data[0]?.id ?? null;
  }

  function verifyEvent(rawBody: Buffer, signature: string): Stripe.Event {
    try {
      return stripe.webhooks.constructEvent(rawBody, signature, options.webhookSecret);
    } catch {
      const message = 'Stripe-Signature is missing, expired or does not match the body';
      throw new PaymentGatewayError('invalid-webhook', message);
    }
  }

  return {
    async createCheckout({ attemptId, product, description }) {
      const parameters: Stripe.Checkout.SessionCreateParams = {
        mode: 'payment',
        origin_context: 'mobile_app',
        client_reference_id: attemptId,
        line_items: [
          {
            quantity: 1,
            price_data: {
              currency: product.currency.toLowerCase(),
              unit_amount: product.price,
              product_data: { name: description },
            },
          },
        ],
        payment_intent_data: { description },
        success_url: options.returnUrl,
        cancel_url: options.returnUrl,
      };
      const { id, url } = await stripe.checkout.sessions
        .create(parameters, { idempotencyKey: attemptId })
        .catch(throwRequestError);
      if (!url) throw new PaymentGatewayError('request-failed', `Session has no URL: id=${id}`);
      return { id, url };
    },

    async fetchCheckoutStatus(checkoutId): Promise<CheckoutStatus> {
      const session = await stripe.checkout.sessions
        .retrieve(checkoutId, { expand: ['payment_intent.latest_charge'] })
        .catch(throwRequestError);
      const payment = getExpanded(session.payment_intent);

      if (session.payment_status === 'paid') {
        // A session still reads `paid` after a refund or a dispute.
        const charge = payment && getExpanded(payment.latest_charge);
        return charge && (await isChargeReversed(charge)) ? 'revoked' : 'paid';
      }
      if (session.status === 'open') return 'open';
      if (session.status === 'expired') return 'cancelled';
      return payment && FAILED_PAYMENT_STATUSES.includes(payment.status) ? 'failed' : 'pending';
    },

    async resolveWebhook(rawBody, signature) {
      const event = verifyEvent(rawBody, signature);
      switch (event.type) {
        case 'checkout.session.completed':
        case 'checkout.session.expired':
        case 'checkout.session.async_payment_succeeded':
        case 'checkout.session.async_payment_failed':
          return event.data.object.id;
        case 'charge.refunded':
        case 'charge.dispute.closed':
          return findCheckoutId(event.data.object);
        default:
          return null;
      }
    },
  };
}
