import { PaymentGatewayError } from '../../../server/payments/payment-gateway';
import { setUpPurchaseServers } from '../../support/purchase-server';

const GATEWAY_ERROR = new PaymentGatewayError('request-failed', 'timeout');

const { startServer, runQuery } = setUpPurchaseServers();
let server;

beforeEach(async () => {
  server = await startServer();
});

async function readStoredStatuses() {
  const rows = await runQuery('select status from checkout_attempts order by attempt_number');
  return rows.map((row) => row.status);
}

async function createPaidPurchase({ hoursSinceCheck = 0 } = {}) {
  const checkout = await server.createCheckout('paid');
  await server.sendWebhook(checkout.id);
  await runQuery(
    `update checkout_attempts set checked_at = now() - interval '${hoursSinceCheck} hours'`,
  );
  return checkout;
}

describe('webhooks', () => {
  test.each(['open', 'pending', 'paid', 'cancelled', 'failed', 'revoked'])(
    'a webhook stores the gateway status %s',
    async (status) => {
      const checkout = await server.createCheckout(status);

      await server.sendWebhook(checkout.id);

      expect(await readStoredStatuses()).toEqual([status]);
    },
  );

  test('a duplicate webhook is acknowledged and changes nothing', async () => {
    const checkout = await createPaidPurchase();

    const response = await server.sendWebhook(checkout.id);

    expect(response.statusCode).toBe(200);
    expect(await readStoredStatuses()).toEqual(['paid']);
  });

  test('a webhook for an unknown checkout is acknowledged', async () => {
    expect((await server.sendWebhook('another-shop')).statusCode).toBe(200);
  });

  test('a refund webhook revokes a paid purchase at once', async () => {
    const checkout = await createPaidPurchase();

    checkout.status = 'revoked';
    await server.sendWebhook(checkout.id);

    expect(await server.fetchStatus()).toBe('revoked');
  });

  test.each([
    ['paid', 'revoked'],
    ['pending', 'paid'],
    ['open', 'pending'],
  ])('a late %s reading does not replace %s', async (lateStatus, storedStatus) => {
    const checkout = await server.createCheckout(storedStatus);
    await server.sendWebhook(checkout.id);

    checkout.status = lateStatus;
    await server.sendWebhook(checkout.id);

    expect(await readStoredStatuses()).toEqual([storedStatus]);
  });

  test('a late webhook for a refunded attempt leaves the next purchase paid', async () => {
    const refundedCheckout = await server.createCheckout('revoked');
    await createPaidPurchase();

    await server.sendWebhook(refundedCheckout.id);

    expect(await server.fetchStatus()).toBe('paid');
  });

  test('a gateway failure gives 503, so that the webhook is sent again', async () => {
    const checkout = await createPaidPurchase();
    jest.spyOn(server.gateway, 'fetchCheckoutStatus').mockRejectedValue(GATEWAY_ERROR);

    expect((await server.sendWebhook(checkout.id)).statusCode).toBe(503);
  });
});

describe('queries without webhooks', () => {
  test.each(['paid', 'failed'])('a pending payment that becomes %s is reported', async (status) => {
    const checkout = await server.createCheckout('pending');
    await server.fetchStatus();

    checkout.status = status;

    expect(await server.fetchStatus()).toBe(status);
  });

  test('an open checkout gives 503 while the gateway is down, since it may be paid', async () => {
    await server.createCheckout();
    jest.spyOn(server.gateway, 'fetchCheckoutStatus').mockRejectedValue(GATEWAY_ERROR);

    expect((await server.requestEntitlement()).statusCode).toBe(503);
  });

  test.each([
    [23, 'paid'],
    [25, 'revoked'],
  ])('a refunded purchase last checked %i hours ago reads %s', async (hoursSinceCheck, status) => {
    const checkout = await createPaidPurchase({ hoursSinceCheck });

    checkout.status = 'revoked';

    expect(await server.fetchStatus()).toBe(status);
  });

  test('concurrent queries share one daily recheck', async () => {
    await createPaidPurchase({ hoursSinceCheck: 25 });
    const fetchCheckoutStatus = jest.spyOn(server.gateway, 'fetchCheckoutStatus');

    await Promise.all(Array.from({ length: 10 }, () => server.fetchStatus()));

    expect(fetchCheckoutStatus).toHaveBeenCalledTimes(1);
  });

  test('a purchase stays paid if the gateway is down at its recheck', async () => {
    await createPaidPurchase({ hoursSinceCheck: 25 });
    jest.spyOn(server.gateway, 'fetchCheckoutStatus').mockRejectedValue(GATEWAY_ERROR);

    expect(await server.fetchStatus()).toBe('paid');
  });
});
