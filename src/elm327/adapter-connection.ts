import {
  createAdapterSession,
  type AdapterSession,
  type AdapterSessionOptions,
} from './session/adapter-session';

/** Any method may be called from `onStatus` and `onSample`. None prompts for permission. */
interface AdapterConnection {
  /**
   * Does nothing while this device is connecting, polling or reconnecting, resumes polling after
   * `pause`, and otherwise starts a new connection.
   */
  connect(deviceId: string): void;
  /**
   * Stops polling after the sample under way, which is discarded. A ready link stays open and
   * `ready`; an attempt to connect, or a link that drops while paused, goes to `idle`.
   */
  pause(): void;
  disconnect(): void;
  /** Returns the start and the recent traffic of the latest connection, for a bug report. */
  getTrafficLog(): string;
}

export function createAdapterConnection(options: AdapterSessionOptions): AdapterConnection {
  let session: AdapterSession | undefined;
  let lastRun = Promise.resolve();

  return {
    connect(deviceId) {
      if (session?.deviceId === deviceId && !session.hasEnded()) {
        session.resume();
        return;
      }
      session?.cancel();
      session = createAdapterSession(deviceId, options);
      // Each session starts once the one before has released the radio.
      lastRun = lastRun.finally(session.run);
      options.onStatus({ phase: 'connecting' });
    },
    pause: () => session?.pause(),
    disconnect() {
      session?.cancel();
      options.onStatus({ phase: 'idle' });
    },
    getTrafficLog: () => session?.trafficLog.formatEntries() ?? '',
  };
}
