import type { ObdValues, Pid } from '../pids';
import { findErrorText, type ErrorTextKind } from './error-text';
import { parseObdMessages } from './obd-messages';

const POSITIVE_RESPONSE_PREFIX = '41';
const NEGATIVE_RESPONSE_PREFIX = '7F01';
const PADDING_PATTERN = /^(00|55|AA|FF)*$/;

export type PidResponseError = ErrorTextKind | 'negative-response' | 'missing-pid' | 'unreadable';

export type PidResponse =
  /** `addresses` lists the ECUs that sent values, and is empty unless headers are on. */
  { error: null; values: ObdValues; addresses: string[] } | { error: PidResponseError };

/**
 * Returns a value for every one of `pids`, or an error. `unreadable` stands for a response that is
 * malformed, truncated or meant for another request.
 */
export function parsePidResponse(lines: readonly string[], pids: readonly Pid[]): PidResponse {
  const errorText = findErrorText(lines);
  if (errorText) return { error: errorText };

  const messages = parseObdMessages(lines);
  const answers = messages
    .map(({ address, data }) => ({ address, values: decodeValues(data, pids) }))
    .filter(({ values }) => countValues(values) > 0);
  if (answers.length === 0) {
    const refusals = messages.filter(({ data }) => data.startsWith(NEGATIVE_RESPONSE_PREFIX));
    const isRefused = refusals.length > 0 && refusals.length === lines.length;
    return { error: isRefused ? 'negative-response' : 'unreadable' };
  }

  // Where ECUs disagree, one that has every PID is the engine; otherwise the first to answer wins.
  const values =
    answers.find((answer) => countValues(answer.values) === pids.length)?.values ??
    answers.reduce<ObdValues>((merged, answer) => ({ ...answer.values, ...merged }), {});
  if (countValues(values) < pids.length) return { error: 'missing-pid' };
  return { error: null, values, addresses: answers.flatMap(({ address }) => address ?? []) };
}

function countValues(values: ObdValues): number {
  return Object.keys(values).length;
}

/** Returns no values unless all of `data` is whole requested PIDs, in any order, and padding. */
function decodeValues(data: string, pids: readonly Pid[]): ObdValues {
  if (!data.startsWith(POSITIVE_RESPONSE_PREFIX)) return {};
  const values: ObdValues = {};
  let remainder = data.slice(POSITIVE_RESPONSE_PREFIX.length);
  while (!PADDING_PATTERN.test(remainder)) {
    const pid = pids.find(({ code }) => remainder.startsWith(code));
    if (!pid || pid.field in values) return {};
    const endOffset = pid.code.length + pid.byteCount * 2;
    if (remainder.length < endOffset) return {};
    values[pid.field] = parseInt(remainder.slice(pid.code.length, endOffset), 16) * pid.scale;
    remainder = remainder.slice(endOffset);
  }
  return values;
}
