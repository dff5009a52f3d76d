import devKeyPair from '../../../dev/purchases/dev-key-pair.json';
import { PaymentGatewayError } from '../../../server/payments/payment-gateway';
import { verifyEntitlementToken } from '../../../src/purchases/entitlement-token';
import { setUpPurchaseServers } from '../../support/purchase-server';

const { startServer, runQuery } = setUpPurchaseServers();
let server;

beforeEach(async () => {
  server = await startServer();
});

function failNextCheckoutCreation() {
  return jest
    .spyOn(server.gateway, 'createCheckout')
    .mockRejectedValueOnce(new PaymentGatewayError('request-failed', 'timeout'));
}

describe('starting a purchase', () => {
  test('a repeated call gives the same checkout', async () => {
    const firstResponse = await server.requestPurchase();
    const secondResponse = await server.requestPurchase();

    expect(firstResponse.json()).toEqual({ checkoutUrl: expect.stringContaining(server.url) });
    expect(secondResponse.json()).toEqual(firstResponse.json());
  });

  test('20 concurrent calls all get one checkout', async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => server.requestPurchase()));

    expect(new Set(responses.map((response) => response.body)).size).toBe(1);
    expect(server.gateway.checkouts.size).toBe(1);
  });

  test('concurrent calls to two instances create one attempt', async () => {
    const secondServer = await startServer();

    await Promise.all([server.requestPurchase(), secondServer.requestPurchase()]);

    expect(await runQuery('select status from checkout_attempts')).toEqual([{ status: 'open' }]);
  });

  test('the receipt description carries the restore code', async () => {
    const checkout = await server.createCheckout();

    expect(checkout.description).toBe('Full unlock (restore code 0123-4567-89AB-CDEF-GHJK)');
  });

  test.each(['paid', 'pending'])('a %s code gets 409 with its status', async (status) => {
    await server.createCheckout(status);

    const response = await server.requestPurchase();

    expect([response.statusCode, response.json()]).toEqual([409, { status }]);
  });

  test.each(['cancelled', 'failed', 'revoked'])('a %s code can be bought again', async (status) => {
    await server.createCheckout(status);

    await server.createCheckout('paid');

    expect(server.gateway.checkouts.size).toBe(2);
    expect(await server.fetchStatus()).toBe('paid');
  });

  test('a gateway failure gives 503', async () => {
    failNextCheckoutCreation();

    const response = await server.requestPurchase();

    expect(response.statusCode).toBe(503);
    expect(response.json()).toEqual({ error: 'Payment provider unavailable' });
  });

  test.each([
    [10, 1],
    [21, 2],
  ])('a gateway failure and a retry %i s later use %i idempotency keys', async (ageS, keyCount) => {
    const createCheckout = failNextCheckoutCreation();
    await server.requestPurchase();
    await runQuery(`update checkout_attempts set created_at = now() - interval '${ageS} seconds'`);

    const response = await server.requestPurchase();

    expect(response.statusCode).toBe(200);
    const keys = createCheckout.mock.calls.map(([request]) => request.attemptId);
    expect(new Set(keys).size).toBe(keyCount);
  });
});

describe('getting an entitlement', () => {
  test('an unknown code has the status none', async () => {
    await server.createCheckout('paid');

    const response = await server.requestEntitlement('ZZZZZZZZZZZZZZZZZZZZ');

    expect(response.json()).toEqual({ status: 'none' });
  });

  test.each(['open', 'pending', 'cancelled', 'failed', 'revoked'])(
    'the status %s comes without a token',
    async (status) => {
      await server.createCheckout(status);

      expect((await server.requestEntitlement()).json()).toEqual({ status });
    },
  );

  test('a paid code gets a token that the app accepts', async () => {
    const checkout = await server.createCheckout('paid');

    const { token } = (await server.requestEntitlement()).json();

    expect(verifyEntitlementToken(token, devKeyPair.publicKey)).toEqual({
      productId: 'full-unlock',
      transactionId: checkout.attemptId,
    });
  });

  test('every instance gives the same token for a purchase', async () => {
    const secondServer = await startServer();
    await server.createCheckout('paid');
    const { token } = (await server.requestEntitlement()).json();

    expect((await secondServer.requestEntitlement()).json()).toEqual({ status: 'paid', token });
  });

  test('a token that was signed with an earlier key is replaced', async () => {
    await server.createCheckout('paid');
    await runQuery("update checkout_attempts set token = 'old', token_public_key = 'old'");

    const { token } = (await server.requestEntitlement()).json();

    expect(verifyEntitlementToken(token, devKeyPair.publicKey)).not.toBeNull();
  });

  test('a code in lower case with spaces and hyphens finds the same purchase', async () => {
    await server.createCheckout('paid');

    expect(await server.fetchStatus(' 0123-4567-89ab cdef-ghjk ')).toBe('paid');
  });

  test('visiting the return page does not unlock', async () => {
    await server.createCheckout();

    const response = await server.app.inject('/checkout/return');

    expect(response.body).toContain('href="obd-gear-indicator://upgrade"');
    expect(await server.fetchStatus()).toBe('open');
  });
});
