import { installFakeTimers, openConnection } from '../connection-harness';

installFakeTimers();

test.each([
  [{}, ['ATSH7E0']],
  [{ secondEcuFirst: true }, ['ATSH7E0']],
  [{ secondEcuFirst: true, secondEcuRefuses: true }, ['ATSH7E0']],
  [{ extendedAddressing: true }, ['ATSHDA01F1']],
  [{ physicalAddressUnanswered: true }, ['ATSH7E0', 'ATSH7DF']],
  [{ physicalAddressUnanswered: true, extendedAddressing: true }, ['ATSHDA01F1', 'ATSHDB33F1']],
])('two ECUs with faults %j are addressed with %j', async (faults, expectedCommands) => {
  const { commands } = await openConnection({ profileName: 'two-ecu-can', faults });

  expect(commands.filter((command) => command.startsWith('ATSH'))).toEqual(expectedCommands);
});

test.each([
  [{}, ['ATST32', 'ATST19']],
  [{ slowEcu: true }, ['ATST32', 'ATST19', 'ATST32']],
])('with faults %j, the ECU timeout is set by %j', async (faults, expectedCommands) => {
  const { commands } = await openConnection({ faults });

  expect(commands.filter((command) => command.startsWith('ATST'))).toEqual(expectedCommands);
});
