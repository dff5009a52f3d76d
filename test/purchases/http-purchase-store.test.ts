import { randomBytes } from 'node:crypto';

import { createHttpPurchaseStore } from '../../src/purchases/http-purchase-store';
import { RESTORE_CODE, setUpPurchaseServers } from '../support/purchase-server';

const { startServer } = setUpPurchaseServers();
let server;
let openCheckoutPage;
let store;

beforeEach(async () => {
  server = await startServer();
  openCheckoutPage = jest.fn();
  store = createHttpPurchaseStore({
    storeUrl: server.url,
    openCheckoutPage,
    getRandomBytes: randomBytes,
  });
});

function runPurchase() {
  return new Promise((resolve) => store.purchase(RESTORE_CODE, resolve));
}

test('the product comes from the server', async () => {
  expect(await store.getProduct()).toMatchObject({
    id: 'full-unlock',
    price: 499,
    currency: 'USD',
  });
});

test('the server accepts a generated restore code', async () => {
  expect(await store.restore(store.generateRestoreCode())).toEqual({ status: 'none' });
});

test.each([
  ['paid', { type: 'success' }],
  ['pending', { type: 'pending' }],
  ['open', { type: 'cancelled' }],
  ['failed', { type: 'error', code: 'payment-failed' }],
  ['cancelled', { type: 'error', code: 'payment-failed' }],
])('closing the page of a checkout that is %s gives %j', async (status, expectedOutcome) => {
  openCheckoutPage.mockImplementation(async () => {
    server.getLastCheckout().status = status;
  });

  expect(await runPurchase()).toMatchObject(expectedOutcome);
});

test.each([
  ['paid', 'success'],
  ['pending', 'pending'],
])('buying a %s code gives %s without a checkout page', async (status, expectedType) => {
  await server.createCheckout(status);

  expect((await runPurchase()).type).toBe(expectedType);
  expect(openCheckoutPage).not.toHaveBeenCalled();
});

test('a server that is down gives store-unavailable', async () => {
  await server.app.close();

  expect(await runPurchase()).toEqual({ type: 'error', code: 'store-unavailable' });
});

test('a server that goes down during checkout gives unconfirmed, not cancelled', async () => {
  openCheckoutPage.mockImplementation(() => server.app.close());

  expect(await runPurchase()).toEqual({ type: 'error', code: 'unconfirmed' });
});

test('a checkout page that cannot open gives browser-unavailable', async () => {
  openCheckoutPage.mockRejectedValue(new Error('No browser'));

  expect(await runPurchase()).toEqual({ type: 'error', code: 'browser-unavailable' });
});
