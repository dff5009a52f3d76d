import { SIMULATED_ADAPTER_ID } from '../../dev/adapter/ble/nearby-devices';
import { installFakeTimers, openConnection, startConnection } from './connection-harness';

installFakeTimers();

describe('connect', () => {
  test('a repeated call does not restart the connection', async () => {
    const { connection, commands } = startConnection();
    await jest.advanceTimersByTimeAsync(5000);
    connection.connect(SIMULATED_ADAPTER_ID);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(commands.filter((command) => command === 'ATZ')).toHaveLength(1);
  });

  test('a call after failed starts anew', async () => {
    const harness = await openConnection({ faults: { ignitionOff: true } });
    harness.settings.faults.ignitionOff = false;
    harness.connection.connect(SIMULATED_ADAPTER_ID);
    await jest.advanceTimersByTimeAsync(12_000);

    expect(harness.status.phase).toBe('ready');
  });

  test('another device replaces the first', async () => {
    const harness = await openConnection();
    harness.connection.connect('second-adapter');
    await jest.advanceTimersByTimeAsync(12_000);

    expect(harness.status.phase).toBe('ready');
    expect(harness.bleCentral.listActiveSignals()).toHaveLength(1);
  });
});

describe('pause', () => {
  test('a ready link stays ready, with no sample and no timer', async () => {
    const harness = await openConnection();
    harness.connection.pause();

    expect(await harness.countSamples(200)).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
    expect(harness.status.phase).toBe('ready');
  });

  test('a call from onSample sends no further request', async () => {
    const harness = await openConnection();
    harness.onSample = harness.connection.pause;

    expect(await harness.recordCommands(1000)).toEqual([]);
  });

  test.each([0, 600_000])(
    'connect after %i ms resumes one polling loop at once',
    async (pauseMs) => {
      const harness = await openConnection();
      harness.connection.pause();
      await jest.advanceTimersByTimeAsync(pauseMs);
      harness.connection.connect(SIMULATED_ADAPTER_ID);

      expect(await harness.countSamples(1000)).toBeCloseTo(16, -0.5);
    },
  );

  test('an attempt under way ends in idle', async () => {
    const harness = startConnection();
    await jest.advanceTimersByTimeAsync(4000);
    harness.connection.pause();
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.status).toEqual({ phase: 'idle' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a link that drops while paused ends in idle', async () => {
    const harness = await openConnection();
    harness.connection.pause();
    await harness.runFault('linkDropped', 1000);

    expect(harness.statuses.slice(-2).map(({ phase }) => phase)).toEqual(['ready', 'idle']);
  });
});

describe('disconnect', () => {
  test.each([0, 500, 1500, 4000, 9000, 15_000])(
    'after %i ms, it leaves idle, no link and no timer',
    async (delayMs) => {
      const harness = startConnection();
      await jest.advanceTimersByTimeAsync(delayMs);
      harness.connection.disconnect();
      await jest.advanceTimersByTimeAsync(0);

      expect(harness.status).toEqual({ phase: 'idle' });
      expect(harness.bleCentral.listActiveSignals()).toEqual([]);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  test('while paused, it lets the next connection start', async () => {
    const harness = await openConnection();
    harness.connection.pause();
    await jest.advanceTimersByTimeAsync(1000);
    harness.connection.disconnect();
    harness.connection.pause();
    harness.connection.connect(SIMULATED_ADAPTER_ID);

    expect(await harness.countSamples(12_000)).toBeGreaterThan(0);
  });
});

test('the traffic log of a failed connection holds its exchanges', async () => {
  const { connection } = await openConnection({ faults: { ignitionOff: true } });

  expect(connection.getTrafficLog()).toMatch(/sent "010C"\n.* received "SEARCHING\.\.\.\\r"/);
});
