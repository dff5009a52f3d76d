import { createHmac, randomBytes } from 'node:crypto';

import {
  type CheckoutRequest,
  type CheckoutStatus,
  type PaymentGateway,
  PaymentGatewayError,
} from '../../server/payments/payment-gateway';

export interface FakeCheckout extends CheckoutRequest {
  id: string;
  /** Assign to change what the gateway reports. */
  status: CheckoutStatus;
}

export interface FakePaymentGateway extends PaymentGateway {
  checkouts: Map<string, FakeCheckout>;
  createSignedWebhook(checkoutId: string): { body: string; headers: Record<string, string> };
}

/** A payment provider in memory. After a restart, it reports earlier checkouts as expired. */
export function createFakePaymentGateway(
  getCheckoutUrl: (checkoutId: string) => string,
): FakePaymentGateway {
  const checkouts = new Map<string, FakeCheckout>();
  const webhookSecret = randomBytes(32);

  function signBody(body: string | Buffer): string {
    return createHmac('sha256', webhookSecret).update(body).digest('hex');
  }

  return {
    checkouts,
    createSignedWebhook(checkoutId) {
      const body = JSON.stringify({ checkoutId }, null, 2);
      const headers = { 'content-type': 'application/json', 'stripe-signature': signBody(body) };
      return { body, headers };
    },
    async createCheckout(request) {
      const id = `checkout-${request.attemptId}`;
      if (!checkouts.has(id)) checkouts.set(id, { ...request, id, status: 'open' });
      return { id, url: getCheckoutUrl(id) };
    },
    async fetchCheckoutStatus(checkoutId) {
      return checkouts.get(checkoutId)?.status ?? 'cancelled';
    },
    async resolveWebhook(rawBody, signature) {
      if (signature !== signBody(rawBody)) {
        throw new PaymentGatewayError(
          'invalid-webhook',
          'Stripe-Signature does not match the body',
        );
      }
      return (JSON.parse(rawBody.toString()) as { checkoutId: string }).checkoutId;
    },
  };
}
