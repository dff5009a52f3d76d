import { findErrorText } from '../parsing/error-text';
import { parsePidResponse, type PidResponse } from '../parsing/pid-response';
import type { Pid } from '../pids';

// `STOPPED` matches nothing: it ends the previous request, and a response to the rest of the
// interrupting command may follow.

export function matchOkResponse(lines: string[]): string | null {
  return lines.find((line) => line.endsWith('OK')) ?? null;
}

/** Banners vary, so any text matches unless it shows that `ATZ` did not run. */
export function matchResetResponse(lines: string[]): string[] | null {
  const errorText = findErrorText(lines);
  return errorText === null || errorText === 'adapter-reset' ? lines : null;
}

export function matchCommandResponse(lines: string[]): string | null {
  return findErrorText(lines) === 'stopped' ? null : (lines.at(-1) ?? null);
}

export function matchPidResponse(lines: string[], pids: readonly Pid[]): PidResponse | null {
  const response = parsePidResponse(lines, pids);
  return response.error === 'unreadable' || response.error === 'stopped' ? null : response;
}
