import { sum } from 'd3-array';

import { formatHex, type Ecu } from './ecus';
import { getVehicleBus, type SimulatorContext } from './simulator-context';

const FRAME_DATA_BYTES = 7;
const FIRST_FRAME_DATA_BYTES = 6;

/** The printed fields of each line of one bus frame. */
type FrameFields = string[][];

/** Returns the lines that the adapter prints for each bus frame of a hexadecimal message. */
export function formatFrames(context: SimulatorContext, ecu: Ecu, message: string): string[][] {
  const bytes = splitBytes(message);
  const separator = context.chip.hasSpaces ? ' ' : '';
  const frames =
    getVehicleBus(context.settings).kind === 'can'
      ? formatCanFrames(context, ecu, bytes)
      : [formatLegacyFrame(context, ecu, bytes)];
  return frames.map((lines) => lines.map((fields) => fields.join(separator) + separator));
}

export function countFrames(message: string): number {
  const byteCount = message.length / 2;
  if (byteCount <= FRAME_DATA_BYTES) return 1;
  return 1 + Math.ceil((byteCount - FIRST_FRAME_DATA_BYTES) / FRAME_DATA_BYTES);
}

export function splitBytes(hex: string): string[] {
  return hex.match(/../g) ?? [];
}

function formatLegacyFrame({ chip }: SimulatorContext, ecu: Ecu, bytes: string[]): FrameFields {
  if (!chip.hasHeaders) return [bytes];
  const frame = ['48', '6B', formatHex(0x10 + ecu.index * 8, 2), ...bytes];
  return [[...frame, formatHex(sum(frame, (byte) => parseInt(byte, 16)) % 256, 2)]];
}

/** Segments the message as ISO 15765-2 does. */
function formatCanFrames(context: SimulatorContext, ecu: Ecu, bytes: string[]): FrameFields[] {
  const { hasHeaders } = context.chip;
  const { faults } = context.settings;
  const header = faults.extendedAddressing
    ? ['18', 'DA', 'F1', formatHex(ecu.index + 1, 2)]
    : [formatHex(0x7e8 + ecu.index, 3)];
  const addPadding = (data: string[]): string[] => [
    ...data,
    ...Array<string>(FRAME_DATA_BYTES - data.length).fill(faults.zeroPadding ? '00' : 'AA'),
  ];

  if (bytes.length <= FRAME_DATA_BYTES) {
    const data = faults.paddedSingleFrames ? addPadding(bytes) : bytes;
    return [[hasHeaders ? [...header, formatHex(bytes.length, 2), ...data] : data]];
  }

  const firstData = bytes.slice(0, FIRST_FRAME_DATA_BYTES);
  const frames: FrameFields[] = [
    hasHeaders
      ? [[...header, '10', formatHex(bytes.length, 2), ...firstData]]
      : [[formatHex(bytes.length, 3)], ['0:', ...firstData]],
  ];
  for (let offset = FIRST_FRAME_DATA_BYTES; offset < bytes.length; offset += FRAME_DATA_BYTES) {
    const segment = bytes.slice(offset, offset + FRAME_DATA_BYTES);
    const data = faults.unpaddedMultiFrame ? segment : addPadding(segment);
    const prefix = hasHeaders ? [...header, `2${frames.length}`] : [`${frames.length}:`];
    frames.push([[...prefix, ...data]]);
  }
  return frames;
}
