import { once } from 'node:events';
import { createServer } from 'node:net';

import { startServerProcess } from '../../../dev/server/server-process';
import { setUpPurchaseServers } from '../../support/purchase-server';
import { runScript } from '../../support/run-script';

const { getDatabase } = setUpPurchaseServers();

test('the dev server creates and migrates a database that does not exist', async () => {
  await getDatabase().drop();
  const server = await startServerProcess('dev/server/main.ts', {
    DATABASE_URL: getDatabase().url,
  });

  const response = await fetch(`${server.url}/v1/entitlements`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"restoreCode":"0123456789ABCDEFGHJK"}',
  }).finally(server.stop);

  expect(response.status).toBe(200);
});

test('if PostgreSQL does not answer, the dev server prints one line about DATABASE_URL', async () => {
  const silentServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(silentServer, 'listening');

  const { stdout, stderr } = runScript('dev/server/main.ts', {
    DATABASE_URL: `postgres://user@127.0.0.1:${silentServer.address().port}/store`,
  });
  silentServer.close();

  expect(stdout + stderr).toMatch(
    /^The purchase server cannot use PostgreSQL .* DATABASE_URL=.*\n$/,
  );
});
