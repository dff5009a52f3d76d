import { setUpPurchaseServers } from '../../support/purchase-server';

const { startServer, runQuery } = setUpPurchaseServers();

test.each([
  ['Pay', 'open', 'paid'],
  ['Pay later', 'open', 'pending'],
  ['Fail', 'open', 'failed'],
  ['Cancel', 'open', 'open'],
  ['Complete payment', 'pending', 'paid'],
  ['Refund', 'paid', 'revoked'],
])('"%s" on a checkout that is %s stores %s by webhook', async (label, status, expectedStatus) => {
  const server = await startServer();
  const checkout = await server.createCheckout(status);
  const page = await server.app.inject(`/dev/checkouts/${checkout.id}`);
  const [, url] = new RegExp(`formaction="([^"]+)">${label}<`).exec(page.body);

  await server.app.inject({ method: 'POST', url });

  expect(await runQuery('select status from checkout_attempts')).toEqual([
    { status: expectedStatus },
  ]);
});
