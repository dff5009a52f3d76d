import { BleError } from '../../ble/ble-error';
import type { SerialChannel } from '../../ble/serial-channel';
import { createResponseFramer } from '../parsing/response-framer';
import { splitResponseLines } from '../parsing/response-lines';
import type { TrafficLog } from './traffic-log';

/** Returns null for a response that may not be the answer to this command. */
export type ResponseMatcher<Result> = (lines: string[]) => Result | null;

export type Exchange<Result> =
  | { error: null; result: Result; sentAtMs: number; latencyMs: number }
  | { error: 'timeout' | 'unreadable' };

interface Elm327Transport {
  /**
   * Sends one command and waits for its response; calls must not overlap. A response that
   * `matchResponse` declines may be left over from an earlier command, so the real one gets a grace
   * period (two round trips, and at least a tenth of `timeoutMs`) before the exchange ends as
   * `unreadable`.
   */
  exchange<Result>(
    command: string,
    timeoutMs: number,
    matchResponse: ResponseMatcher<Result>,
  ): Promise<Exchange<Result>>;
  /** Makes the exchange under way, and every later one, reject. */
  close(): void;
}

interface PendingExchange {
  receiveLines(lines: string[]): void;
  cancel(): void;
}

/** `onResponse` receives every response, also one that arrives between exchanges. */
export function createElm327Transport(
  channel: SerialChannel,
  trafficLog: TrafficLog,
  onResponse: (lines: string[]) => void,
): Elm327Transport {
  const framer = createResponseFramer();
  let pendingExchange: PendingExchange | null = null;
  let lastCommand = '';
  let lastLatencyMs = 0;
  let isClosed = false;

  channel.subscribe((chunk) => {
    trafficLog.addEntry('received', chunk);
    for (const response of framer.addChunk(chunk)) {
      const lines = splitResponseLines(response, lastCommand);
      // A prompt with no text before it belongs to the previous response.
      if (lines.length === 0) continue;
      onResponse(lines);
      pendingExchange?.receiveLines(lines);
    }
  });

  function writeCommand(command: string): void {
    lastCommand = command;
    trafficLog.addEntry('sent', command);
    // A failed write is a lost request, which the exchange's timeout reports.
    channel.write(`${command}\r`).catch((error) => trafficLog.addEntry('event', String(error)));
  }

  return {
    exchange: (command, timeoutMs, matchResponse) =>
      new Promise((resolve, reject) => {
        const sentAtMs = performance.now();
        const timers = [setTimeout(failExchange, timeoutMs, 'timeout')];

        function endExchange(): void {
          for (const timer of timers) clearTimeout(timer);
          pendingExchange = null;
        }

        function failExchange(error: 'timeout' | 'unreadable'): void {
          endExchange();
          resolve({ error });
        }

        pendingExchange = {
          receiveLines(lines) {
            const result = matchResponse(lines);
            if (result === null) {
              const gracePeriodMs = Math.max(2 * lastLatencyMs, timeoutMs / 10);
              timers.push(setTimeout(failExchange, gracePeriodMs, 'unreadable'));
              return;
            }
            endExchange();
            lastLatencyMs = performance.now() - sentAtMs;
            resolve({ error: null, result, sentAtMs, latencyMs: lastLatencyMs });
          },
          cancel() {
            endExchange();
            reject(new BleError('disconnected', `Link is closed: command=${command}`));
          },
        };
        if (isClosed) pendingExchange.cancel();
        else writeCommand(command);
      }),
    close() {
      isClosed = true;
      pendingExchange?.cancel();
    },
  };
}
