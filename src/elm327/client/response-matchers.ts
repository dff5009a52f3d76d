import { findErrorText } from '../parsing/error-text';
import { parsePidResponse, type PidResponse, type PidResponseError } from '../parsing/pid-response';
import type { Pid } from '../pids';

const OBD_DATA_PATTERN = /^(\d:)?[\dA-F]{6,}$/;

/** `STOPPED` ends an earlier request, and a restart answers no command at all. */
function isUnsolicited(error: PidResponseError | null): boolean {
  return error === 'stopped' || error === 'adapter-reset';
}

function hasObdData(lines: string[]): boolean {
  return lines.some((line) => OBD_DATA_PATTERN.test(line));
}

export function matchOkResponse(lines: string[]): string | null {
  return lines.find((line) => line.endsWith('OK')) ?? null;
}

/** Banners vary, so any text matches unless it shows that `ATZ` has not run. */
export function matchResetResponse(lines: string[]): string[] | null {
  const error = findErrorText(lines);
  return error === 'adapter-reset' || (error === null && !hasObdData(lines)) ? lines : null;
}

export function matchCommandResponse(lines: string[]): string | null {
  return isUnsolicited(findErrorText(lines)) || hasObdData(lines) ? null : (lines.at(-1) ?? null);
}

export function matchPidResponse(lines: string[], pids: readonly Pid[]): PidResponse | null {
  const response = parsePidResponse(lines, pids);
  return isUnsolicited(response.error) || response.error === 'unreadable' ? null : response;
}
