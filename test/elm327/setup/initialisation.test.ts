import { GATT_TABLES } from '../../../dev/adapter/ble/gatt-tables';
import { installFakeTimers, openConnection, startConnection } from '../connection-harness';

installFakeTimers();

test('a connection starts with the basic init sequence', async () => {
  const { commands } = await openConnection();

  expect(commands.slice(0, 6)).toEqual(['ATZ', 'ATE0', 'ATL0', 'ATS0', 'ATH0', 'ATSP0']);
});

test('a connection reports each step on its way to ready', async () => {
  const { statuses } = await openConnection();

  expect(statuses.map(({ phase, step }) => step ?? phase)).toEqual([
    'connecting',
    'resetting',
    'searching',
    'probing',
    'measuring',
    'ready',
  ]);
});

test('ready reports the protocol, the round trip and the rate', async () => {
  const { status } = await openConnection({ profileName: 'k-line' });

  expect(status.link.protocolName).toBe('K-line');
  expect(Math.abs(status.link.latencyMs - 140)).toBeLessThanOrEqual(20);
  expect(status.link.rpmReadingsPerSecond).toBeCloseTo(3.2, 0);
});

test.each(Object.keys(GATT_TABLES))('GATT table %s connects', async (gattTableName) => {
  const { status } = await openConnection({ gattTableName });

  expect(status.phase).toBe('ready');
});

test.each([
  ['silent', { kind: 'no-response' }],
  ['linkDropped', { kind: 'no-response' }],
  ['ignitionOff', { kind: 'ignition-off' }],
  ['rpmUnsupported', { kind: 'unsupported-pid', pid: '0C', valueName: 'rpm' }],
  ['speedUnsupported', { kind: 'unsupported-pid', pid: '0D', valueName: 'speed' }],
  ['throttleUnsupported', { kind: 'unsupported-pid', pid: '11', valueName: 'throttle' }],
])('fault %s fails with %j', async (fault, failure) => {
  const { status } = await openConnection({ faults: { [fault]: true } });

  expect(status).toEqual({ phase: 'failed', failure });
});

test.each(['powered-off', 'permission-denied'])(
  'a radio that is %s is named',
  async (availability) => {
    const { status } = await openConnection({ availability });

    expect(status.failure).toEqual({ kind: 'bluetooth-unavailable', availability });
  },
);

test.each([
  ['earbuds', 'not-an-adapter'],
  ['printer', 'no-response'],
])('connecting to the %s fails with %s and closes the link', async (deviceId, kind) => {
  const { status, bleCentral } = await openConnection({}, deviceId);

  expect(status.failure).toEqual({ kind });
  expect(bleCentral.listActiveSignals()).toEqual([]);
});

test.each([
  [{}, 20],
  [{ constantThrottlePlate: true }, 20],
  [{ throttlePlateUnsupported: true }, 20],
  [{ pedalUnsupported: true }, 28],
])('with faults %j, a pedal at 20 %% reads as throttle %i %%', async (faults, expectedPct) => {
  const harness = await openConnection({ faults });
  await harness.countSamples(200);

  expect(Math.round(harness.samples[0].throttlePct)).toBe(expectedPct);
});

test.each([
  ['probing', 'speedUnsupported', 1500],
  ['probing', 'linkDropped', 1500],
  ['measuring', 'silent', 4000],
  ['measuring', 'ignitionOff', 1500],
  ['measuring', 'multiPidRejected', 5000],
])(
  'a passing fault while %s (%s) does not cost the fastest form',
  async (step, fault, durationMs) => {
    const harness = startConnection();
    while (harness.status.step !== step) await jest.advanceTimersByTimeAsync(10);
    await harness.runFault(fault, durationMs);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await harness.listPolledCommands()).toEqual(['010C0D492']);
  },
);
