import { installFakeTimers, openConnection } from '../connection-harness';

installFakeTimers();

test('a silent adapter gives reconnecting after three timeouts of 1 s', async () => {
  const harness = await openConnection();

  await harness.runFault('silent', 2800);
  expect(harness.status.phase).toBe('ready');
  await harness.runFault('silent', 200);
  expect(harness.status.phase).toBe('reconnecting');
});

test('30 s of reconnecting end in not-responding', async () => {
  const harness = await openConnection();

  await harness.runFault('silent', 32_800);
  expect(harness.status.phase).toBe('reconnecting');
  await harness.runFault('silent', 200);
  expect(harness.status).toEqual({ phase: 'failed', failure: { kind: 'not-responding' } });
});

test.each(['silent', 'linkDropped'])(
  'with %s, the deadline cancels the attempt under way',
  async (fault) => {
    const harness = await openConnection();
    await harness.runFault(fault, 33_000);

    expect(harness.bleCentral.listActiveSignals()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  },
);

test.each(['typical-can', 'k-line'])(
  'switching off on %s ends in ignition-off',
  async (profileName) => {
    const harness = await openConnection({ profileName });
    await harness.runFault('ignitionOff', 33_000);

    expect(harness.status.failure).toEqual({ kind: 'ignition-off' });
  },
);

test('with Bluetooth off, an attempt starts every 2 s', async () => {
  const harness = await openConnection();
  const connect = jest.spyOn(harness.bleCentral, 'connect');
  harness.settings.availability = 'powered-off';
  await jest.advanceTimersByTimeAsync(9000);

  expect(connect).toHaveBeenCalledTimes(5);
});

test.each(['silent', 'linkDropped'])('with %s, attempts never overlap', async (fault) => {
  const harness = await openConnection();
  const linkCounts = [];
  for (let step = 0; step < 250; step++) {
    await harness.runFault(fault, 100);
    linkCounts.push(harness.bleCentral.listActiveSignals().length);
  }

  expect(Math.max(...linkCounts)).toBe(1);
});

test.each(['silent', 'linkDropped', 'ignitionOff'])(
  'samples resume within 5 s after 12 s of %s',
  async (fault) => {
    const harness = await openConnection();
    await harness.runFault(fault, 12_000);

    expect(await harness.countSamples(5000)).toBeGreaterThan(0);
  },
);

test('a reconnection reuses the protocol, the settings and the request form', async () => {
  const harness = await openConnection();
  await harness.runFault('linkDropped', 1000);

  expect([...new Set(await harness.recordCommands(5000))].join(' ')).toBe(
    'ATZ ATE0 ATL0 ATS0 ATH0 ATTP6 ATST32 010C ATST19 ATSH7E0 010C0D492',
  );
});

test.each([
  ['tryProtocolRejected', ['ATTP6', 'ATSP6']],
  ['basicCommandsOnly', ['ATSP0']],
])('with %s, a reconnection selects the protocol by %j', async (fault, expectedCommands) => {
  const harness = await openConnection({ faults: { [fault]: true } });
  await harness.runFault('linkDropped', 1000);
  const commands = await harness.recordCommands(12_000);

  expect(commands.filter((command) => /^AT[ST]P/.test(command))).toEqual(expectedCommands);
  expect(harness.status.phase).toBe('ready');
});

test.each(['lowVoltageResets', 'fatalCanErrors', 'unexpectedBanners'])(
  'after %s, the adapter is initialised again over the same link',
  async (fault) => {
    const harness = await openConnection();
    const connect = jest.spyOn(harness.bleCentral, 'connect');
    await harness.runFault(fault, 10_000);
    await jest.advanceTimersByTimeAsync(4000);

    expect(harness.commands).toContain('ATTP6');
    expect(harness.status.phase).toBe('ready');
    expect(connect).not.toHaveBeenCalled();
  },
);

test('if no known form works any more, a reconnection falls back to the plain form', async () => {
  const harness = await openConnection();
  harness.settings.faults.basicCommandsOnly = true;
  await harness.runFault('linkDropped', 1000);
  await jest.advanceTimersByTimeAsync(35_000);

  expect(await harness.listPolledCommands()).toEqual(['010C', '010D', '0111']);
});
