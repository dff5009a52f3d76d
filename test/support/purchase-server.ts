import { createTemporaryDatabase } from '../../dev/server/local-database';
import { startDevServer } from '../../dev/server/start-dev-server';
import { runWithClient } from '../../server/database/database';

export const RESTORE_CODE = '0123456789ABCDEFGHJK';

/** Starts a server with the fake gateway on a free port, and wraps its API. */
async function startTestServer(databaseUrl, environment, gateway) {
  const logLines = [];
  const server = await startDevServer({
    databaseUrl,
    gateway,
    environment: { PORT: '0', ...environment },
    logger: { level: 'trace', stream: { write: (line) => logLines.push(line) } },
  });
  const post = (url, body) => server.app.inject({ method: 'POST', url, body });
  const requestPurchase = (restoreCode = RESTORE_CODE) => post('/v1/purchases', { restoreCode });
  const requestEntitlement = (restoreCode = RESTORE_CODE) =>
    post('/v1/entitlements', { restoreCode });
  const getLastCheckout = () => [...server.gateway.checkouts.values()].at(-1);

  return {
    ...server,
    logLines,
    requestPurchase,
    requestEntitlement,
    getLastCheckout,
    fetchStatus: async (restoreCode) => (await requestEntitlement(restoreCode)).json().status,
    /** Opens a checkout and gives it `status` at the gateway, without a webhook. */
    async createCheckout(status = 'open', restoreCode = RESTORE_CODE) {
      await requestPurchase(restoreCode);
      return Object.assign(getLastCheckout(), { status });
    },
    sendWebhook: (checkoutId) =>
      server.app.inject({
        method: 'POST',
        url: '/v1/webhooks/stripe',
        ...server.gateway.createSignedWebhook(checkoutId),
      }),
  };
}

/** Gives the test file its own database, and empties it and closes the servers after each test. */
export function setUpPurchaseServers() {
  const servers = [];
  let database;
  const runQuery = async (text) =>
    (await runWithClient(database.url, (client) => client.query(text))).rows;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
  });
  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.app.close()));
    await runQuery('delete from checkout_attempts');
  });
  afterAll(() => database.drop());

  return {
    runQuery,
    getDatabase: () => database,
    async startServer(environment = {}) {
      servers.push(await startTestServer(database.url, environment, servers[0]?.gateway));
      return servers.at(-1);
    },
  };
}
