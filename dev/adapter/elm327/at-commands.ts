import {
  AUTOMATIC_PROTOCOL,
  BANNER,
  createChipState,
  getVehicleBus,
  type CommandSteps,
  type ResponseLines,
  type SimulatorContext,
} from './simulator-context';

export const AT_COMMAND_MS = 40;
const RESET_MS = 1200;
const TIMEOUT_UNIT_MS = 4;

/** Returns the response line; null for no response. */
type AtHandler = (context: SimulatorContext, argument: string) => string | null;

function createFormatHandler(flag: 'hasEcho' | 'hasLineFeeds' | 'hasSpaces'): AtHandler {
  return ({ chip, settings }, argument) => {
    if (!settings.faults.formatSettingsIgnored) chip[flag] = argument === '1';
    return 'OK';
  };
}

const showHeaders: AtHandler = ({ chip }, argument) => {
  chip.hasHeaders = argument === '1';
  return 'OK';
};

const setProtocol: AtHandler = ({ chip }, argument) => {
  chip.protocolNumber = parseInt(argument.slice(-1), 16);
  chip.isBusOpen = false;
  return 'OK';
};

const tryProtocol: AtHandler = (context, argument) => {
  const { faults } = context.settings;
  if (faults.tryProtocolRejected) return '?';
  context.isHalted = argument === 'A0' && faults.tryProtocolHangs === true;
  return context.isHalted ? null : setProtocol(context, argument);
};

const describeProtocol: AtHandler = ({ chip, settings }) => {
  if (chip.protocolNumber !== AUTOMATIC_PROTOCOL) return String(chip.protocolNumber);
  return `A${chip.isBusOpen ? getVehicleBus(settings).protocolNumber : AUTOMATIC_PROTOCOL}`;
};

const setEcuTimeout: AtHandler = ({ chip, settings }, argument) => {
  if (!settings.faults.timeoutSettingIgnored) {
    chip.timeoutMs = parseInt(argument, 16) * TIMEOUT_UNIT_MS;
  }
  return 'OK';
};

const setHeader: AtHandler = ({ chip, settings }, argument) => {
  if (settings.faults.setHeaderRejected) return '?';
  chip.requestHeader = ['7DF', 'DB33F1'].includes(argument) ? null : argument;
  return 'OK';
};

const AT_HANDLERS: [RegExp, AtHandler][] = [
  [/^ATE([01])$/, createFormatHandler('hasEcho')],
  [/^ATL([01])$/, createFormatHandler('hasLineFeeds')],
  [/^ATS([01])$/, createFormatHandler('hasSpaces')],
  [/^ATH([01])$/, showHeaders],
  [/^ATSP(A?\d)$/, setProtocol],
  [/^ATTP(A?\d)$/, tryProtocol],
  [/^ATDPN$/, describeProtocol],
  [/^ATST([\dA-F]{2})$/, setEcuTimeout],
  [/^ATSH([\dA-F]{3}|[\dA-F]{6})$/, setHeader],
];

export function* runAtCommand(
  context: SimulatorContext,
  command: string,
): CommandSteps<ResponseLines> {
  yield AT_COMMAND_MS;
  for (const [pattern, handleCommand] of AT_HANDLERS) {
    const match = pattern.exec(command);
    if (!match) continue;
    const line = handleCommand(context, match[1] ?? '');
    return line === null ? null : [line];
  }
  return ['?'];
}

export function* runReset(context: SimulatorContext): CommandSteps<ResponseLines> {
  const { faults } = context.settings;
  context.resetCount += 1;
  if (faults.firstResetUnanswered && context.resetCount === 1) return null;
  yield RESET_MS;
  context.chip = createChipState(context.settings);
  if (faults.okBeforeBanner) return [`OK${BANNER}`];
  return faults.questionMarkBeforeBanner ? ['?', BANNER] : ['', '', BANNER];
}
