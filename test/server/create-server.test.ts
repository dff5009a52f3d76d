import { runAdminStatement } from '../../dev/server/local-database';
import { RESTORE_CODE, setUpPurchaseServers } from '../support/purchase-server';

const { startServer, runQuery, getDatabase } = setUpPurchaseServers();

describe('rate limit', () => {
  /** Injects one request for each of `clients` in turn, and returns the status codes. */
  async function requestProductAs(app, clients) {
    const statusCodes = [];
    for (const { remoteAddress, forwardedFor = '' } of clients) {
      const headers = { 'x-forwarded-for': forwardedFor };
      const response = await app.inject({ url: '/v1/product', remoteAddress, headers });
      statusCodes.push(response.statusCode);
    }
    return statusCodes;
  }

  test('by default the 61st request in a minute gets 429', async () => {
    const { app } = await startServer();

    const statusCodes = await requestProductAs(app, Array(61).fill({ remoteAddress: '192.0.2.1' }));

    expect(statusCodes.slice(-2)).toEqual([200, 429]);
  });

  test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
    const { app } = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });

    const statusCodes = await requestProductAs(app, [
      { remoteAddress: '192.0.2.1', forwardedFor: '198.51.100.1' },
      { remoteAddress: '192.0.2.1', forwardedFor: '198.51.100.2' },
    ]);

    expect(statusCodes).toEqual([200, 429]);
  });

  test.each([
    ['another client has its own limit', '198.51.100.2', 200],
    ['a client that prepends an address keeps its limit', '203.0.113.9, 198.51.100.1', 429],
  ])('behind a trusted proxy, %s', async (_name, forwardedFor, statusCode) => {
    const { app } = await startServer({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXIES: '192.0.2.0/24',
    });

    const statusCodes = await requestProductAs(app, [
      { remoteAddress: '192.0.2.1', forwardedFor: '198.51.100.1' },
      { remoteAddress: '192.0.2.1', forwardedFor },
    ]);

    expect(statusCodes).toEqual([200, statusCode]);
  });

  test.each([
    ['webhooks', (server) => server.sendWebhook('another-shop')],
    ['health checks', (server) => server.app.inject('/health')],
  ])('%s are not limited', async (_name, sendRequest) => {
    const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await sendRequest(server);

    expect((await sendRequest(server)).statusCode).toBe(200);
  });
});

describe('database outage', () => {
  async function setDatabaseAvailable(isAvailable) {
    const { url, name } = getDatabase();
    await runAdminStatement(url, `alter database ${name} allow_connections ${isAvailable}`);
    await runAdminStatement(
      url,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
  }

  test.each([
    ['/health', (server) => server.app.inject('/health')],
    ['/v1/purchases', (server) => server.requestPurchase()],
    ['/v1/entitlements', (server) => server.requestEntitlement()],
    ['/v1/webhooks/stripe', (server) => server.sendWebhook('another-shop')],
  ])('%s gives 503 during the outage and 200 afterwards', async (_path, sendRequest) => {
    const server = await startServer();
    await sendRequest(server);

    await setDatabaseAvailable(false);
    const outageResponse = await sendRequest(server);
    await setDatabaseAvailable(true);
    const laterResponse = await sendRequest(server);

    expect([outageResponse.statusCode, laterResponse.statusCode]).toEqual([503, 200]);
  });
});

describe('privacy', () => {
  test('the database holds the hash of the restore code, not the code', async () => {
    const server = await startServer();
    await server.createCheckout('paid');

    const [row] = await runQuery('select * from checkout_attempts');

    expect(row.restore_code_hash).toBe(
      'a6b239e79989fa88083024f6fa3518b4f917667d90dc8408053fcf0cfc8cfb8a',
    );
    expect(JSON.stringify(row)).not.toContain('GHJK');
  });

  test('the log holds neither a restore code nor a client address', async () => {
    const { app, logLines } = await startServer();

    for (const url of [
      '/v1/purchases',
      `/v1/entitlements?code=${RESTORE_CODE}`,
      `/${RESTORE_CODE}`,
    ]) {
      const body = { restoreCode: RESTORE_CODE };
      await app.inject({ method: 'POST', url, body, remoteAddress: '192.0.2.1' });
    }

    expect(logLines.join()).toContain('/v1/entitlements');
    expect(logLines.join()).not.toMatch(/GHJK|192\.0\.2\.1/);
  });
});
