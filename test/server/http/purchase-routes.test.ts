import { setUpPurchaseServers } from '../../support/purchase-server';

const { startServer } = setUpPurchaseServers();

test('the product has the configured price and currency', async () => {
  const { app } = await startServer({ PRODUCT_PRICE: '700', PRODUCT_CURRENCY: 'jpy' });

  expect((await app.inject('/v1/product')).json()).toEqual({
    id: 'full-unlock',
    title: 'Full unlock',
    price: 700,
    currency: 'JPY',
  });
});

describe.each(['/v1/purchases', '/v1/entitlements'])('POST %s', (url) => {
  async function postBody(body, contentType = 'application/json') {
    const { app } = await startServer();
    return app.inject({ method: 'POST', url, body, headers: { 'content-type': contentType } });
  }

  test.each([
    ['invalid JSON', 400, '{"restoreCode":', /not valid JSON/],
    ['an empty body', 400, '', /cannot be empty/],
    ['an array', 400, '[]', /^body: .*expected object/],
    ['a missing code', 400, '{}', /^restoreCode: .*expected string/],
    ['a numeric code', 400, '{"restoreCode":12345678901234567890}', /expected string/],
    ['a short code', 400, '{"restoreCode":"0123"}', /expected 20 Crockford/],
    ['a code with U', 400, '{"restoreCode":"0123456789ABCDEFGHJU"}', /expected 20 Crockford/],
    ['a body over 1 KiB', 413, JSON.stringify({ restoreCode: 'A'.repeat(1024) }), /too large/],
  ])('%s gives %i and names the cause', async (_name, statusCode, body, expectedError) => {
    const response = await postBody(body);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json().error).toMatch(expectedError);
  });

  test('a plain-text body gives 415', async () => {
    const response = await postBody('0123456789ABCDEFGHJK', 'text/plain');

    expect(response.statusCode).toBe(415);
    expect(response.json().error).toMatch(/Unsupported Media Type/);
  });
});
