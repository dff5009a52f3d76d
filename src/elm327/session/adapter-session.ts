import { BleError } from '../../ble/ble-error';
import type { BleConnector } from '../../ble/serial-channel';
import type { LiveSample } from '../../domain/sampling/live-sample';
import { createTrafficLog, type TrafficLog } from '../client/traffic-log';
import type { ConnectionStatus } from '../connection-status';
import { Elm327Error } from '../elm327-error';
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

  /** Rethrows anything else, such as an exception in `onSample`, so that a bug stays visible. */
  function logLinkError(error: unknown): void {
    if (!(error instanceof BleError || error instanceof Elm327Error)) throw error;
    trafficLog.addEntry('event', String(error));
  }

  async function pollUntilFailure({ formSelector }: LinkConfig): Promise<void> {
    const client = await link.openClient();
    let poller = createPoller(client, formSelector);
    while (!poller.hasFailed()) {
      while (isPaused) {
        await new Promise<void>((resolve) => (onResume = resolve));
        poller = createPoller(client, formSelector);
      }
      const sample = await poller.pollSample();
      if (sample && !isPaused && !signal.aborted) onSample(sample);
    }
  }

  function reconnectUntilDeadline(config: LinkConfig): Promise<LinkConfig> {
    let lastError: unknown;
    const deadlineTimer = setTimeout(() => {
      const failure = findConnectionFailure(lastError) ?? { kind: 'not-responding' };
      setStatus({ phase: 'failed', failure });
    }, RECONNECTION_DEADLINE_MS);
    return reconnectLink(link, config, signal, (error) => {
      lastError = error;
      logLinkError(error);
    }).finally(() => clearTimeout(deadlineTimer));
  }

  /** Ends by rejecting, since every step does once the session is cancelled. */
  async function maintainConnection(): Promise<never> {
    let config = await connectFirstTime(link, (step) => setStatus({ phase: 'initialising', step }));
    for (;;) {
      setStatus({ phase: 'ready', link: config.metrics });
      await pollUntilFailure(config).catch(logLinkError);
      setStatus({ phase: isPaused ? 'idle' : 'reconnecting' });
      config = await reconnectUntilDeadline(config);
    }
  }

  return {
    deviceId,
    trafficLog,
    run: () =>
      maintainConnection().catch((error) => {
        const failure = findConnectionFailure(error) ?? { kind: 'no-response' };
        setStatus({ phase: 'failed', failure });
        logLinkError(error);
        return link.close();
      }),
    pause() {
      if (isReady) isPaused = true;
      else setStatus({ phase: 'idle' });
    },
    resume,
    cancel,
    hasEnded: () => signal.aborted,
  };
}
