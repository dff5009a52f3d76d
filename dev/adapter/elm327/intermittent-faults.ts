import type { IntermittentFaultName } from '../adapter-faults';
import {
  BANNER,
  createChipState,
  type ResponseLines,
  type SimulatorContext,
} from './simulator-context';

const FAULT_PROBABILITY = 0.05;
const MAX_NO_DATA_BURST_LENGTH = 6;
const ERROR_TEXTS = [
  'ACT ALERT',
  'BUFFER FULL',
  'BUS BUSY',
  'BUS ERROR',
  'CAN ERROR',
  'DATA ERROR',
  'ERR71',
  'FB ERROR',
  'LP ALERT',
  'STOPPED',
];

type ResponseFault = (lines: string[], context: SimulatorContext) => ResponseLines;

export function isFaultTriggered(context: SimulatorContext, name: IntermittentFaultName): boolean {
  return context.settings.faults[name] === true && context.random() < FAULT_PROBABILITY;
}

export function pickIndex({ random }: SimulatorContext, length: number): number {
  return Math.floor(random() * length);
}

function createResetFault(text: string): ResponseFault {
  return (_, context) => {
    context.chip = createChipState(context.settings);
    return [text];
  };
}

const RESPONSE_FAULTS: [IntermittentFaultName, ResponseFault][] = [
  [
    'noDataBursts',
    (_, context) => {
      context.remainingNoDataCount = pickIndex(context, MAX_NO_DATA_BURST_LENGTH);
      return ['NO DATA'];
    },
  ],
  ['droppedResponses', () => null],
  ['foreignResponses', () => ['0105', '41 05 82']],
  [
    'truncatedResponses',
    (lines, context) => {
      const text = lines.join('\r');
      return text.slice(0, pickIndex(context, text.length)).split('\r');
    },
  ],
  ['missingDigits', (lines) => lines.map((line) => line.replace(/(41 ?.. ?)./, '$1'))],
  [
    'corruptedMultiFrame',
    (lines) =>
      lines.flatMap((line) =>
        line.startsWith('1:') ? ['008', '1:410C', line.replace('1:', '2:')] : [line],
      ),
  ],
  [
    'dataErrors',
    (lines, context) => {
      const flag = context.random() < 0.5 ? '<DATA ERROR' : '<RX ERROR';
      return lines.map((line) => line.replace(/(41 ?.. ?).(.*)/, `$1F$2${flag}`));
    },
  ],
  [
    'adapterErrors',
    (_, context) => {
      const index = pickIndex(context, ERROR_TEXTS.length);
      return ERROR_TEXTS.slice(index, index + 1);
    },
  ],
  ['lowVoltageResets', createResetFault('LV RESET')],
  ['fatalCanErrors', createResetFault('ERR94')],
  ['unexpectedBanners', createResetFault(BANNER)],
];

/** Returns the lines of an OBD response after at most one fault has changed them. */
export function applyIntermittentFaults(context: SimulatorContext, lines: string[]): ResponseLines {
  if (context.remainingNoDataCount > 0) {
    context.remainingNoDataCount -= 1;
    return ['NO DATA'];
  }
  const fault = RESPONSE_FAULTS.find(([name]) => isFaultTriggered(context, name));
  return fault ? fault[1](lines, context) : lines;
}
