export const CHECKOUT_STATUSES = [
  'open',
  'pending',
  'paid',
  'cancelled',
  'failed',
  'revoked',
] as const;

/**
 * `pending`: complete but not yet paid. `cancelled`: expired while open. `failed`: a pending
 * payment failed. `revoked`: fully refunded, or lost in a dispute.
 */
export type CheckoutStatus = (typeof CHECKOUT_STATUSES)[number];

export interface Product {
  id: string;
  title: string;
  /** In the currency's minor units. */
  price: number;
  currency: string;
}

export interface CheckoutRequest {
  /** The idempotency key: requests with the same `attemptId` give the same checkout. */
  attemptId: string;
  product: Product;
  /** Appears on the payer's receipt. It contains the restore code, so it is never logged. */
  description: string;
}

export interface Checkout {
  id: string;
  url: string;
}

/** Every method rejects with `PaymentGatewayError`. */
export interface PaymentGateway {
  createCheckout(request: CheckoutRequest): Promise<Checkout>;
  fetchCheckoutStatus(checkoutId: string): Promise<CheckoutStatus>;
  /** Verifies a webhook and resolves to the id of the checkout that it concerns, if any. */
  resolveWebhook(rawBody: Buffer, signature: string): Promise<string | null>;
}

export class PaymentGatewayError extends Error {
  override readonly name = 'PaymentGatewayError';

  constructor(
    readonly code: 'invalid-webhook' | 'request-failed',
    message: string,
  ) {
    super(message);
  }
}
