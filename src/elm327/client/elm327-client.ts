import { waitForDelay } from '../../ble/delay';
import type { SerialChannel } from '../../ble/serial-channel';
import type { ObdReading } from '../../domain/sampling/live-sample';
import { Elm327Error } from '../elm327-error';
import { findErrorText } from '../parsing/error-text';
import type { PidResponseError } from '../parsing/pid-response';
import type { PidRequest } from '../pid-request';
import { createElm327Transport, type Exchange, type ResponseMatcher } from './elm327-transport';
import {
  matchCommandResponse,
  matchOkResponse,
  matchPidResponse,
  matchResetResponse,
} from './response-matchers';
import type { TrafficLog } from './traffic-log';

const RESPONSE_TIMEOUT_MS = 1000;
const COMMAND_ATTEMPT_COUNT = 3;

export type ReadError = PidResponseError | 'timeout';

export type ReadResult =
  { error: null; reading: ObdReading; addresses: string[] } | { error: ReadError };

/**
 * Calls must not overlap. They reject with a `BleError` once the link is closed, and with
 * `adapter-reset` from an unexpected restart of the adapter until the next `reset`.
 */
export interface Elm327Client {
  /** Sends `ATZ` and `ATE0`, and resolves to whether the adapter answered both. */
  reset(timeoutMs: number): Promise<boolean>;
  /** Resolves to the last line of an AT command's response, or null if the adapter ignores it. */
  sendCommand(command: string): Promise<string | null>;
  readPids(request: PidRequest, timeoutMs?: number): Promise<ReadResult>;
  /** Sets the pause before each later `readPids`. */
  setRequestGap(gapMs: number): void;
  close(): Promise<void>;
}

export function createElm327Client(channel: SerialChannel, trafficLog: TrafficLog): Elm327Client {
  const closeController = new AbortController();
  let hasLostSettings = false;
  /** False while the response to an earlier command may still arrive. */
  let isSynchronised = false;
  let hasTimedOut = false;
  let requestGapMs = 0;

  const transport = createElm327Transport(channel, trafficLog, (lines) => {
    hasLostSettings ||= findErrorText(lines) === 'adapter-reset';
  });

  /**
   * Responses arrive in order and no OBD response ends in `OK`, so everything up to the `OK` of a
   * harmless command is stale. A busy adapter swallows the command, hence the further attempts.
   */
  async function synchronise(timeoutMs: number): Promise<boolean> {
    for (let attempt = 0; attempt < COMMAND_ATTEMPT_COUNT; attempt++) {
      const { error } = await transport.exchange('ATE0', timeoutMs, matchOkResponse);
      if (error !== 'unreadable') return error === null;
    }
    return false;
  }

  async function exchangeInSequence<Result>(
    command: string,
    timeoutMs: number,
    matchResponse: ResponseMatcher<Result>,
  ): Promise<Exchange<Result>> {
    isSynchronised ||= await synchronise(RESPONSE_TIMEOUT_MS);
    if (hasLostSettings) {
      throw new Elm327Error(
        { code: 'adapter-reset' },
        `ELM327 restarted before command=${command}`,
      );
    }
    if (!isSynchronised) return { error: 'timeout' };
    const exchange = await transport.exchange(command, timeoutMs, matchResponse);
    isSynchronised = exchange.error === null;
    return exchange;
  }

  /** Tells a silent adapter from one that ignores a command, which would count as unsupported. */
  async function requireResponsiveAdapter(command: string): Promise<void> {
    for (let attempt = 0; attempt < COMMAND_ATTEMPT_COUNT; attempt++) {
      isSynchronised ||= await synchronise(RESPONSE_TIMEOUT_MS);
      if (isSynchronised) return;
    }
    throw new Elm327Error({ code: 'no-response' }, `ELM327 is silent before command=${command}`);
  }

  async function readOnce({ command, pids }: PidRequest, timeoutMs: number): Promise<ReadResult> {
    if (requestGapMs > 0) await waitForDelay(requestGapMs, closeController.signal);
    const exchange = await exchangeInSequence(command, timeoutMs, (lines) =>
      matchPidResponse(lines, pids),
    );
    if (exchange.error !== null) return exchange;
    const { result, sentAtMs, latencyMs } = exchange;
    if (result.error !== null) return result;
    const reading = { t: sentAtMs + latencyMs / 2, latencyMs, ...result.values };
    return { error: null, reading, addresses: result.addresses };
  }

  return {
    async reset(timeoutMs) {
      const { error } = await transport.exchange('ATZ', timeoutMs, matchResetResponse);
      isSynchronised = error === null && (await synchronise(timeoutMs));
      hasLostSettings = false;
      return isSynchronised;
    },
    async sendCommand(command) {
      for (let attempt = 0; attempt < COMMAND_ATTEMPT_COUNT; attempt++) {
        await requireResponsiveAdapter(command);
        const exchange = await exchangeInSequence(
          command,
          RESPONSE_TIMEOUT_MS,
          matchCommandResponse,
        );
        if (exchange.error === null) return exchange.result;
      }
      return null;
    },
    async readPids(request, timeoutMs = RESPONSE_TIMEOUT_MS) {
      let result = await readOnce(request, timeoutMs);
      // An ECU's late answer to a request that timed out looks like its answer to the next one.
      if (hasTimedOut && result.error === null) result = await readOnce(request, timeoutMs);
      hasTimedOut = result.error === 'timeout';
      return result;
    },
    setRequestGap(gapMs) {
      requestGapMs = gapMs;
    },
    close() {
      closeController.abort();
      transport.close();
      return channel.close();
    },
  };
}
