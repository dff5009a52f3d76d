import {
  INTERMITTENT_FAULTS,
  listFaultNames,
  TRAIT_FAULTS,
} from '../../../dev/adapter/adapter-faults';
import { installFakeTimers, openConnection } from '../connection-harness';

installFakeTimers();

test.each(listFaultNames(TRAIT_FAULTS))(
  'trait %s gives correct samples without a reconnection',
  async (fault) => {
    const harness = await openConnection({ faults: { [fault]: true } });

    expect(await harness.countSamples(5000)).toBeGreaterThanOrEqual(12);
    expect(harness.wrongSamples).toEqual([]);
    expect(harness.statuses).not.toContainEqual({ phase: 'reconnecting' });
  },
);

describe.each(['typical-can', 'cheap-clone'])('on %s', (profileName) => {
  test.each(listFaultNames(INTERMITTENT_FAULTS))(
    'a minute of %s gives no wrong sample',
    async (fault) => {
      const harness = await openConnection({ profileName });
      await harness.runFault(fault, 60_000);

      expect(harness.samples.length).toBeGreaterThanOrEqual(50);
      expect(harness.wrongSamples).toEqual([]);
    },
  );
});

test('with one PID in a request, throttle follows five pairs of speed and RPM', async () => {
  const harness = await openConnection({ profileName: 'k-line' });
  const commands = await harness.recordCommands(5000);

  expect(commands.join(' ')).toContain(
    '01491 010D1 010C1 010D1 010C1 010D1 010C1 010D1 010C1 010D1 010C1 01491',
  );
});

test('an unanswered request is retried after 1 s and a resynchronisation', async () => {
  const harness = await openConnection();
  await harness.runFault('silent', 200);

  expect(await harness.recordCommands(700)).toEqual([]);
  expect((await harness.recordCommands(300)).slice(0, 2)).toEqual(['ATE0', '010C0D492']);
});

test('1.5 s of NO DATA causes no reconnection', async () => {
  const harness = await openConnection();
  await harness.runFault('ignitionOff', 1500);

  expect(await harness.countSamples(2000)).toBeGreaterThan(20);
  expect(harness.statuses).not.toContainEqual({ phase: 'reconnecting' });
});

test('RPM without speed is no valid sample, and leads to reconnecting', async () => {
  const harness = await openConnection();
  await harness.runFault('speedUnsupported', 3000);

  expect(harness.status).toEqual({ phase: 'reconnecting' });
});

test('samples continue while only throttle goes unanswered', async () => {
  const harness = await openConnection();
  await harness.countSamples(200);
  harness.settings.faults.throttleUnsupported = true;

  expect(await harness.countSamples(10_000)).toBeGreaterThan(100);
});

describe.each([
  ['countRejected', ['010C0D49']],
  ['threePidsUnanswered', ['010C0D1', '01491']],
  ['multiPidRejected', ['010C1', '010D1', '01491']],
])('when %s begins during a drive', (fault, fallbackCommands) => {
  test('polling falls back without a reconnection', async () => {
    const harness = await openConnection();
    harness.settings.faults[fault] = true;
    await jest.advanceTimersByTimeAsync(27_000);

    expect(await harness.listPolledCommands()).toEqual(fallbackCommands);
    expect(harness.statuses).not.toContainEqual({ phase: 'reconnecting' });
  });

  test('the fastest form returns after the fault', async () => {
    const harness = await openConnection();
    await harness.runFault(fault, 10_000);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await harness.listPolledCommands()).toEqual(['010C0D492']);
  });
});
