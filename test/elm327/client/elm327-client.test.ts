import { createElm327Client } from '../../../src/elm327/client/elm327-client';
import { createTrafficLog } from '../../../src/elm327/client/traffic-log';
import { createPidRequest } from '../../../src/elm327/pid-request';
import { SPEED_PID } from '../../../src/elm327/pids';
import { installFakeTimers } from '../connection-harness';

installFakeTimers();

const SPEED_REQUEST = createPidRequest([SPEED_PID]);
const CHUNK_INTERVAL_MS = 40;

async function runToCompletion(promise) {
  const outcome = promise.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

/** Resolves to a reset client whose adapter answers each write with the next list of chunks. */
async function createScriptedClient(...replies) {
  const script = [['OBDII v1.5\r>'], ['OK\r>'], ...replies];
  const channel = {
    subscribe: (onData) => (channel.receive = onData),
    write: jest.fn(async () => {
      for (const [index, chunk] of (script.shift() ?? []).entries()) {
        setTimeout(channel.receive, (index + 1) * CHUNK_INTERVAL_MS, chunk);
      }
    }),
    async close() {},
  };
  const client = createElm327Client(channel, createTrafficLog());
  await runToCompletion(client.reset(3000));
  return {
    client,
    channel,
    readSpeed: () => runToCompletion(client.readPids(SPEED_REQUEST)),
  };
}

test('latency runs to the prompt, and the reading is dated half way', async () => {
  const { readSpeed } = await createScriptedClient(['410D50\r', '\r>']);

  expect((await readSpeed()).reading).toEqual({ speedKmh: 80, latencyMs: 80, t: 120 });
});

test.each([
  ['a bare prompt', '\r>'],
  ['an AT response', 'OK\r>'],
  ["another PID's response", '410C2EE0\r>'],
  ['STOPPED', 'STOPPED\r>'],
])('%s before the response is skipped', async (_, staleText) => {
  const { readSpeed } = await createScriptedClient([staleText, '410D50\r>']);

  expect((await readSpeed()).reading.speedKmh).toBe(80);
});

test.each([
  ['before the OK of the resynchronisation', [['410D0A\r>', 'OK\r>'], ['410D50\r>']]],
  ['as the answer to the next request', [['OK\r>'], ['410D0A\r>']]],
  ['never, since the busy adapter stops', [['STOPPED\r>', '?\r>'], ['OK\r>'], ['410D50\r>']]],
])('the reading after a timeout is fresh if the late response arrives %s', async (_, replies) => {
  const { readSpeed } = await createScriptedClient([], ...replies, ['410D50\r>']);
  await readSpeed();

  expect((await readSpeed()).reading.speedKmh).toBe(80);
});

test('a failed write counts as a timeout', async () => {
  const { channel, readSpeed } = await createScriptedClient();
  channel.write.mockRejectedValue(new Error('GATT busy'));

  expect(await readSpeed()).toEqual({ error: 'timeout' });
});

test('a banner between requests makes the next request reject', async () => {
  const { channel, readSpeed } = await createScriptedClient(['410D50\r>']);
  channel.receive('\r\rELM327 v2.1\r\r>');

  expect(await readSpeed()).toMatchObject({ reason: { code: 'adapter-reset' } });
});

test('an unanswered AT command is sent again', async () => {
  const { client } = await createScriptedClient([], ['OK\r>'], ['ATDPN\rA6\r>']);

  expect(await runToCompletion(client.sendCommand('ATDPN'))).toBe('A6');
});

test('stale OBD data is not taken for the response to an AT command', async () => {
  const { client } = await createScriptedClient(['410D50\r>', 'A6\r>']);

  expect(await runToCompletion(client.sendCommand('ATDPN'))).toBe('A6');
});

test('an AT command that a responsive adapter ignores gives null', async () => {
  const { client } = await createScriptedClient([], ['OK\r>'], [], ['OK\r>'], []);

  expect(await runToCompletion(client.sendCommand('ATDPN'))).toBeNull();
});

test('an AT command to a silent adapter rejects', async () => {
  const { client } = await createScriptedClient();

  expect(await runToCompletion(client.sendCommand('ATDPN'))).toMatchObject({
    reason: { code: 'no-response' },
  });
});

test('closing rejects the request under way', async () => {
  const { client, readSpeed } = await createScriptedClient();
  setTimeout(client.close, 500);

  expect(await readSpeed()).toMatchObject({ code: 'disconnected' });
});
