import { createAdapterSettings } from '../../../dev/adapter/adapter-settings';
import { SIMULATED_ADAPTER_ID } from '../../../dev/adapter/ble/nearby-devices';
import { createFakeBleCentral } from '../../../dev/adapter/fake-ble-central';
import { isLikelyAdapter } from '../../../src/ble/likely-adapter';
import { installFakeTimers } from '../../elm327/connection-harness';

installFakeTimers();

function runScan(overrides, durationMs) {
  const advertisements = [];
  const central = createFakeBleCentral(createAdapterSettings(overrides), () => null);
  const stopScan = central.startScan((advertisement) => advertisements.push(advertisement));
  jest.advanceTimersByTime(durationMs);
  stopScan();
  return advertisements;
}

async function connectToAdapter(gattTableName) {
  const central = createFakeBleCentral(createAdapterSettings({ gattTableName }), () => null);
  const attempt = central.connect(SIMULATED_ADAPTER_ID, { signal: new AbortController().signal });
  await jest.advanceTimersByTimeAsync(1000);
  const connection = await attempt;
  const findByRole = (role) => connection.characteristics.find(({ roles }) => roles.includes(role));
  return { connection, findByRole };
}

test('a scan shows two likely adapters among eight devices', () => {
  const advertisements = runScan({}, 300);

  expect(advertisements).toHaveLength(8);
  expect(advertisements.filter(isLikelyAdapter).map(({ name }) => name)).toEqual([
    'OBDLink CX',
    'IOS-Vlink',
  ]);
});

test('signal strengths depend on the seed alone', () => {
  expect(runScan({ seed: 7 }, 900)).toEqual(runScan({ seed: 7 }, 900));
  expect(runScan({ seed: 7 }, 900)).not.toEqual(runScan({ seed: 8 }, 900));
});

test('output longer than 20 bytes arrives in several notifications', async () => {
  const { connection, findByRole } = await connectToAdapter('obdlink');
  const chunks = [];
  connection.subscribe(findByRole('output'), (chunk) => chunks.push(chunk));
  for (const data of ['AT 0123456789', '0123456789\r']) {
    await connection.write(findByRole('input'), data, 'with-response');
  }

  expect(chunks).toEqual(['AT 01234567890123456', '789\r']);
});

test('a write in a mode that is not offered is refused', async () => {
  const { connection, findByRole } = await connectToAdapter('konnwei');

  await expect(connection.write(findByRole('input'), 'ATZ\r', 'with-response')).rejects.toThrow(
    'Write refused',
  );
});

test('a write after disconnect is refused', async () => {
  const { connection, findByRole } = await connectToAdapter('obdlink');
  await connection.disconnect();

  await expect(connection.write(findByRole('input'), 'ATZ\r', 'with-response')).rejects.toThrow(
    'Write after close',
  );
});

test('a write to a firmware-update endpoint throws outside the caller', async () => {
  const { connection, findByRole } = await connectToAdapter('veepeak');
  await connection.write(findByRole('firmware-update'), 'ATZ\r', 'with-response');

  expect(() => jest.runAllTimers()).toThrow('Write to a firmware-update endpoint');
});
