import type { Elm327Client, ReadResult } from '../client/elm327-client';
import { createFailureCounter } from '../client/failure-counter';
import { Elm327Error } from '../elm327-error';
import { createPidRequest, type PidRequest } from '../pid-request';
import { RPM_PID, type Pid } from '../pids';

/**
 * Reads one PID with a plain request, for as long as a passing fault can last. An error in the
 * result comes from the vehicle; if the adapter itself fails, this rejects with `no-response`.
 */
export async function readWithRetries(
  client: Elm327Client,
  pid: Pid,
  timeoutMs?: number,
): Promise<ReadResult> {
  const request = createPidRequest([pid]);
  const failureCounter = createFailureCounter();
  for (;;) {
    const result = await client.readPids(request, timeoutMs);
    if (result.error === null) return result;
    // A failed search has tried every protocol for many seconds, so it is repeated only once.
    if (result.error === 'unable-to-connect' && failureCounter.getCount() > 0) return result;

    failureCounter.addFailure();
    if (!failureCounter.isLimitReached()) continue;
    if (result.error !== 'timeout' && result.error !== 'unreadable') return result;
    const details = `command=${request.command}, error=${result.error}`;
    throw new Elm327Error({ code: 'no-response' }, `ELM327 request failed: ${details}`);
  }
}

export async function canReadPid(client: Elm327Client, pid: Pid): Promise<boolean> {
  return (await readWithRetries(client, pid)).error === null;
}

/**
 * Gives a request that may be unsupported two attempts. A plain request comes between them, and
 * waits out any fault that affects every request.
 */
export async function tryRequest(client: Elm327Client, request: PidRequest): Promise<ReadResult> {
  const result = await client.readPids(request);
  if (result.error === null) return result;
  await readWithRetries(client, RPM_PID);
  return client.readPids(request);
}
