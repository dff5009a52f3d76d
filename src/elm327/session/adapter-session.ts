import type { BleConnector } from '../../ble/serial-channel';
import type { LiveSample } from '../../domain/sampling/live-sample';
import { createTrafficLog, type TrafficLog } from '../client/traffic-log';
import type { ConnectionStatus } from '../connection-status';
import { createPoller } from '../polling/poller';
import type { LinkConfig } from '../setup/initialisation';
import { createAdapterLink } from './adapter-link';
import { connectFirstTime, reconnectLink } from './connection-attempts';
import { findConnectionFailure } from './connection-failure';

const RECONNECTION_DEADLINE_MS = 30_000;

export interface AdapterSessionOptions {
  bleCentral: BleConnector;
  onStatus(status: ConnectionStatus): void;
  onSample(sample: LiveSample): void;
}

/** The life of one connection to a device, from `connecting` to `idle` or `failed`. */
export interface AdapterSession {
  deviceId: string;
  trafficLog: TrafficLog;
  /** Connects and polls. Resolves when the session has ended and its link is closed. */
  run(): Promise<void>;
  pause(): void;
  resume(): void;
  /** Ends the session without reporting a status. */
  cancel(): void;
  hasEnded(): boolean;
}

export function createAdapterSession(
  deviceId: string,
  { bleCentral, onStatus, onSample }: AdapterSessionOptions,
): AdapterSession {
  const trafficLog = createTrafficLog();
  const controller = new AbortController();
  const { signal } = controller;
  let isReady = false;
  let isPaused = false;
  let onResume: (() => void) | undefined;

  const link = createAdapterLink({
    bleCentral,
    deviceId,
    trafficLog,
    signal,
    onDisconnect() {
      if (isPaused) setStatus({ phase: 'idle' });
    },
  });

  function resume(): void {
    isPaused = false;
    onResume?.();
  }

  function cancel(): void {
    controller.abort();
    resume();
  }

  function setStatus(status: ConnectionStatus): void {
    if (signal.aborted) return;
    isReady = status.phase === 'ready';
    if (status.phase === 'idle' || status.phase === 'failed') cancel();
    trafficLog.addEntry('event', JSON.stringify(status));
    onStatus(status);
  }

  function logError(error: unknown): void {
    if (!signal.aborted) trafficLog.addEntry('event', String(error));
  }

  async function pollUntilFailure({ formSelector }: LinkConfig): Promise<never> {
    const client = await link.openClient();
    for (;;) {
      const poller = createPoller(client, formSelector);
      while (!isPaused) {
        const sample = await poller.pollSample();
        if (sample && !isPaused && !signal.aborted) onSample(sample);
      }
      await new Promise<void>((resolve) => (onResume = resolve));
    }
  }

  async function reconnectUntilDeadline(config: LinkConfig): Promise<void> {
    let lastError: unknown;
    const deadlineTimer = setTimeout(() => {
      const failure = findConnectionFailure(lastError) ?? { kind: 'not-responding' };
      setStatus({ phase: 'failed', failure });
    }, RECONNECTION_DEADLINE_MS);
    await reconnectLink(link, config, signal, (error) => {
      lastError = error;
      logError(error);
    }).finally(() => clearTimeout(deadlineTimer));
  }

  return {
    deviceId,
    trafficLog,
    async run() {
      try {
        const config = await connectFirstTime(link, (step) =>
          setStatus({ phase: 'initialising', step }),
        );
        while (!signal.aborted) {
          setStatus({ phase: 'ready', link: config.metrics });
          await pollUntilFailure(config).catch(logError);
          setStatus({ phase: isPaused ? 'idle' : 'reconnecting' });
          if (!signal.aborted) await reconnectUntilDeadline(config);
        }
      } catch (error) {
        logError(error);
        const failure = findConnectionFailure(error) ?? { kind: 'no-response' };
        setStatus({ phase: 'failed', failure });
      }
      await link.close();
    },
    pause() {
      if (isReady) isPaused = true;
      else setStatus({ phase: 'idle' });
    },
    resume,
    cancel,
    hasEnded: () => signal.aborted,
  };
}
