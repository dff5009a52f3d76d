import { once } from 'node:events';
import { createServer } from 'node:http';

import { createStoreClient } from '../../src/purchases/store-client';

const RESTORE_CODE = '0123456789ABCDEFGHJK';

let server;
let client;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  client = createStoreClient(`http://127.0.0.1:${server.address().port}/`);
});
afterEach(() => {
  server.close().closeAllConnections();
  jest.restoreAllMocks();
});

test.each([
  ['the HTML of a captive portal', 200, '<html>Sign in</html>'],
  ['a server error whose body says revoked', 500, '{"status":"revoked"}'],
  ['the rate limit', 429, '{"error":"Rate limit exceeded"}'],
  ['an unknown status', 200, '{"status":"blocked"}'],
  ['a paid status without a token', 200, '{"status":"paid"}'],
])('%s rejects', async (_name, statusCode, body) => {
  server.on('request', (_request, response) => response.writeHead(statusCode).end(body));

  await expect(client.fetchPurchaseRecord(RESTORE_CODE)).rejects.toThrow();
});

test('a request without a response rejects at the timeout', async () => {
  const shortSignal = AbortSignal.timeout(50);
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(shortSignal);

  await expect(client.fetchProduct()).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a checkout URL that is not a web address rejects', async () => {
  server.on('request', (_request, response) => response.end('{"checkoutUrl":"tel:123"}'));

  await expect(client.fetchCheckoutUrl(RESTORE_CODE)).rejects.toThrow();
});

test('a trailing slash in the store URL is not doubled', async () => {
  const paths = [];
  server.on('request', (request, response) => {
    paths.push(request.url);
    response.end('{"status":"none"}');
  });

  await client.fetchPurchaseRecord(RESTORE_CODE);

  expect(paths).toEqual(['/v1/entitlements']);
});

test('without a store URL, a request rejects', async () => {
  await expect(createStoreClient(null).fetchProduct()).rejects.toThrow('needs storeUrl');
});
