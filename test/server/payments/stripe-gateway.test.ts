import Stripe from 'stripe';

import { DEV_PRODUCT } from '../../../dev/purchases/fake-purchase-store';
import { startFakeStripeApi } from '../../../dev/server/stripe/fake-stripe-api';
import { createStripeGateway } from '../../../server/payments/stripe-gateway';

const WEBHOOK_SECRET = 'whsec_example';
const CHECKOUT_REQUEST = { attemptId: 'attempt-1', product: DEV_PRODUCT, description: 'Receipt' };

let api;
let gateway;

beforeEach(async () => {
  api = await startFakeStripeApi();
  gateway = createStripeGateway({
    secretKey: 'sk_test_example',
    webhookSecret: WEBHOOK_SECRET,
    returnUrl: 'https://store.example/checkout/return',
    apiAddress: api.address,
  });
});
afterEach(() => api.close());

function addPaidSession(charge = {}) {
  const latestCharge = { id: 'ch_1', refunded: false, disputed: false, ...charge };
  api.data.sessions.push({
    id: 'cs_1',
    status: 'complete',
    payment_status: 'paid',
    payment_intent: { id: 'pi_1', status: 'succeeded', latest_charge: latestCharge },
  });
}

describe('createCheckout', () => {
  test('the request is a one-time payment with the price and the description', async () => {
    await gateway.createCheckout(CHECKOUT_REQUEST);

    expect(api.data.requests[0].body).toEqual({
      mode: 'payment',
      origin_context: 'mobile_app',
      client_reference_id: 'attempt-1',
      line_items: [
        {
          quantity: '1',
          price_data: { currency: 'usd', unit_amount: '499', product_data: { name: 'Receipt' } },
        },
      ],
      payment_intent_data: { description: 'Receipt' },
      success_url: 'https://store.example/checkout/return',
      cancel_url: 'https://store.example/checkout/return',
    });
  });

  test('the result has the id and URL of the session', async () => {
    expect(await gateway.createCheckout(CHECKOUT_REQUEST)).toEqual({
      id: 'cs_attempt-1',
      url: expect.stringMatching(/\/pay\/cs_attempt-1$/),
    });
  });

  // The test's own timeout is below the client's default of 80 s.
  test('an unanswered request is retried with the attempt id as its idempotency key', async () => {
    api.data.unansweredRequestCount = 1;

    await gateway.createCheckout(CHECKOUT_REQUEST);

    const keys = api.data.requests.map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual(['attempt-1', 'attempt-1']);
  }, 60_000);

  test('a second request carries no telemetry about the first', async () => {
    await gateway.createCheckout(CHECKOUT_REQUEST);
    await gateway.createCheckout(CHECKOUT_REQUEST);

    expect(api.data.requests[1].headers).not.toHaveProperty('x-stripe-client-telemetry');
  });
});

describe('fetchCheckoutStatus', () => {
  test.each([
    ['open', 'unpaid', null, 'open'],
    ['open', 'unpaid', 'requires_payment_method', 'open'],
    ['expired', 'unpaid', null, 'cancelled'],
    ['complete', 'unpaid', 'processing', 'pending'],
    ['complete', 'unpaid', 'requires_action', 'pending'],
    ['complete', 'no_payment_required', null, 'pending'],
    ['complete', 'unpaid', 'requires_payment_method', 'failed'],
    ['complete', 'unpaid', 'canceled', 'failed'],
  ])(
    'status=%s, payment_status=%s and payment intent %s give %s',
    async (status, paymentStatus, intentStatus, expectedStatus) => {
      const intent = intentStatus && { id: 'pi_1', status: intentStatus, latest_charge: null };
      api.data.sessions.push({
        id: 'cs_1',
        status,
        payment_status: paymentStatus,
        payment_intent: intent,
      });

      expect(await gateway.fetchCheckoutStatus('cs_1')).toBe(expectedStatus);
    },
  );

  test.each([
    ['no refund', 'paid', { amount_refunded: 0 }],
    ['a partial refund', 'paid', { amount_refunded: 100 }],
    ['a full refund', 'revoked', { amount_refunded: 499, refunded: true }],
  ])('a paid session with %s is %s', async (_name, expectedStatus, charge) => {
    addPaidSession(charge);

    expect(await gateway.fetchCheckoutStatus('cs_1')).toBe(expectedStatus);
  });

  test.each([
    ['under_review', 'paid'],
    ['won', 'paid'],
    ['lost', 'revoked'],
  ])('a paid session whose dispute is %s is %s', async (disputeStatus, expectedStatus) => {
    addPaidSession({ disputed: true });
    api.data.disputes.push({ charge: 'ch_1', status: disputeStatus });

    expect(await gateway.fetchCheckoutStatus('cs_1')).toBe(expectedStatus);
  });

  test('an API error rejects with its identifiers and without its text', async () => {
    await expect(gateway.fetchCheckoutStatus('cs_unknown')).rejects.toMatchObject({
      code: 'request-failed',
      message:
        'Stripe request failed: type=StripeInvalidRequestError, code=undefined, requestId=req-1',
    });
  });
});

describe('resolveWebhook', () => {
  function resolveEvent(type, object, signatureOptions = {}) {
    const payload = JSON.stringify({ object: 'event', type, data: { object } });
    const signature = Stripe.webhooks.generateTestHeaderString({
      payload,
      secret: WEBHOOK_SECRET,
      ...signatureOptions,
    });
    return gateway.resolveWebhook(Buffer.from(payload), signature);
  }

  test.each(['completed', 'expired', 'async_payment_succeeded', 'async_payment_failed'])(
    'checkout.session.%s gives its session id',
    async (eventName) => {
      expect(await resolveEvent(`checkout.session.${eventName}`, { id: 'cs_1' })).toBe('cs_1');
    },
  );

  test.each(['charge.refunded', 'charge.dispute.closed'])(
    '%s gives the session of its payment',
    async (type) => {
      addPaidSession();

      expect(await resolveEvent(type, { payment_intent: 'pi_1' })).toBe('cs_1');
    },
  );

  test('a refund of a payment without a session gives null', async () => {
    expect(await resolveEvent('charge.refunded', { payment_intent: 'pi_other' })).toBeNull();
  });

  test('an event of another type gives null', async () => {
    expect(await resolveEvent('customer.created', { id: 'cus_1' })).toBeNull();
  });

  test.each([
    ['another secret', { secret: 'whsec_other' }],
    ['another body', { payload: '{}' }],
    ['an expired timestamp', { timestamp: 1_600_000_000 }],
  ])('a signature made with %s is rejected', async (_name, signatureOptions) => {
    await expect(
      resolveEvent('checkout.session.completed', { id: 'cs_1' }, signatureOptions),
    ).rejects.toMatchObject({ code: 'invalid-webhook' });
  });
});
