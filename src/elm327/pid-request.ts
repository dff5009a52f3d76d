import { countCanFrames } from './parsing/obd-messages';
import type { Pid } from './pids';

export interface PidRequest {
  command: string;
  pids: readonly Pid[];
}

/**
 * A count suffix tells the adapter how many frames to expect, so that it prints the prompt without
 * waiting for further ECUs.
 */
export function createPidRequest(
  pids: readonly Pid[],
  { hasCountSuffix = false } = {},
): PidRequest {
  // The response has one mode byte, then each PID's code and data.
  const responseByteCount = pids.reduce((total, { byteCount }) => total + 1 + byteCount, 1);
  const suffix = hasCountSuffix ? countCanFrames(responseByteCount) : '';
  return { command: `01${pids.map(({ code }) => code).join('')}${suffix}`, pids };
}
