import { installFakeTimers, openConnection } from '../connection-harness';

installFakeTimers();

test.each([
  ['fast-can', 290],
  ['typical-can', 150],
  ['two-ecu-can', 150],
  ['cheap-clone', 28],
  ['k-line', 30],
])('profile %s gives at least %i samples in 10 s', async (profileName, expectedCount) => {
  const harness = await openConnection({ profileName });

  expect(await harness.countSamples(10_000)).toBeGreaterThanOrEqual(expectedCount);
});

test.each([
  [{}, ['010C0D492']],
  [{ pedalUnsupported: true }, ['010C0D112']],
  [{ countRejected: true }, ['010C0D49']],
  [{ countNoData: true }, ['010C0D49']],
  [{ threePidsUnanswered: true }, ['010C0D1', '01491']],
  [{ multiPidRejected: true }, ['010C1', '010D1', '01491']],
  [{ multiPidFirstOnly: true }, ['010C1', '010D1', '01491']],
  [{ basicCommandsOnly: true }, ['010C', '010D', '0111']],
])('with faults %j, polling settles on %j', async (faults, expectedCommands) => {
  const harness = await openConnection({ faults });
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await harness.listPolledCommands()).toEqual(expectedCommands);
});

test('a form that timed out at connection is never sent again', async () => {
  const harness = await openConnection({ faults: { threePidsUnanswered: true } });

  expect(await harness.recordCommands(40_000)).not.toContain('010C0D492');
});

test('K-line gets neither several PIDs in a request nor the CAN settings', async () => {
  const { commands } = await openConnection({ profileName: 'k-line' });

  expect(commands.filter((command) => /^(010C0D|ATSH|ATST19)/.test(command))).toEqual([]);
});
