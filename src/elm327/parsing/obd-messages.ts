/** Data bytes in each kind of CAN frame, from ISO 15765-2. */
const SINGLE_FRAME_BYTES = 7;
const FIRST_FRAME_BYTES = 6;
const CONSECUTIVE_FRAME_BYTES = 7;

/** Groups: 11-bit or 29-bit address, byte count, data with padding. */
const CAN_HEADER_LINE_PATTERN = /^(7E[89A-F]|18DAF1[\dA-F]{2})0([1-7])((?:[\dA-F]{2})+)$/;
/** K-line and J1850. Groups: source address, data. A checksum byte follows. */
const LEGACY_HEADER_LINE_PATTERN =
  /^(?:4[18]6B|8[\dA-F]F1)([\dA-F]{2})((?:[\dA-F]{2})+)[\dA-F]{2}$/;
const DATA_LINE_PATTERN = /^(?:[\dA-F]{2})+$/;
/** A multi-frame message prints as its byte count (`008`), then segments (`0:…`, `1:…`). */
const MULTI_FRAME_LINE_PATTERN = /^(?:[\dA-F]{3}$|[\dA-F]:)/;

/** One ECU's message. */
interface ObdMessage {
  /** Null unless headers are on. */
  address: string | null;
  /** Hexadecimal, from the mode byte on. Some adapters append the frame's padding. */
  data: string;
}

export function countCanFrames(byteCount: number): number {
  if (byteCount <= SINGLE_FRAME_BYTES) return 1;
  return 1 + Math.ceil((byteCount - FIRST_FRAME_BYTES) / CONSECUTIVE_FRAME_BYTES);
}

/** Returns the intact messages among lines from `splitResponseLines`, and skips all other text. */
export function parseObdMessages(lines: readonly string[]): ObdMessage[] {
  const multiFrameLines = lines.filter((line) => MULTI_FRAME_LINE_PATTERN.test(line));
  const messages = parseMultiFrameMessages(multiFrameLines);
  for (const line of lines) {
    const message = multiFrameLines.includes(line) ? null : parseSingleFrameMessage(line);
    if (message) messages.push(message);
  }
  return messages;
}

function parseSingleFrameMessage(line: string): ObdMessage | null {
  const [, canAddress, byteCount, paddedData = ''] = CAN_HEADER_LINE_PATTERN.exec(line) ?? [];
  if (canAddress) return { address: canAddress, data: paddedData.slice(0, Number(byteCount) * 2) };

  const [, legacyAddress, data = ''] = LEGACY_HEADER_LINE_PATTERN.exec(line) ?? [];
  if (legacyAddress) return { address: legacyAddress, data };

  return DATA_LINE_PATTERN.test(line) ? { address: null, data: line } : null;
}

/** Segments carry no address, so one broken message makes all of them untrustworthy. */
function parseMultiFrameMessages(lines: readonly string[]): ObdMessage[] {
  const messages: ObdMessage[] = [];
  const remainingLines = [...lines];
  while (remainingLines.length > 0) {
    const byteCount = Number(`0x${remainingLines.shift()}`);
    const data = joinSegments(remainingLines.splice(0, countCanFrames(byteCount)));
    if (!data || data.length < byteCount * 2) return [];
    messages.push({ address: null, data: data.slice(0, byteCount * 2) });
  }
  return messages;
}

/** Returns null if a segment is misnumbered, or does not start where the previous one must end. */
function joinSegments(lines: readonly string[]): string | null {
  let data = '';
  for (const [index, line] of lines.entries()) {
    const expectedOffset =
      index === 0 ? 0 : FIRST_FRAME_BYTES + (index - 1) * CONSECUTIVE_FRAME_BYTES;
    const segment = line.slice(2);
    const isInSequence = parseInt(line, 16) === index && data.length === expectedOffset * 2;
    if (!isInSequence || !DATA_LINE_PATTERN.test(segment)) return null;
    data += segment;
  }
  return data;
}
