import { startServerProcess } from '../../dev/server/server-process';
import { createProductionEnvironment } from '../support/production-environment';
import { setUpPurchaseServers } from '../support/purchase-server';
import { runScript } from '../support/run-script';

const { getDatabase } = setUpPurchaseServers();

test('with an empty environment, the server exits and names every missing variable', () => {
  const { status, stderr } = runScript('server/main.ts');

  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    'Invalid environment:',
    '  DATABASE_URL: missing',
    '  PUBLIC_URL: missing',
    '  STRIPE_SECRET_KEY: missing',
    '  STRIPE_WEBHOOK_SECRET: missing',
    '  ENTITLEMENT_PRIVATE_KEY: missing',
  ]);
});

describe('with a complete environment', () => {
  let server;

  beforeEach(async () => {
    const environment = createProductionEnvironment({ DATABASE_URL: getDatabase().url });
    server = await startServerProcess('server/main.ts', environment);
  });
  afterEach(() => server.stop());

  test('the server is healthy', async () => {
    const response = await fetch(`${server.url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });

  test('SIGTERM closes the server with exit code 0', async () => {
    expect(await server.stop()).toBe(0);
  });
});
