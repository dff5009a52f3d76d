import { setUpPurchaseServers } from '../../support/purchase-server';

const { startServer, runQuery } = setUpPurchaseServers();

test.each([
  ['no signature', ({ body }) => ({ body, headers: { 'content-type': 'application/json' } })],
  ['the same JSON in other bytes', ({ body, headers }) => ({ body: `${body} `, headers })],
  ['no body', () => ({})],
])('a webhook with %s gives 400 and changes nothing', async (_name, alterWebhook) => {
  const server = await startServer();
  const checkout = await server.createCheckout('paid');

  const response = await server.app.inject({
    method: 'POST',
    url: '/v1/webhooks/stripe',
    ...alterWebhook(server.gateway.createSignedWebhook(checkout.id)),
  });

  expect(response.statusCode).toBe(400);
  expect(await runQuery('select status from checkout_attempts')).toEqual([{ status: 'open' }]);
});

test.each([
  [100, 200],
  [513, 413],
])('a signed webhook of %i KiB gives %i', async (sizeKib, statusCode) => {
  const server = await startServer();

  expect((await server.sendWebhook('x'.repeat(sizeKib * 1024))).statusCode).toBe(statusCode);
});
