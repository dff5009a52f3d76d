import { proxy, ref, subscribe } from 'valtio/vanilla';

import type { BleCentral } from '../../ble/ble-central';
import type { LiveSample } from '../../domain/sampling/live-sample';
import { createAdapterConnection } from '../../elm327/adapter-connection';
import type { ConnectionStatus } from '../../elm327/connection-status';
import type { ForegroundState } from '../foreground-state';
import type { SettingsStore } from '../settings-store';
import { isCarMoving, type AdapterIdentity, type ConnectionState } from './connection-state';

export interface ConnectionStore {
  state: ConnectionState;
  /** May prompt for Bluetooth permission. Failures are reported through `state.status`. */
  connect(adapter: AdapterIdentity): Promise<void>;
  /** Connects to the remembered adapter, unless a connection exists or is under way. */
  connectToLastAdapter(): Promise<void>;
  disconnect(): void;
  /** Keeps a stopped car polled until the returned function is called. */
  requestPolling(): () => void;
  /** Returns an unsubscribe function. */
  subscribeToSamples(listener: (sample: LiveSample) => void): () => void;
  /** Never prompts. */
  isBluetoothAvailable(): Promise<boolean>;
  getTrafficLog(): string;
}

export function createConnectionStore(
  bleCentral: BleCentral,
  settings: SettingsStore,
  foreground: ForegroundState,
): ConnectionStore {
  const state = proxy<ConnectionState>({
    status: { phase: 'idle' },
    adapter: null,
    lastSample: null,
  });
  const connection = createAdapterConnection({
    bleCentral,
    onStatus: setStatus,
    onSample: publishSample,
  });
  const sampleListeners = new Set<(sample: LiveSample) => void>();
  let pollingRequestCount = 0;

  function setStatus(status: ConnectionStatus): void {
    state.status = ref(status);
    if (status.phase === 'failed') state.lastSample = null;
    if (status.phase === 'ready' && state.adapter) rememberAdapter(state.adapter);
  }

  function rememberAdapter({ id, name }: AdapterIdentity): void {
    try {
      settings.update({ lastAdapterId: id, lastAdapterName: name });
    } catch {
      // A full disk must not end the connection; the next `ready` repeats the write.
    }
  }

  function publishSample(sample: LiveSample): void {
    state.lastSample = ref(sample);
    sampleListeners.forEach((listener) => listener(sample));
    if (!isPollingNeeded()) connection.pause();
  }

  /** A moving car is polled on every screen, to keep the speed lock current. */
  function isPollingNeeded(): boolean {
    return foreground.isInForeground && (pollingRequestCount > 0 || isCarMoving(state));
  }

  function updatePolling(): void {
    const { phase } = state.status;
    if (!state.adapter || phase === 'failed') return;
    // A first connection runs to its end: Android's pairing dialog puts the app in the background.
    if (phase === 'connecting' || phase === 'initialising') return;
    if (isPollingNeeded()) connection.connect(state.adapter.id);
    else connection.pause();
  }

  /** Only checks: a permission prompt would send the app to the background and so loop. */
  async function retryIfBluetoothIsAvailable(): Promise<void> {
    if (state.status.phase !== 'failed' || !isPollingNeeded()) return;
    if ((await isBluetoothAvailable()) && state.adapter) connection.connect(state.adapter.id);
  }

  async function isBluetoothAvailable(): Promise<boolean> {
    return (await bleCentral.checkAvailability()) === 'available';
  }

  async function connect(adapter: AdapterIdentity): Promise<void> {
    state.adapter = ref(adapter);
    const availability = await bleCentral.requestAvailability();
    const wasCancelled = state.adapter !== adapter;
    if (wasCancelled) return;
    if (availability === 'available') connection.connect(adapter.id);
    else setStatus({ phase: 'failed', failure: { kind: 'bluetooth-unavailable', availability } });
  }

  subscribe(foreground, () => {
    updatePolling();
    void retryIfBluetoothIsAvailable();
  });

  return {
    state,
    connect,
    async connectToLastAdapter() {
      const { lastAdapterId, lastAdapterName } = settings.state;
      const isDisconnected = state.status.phase === 'idle' || state.status.phase === 'failed';
      if (isDisconnected && lastAdapterId !== null) {
        await connect({ id: lastAdapterId, name: lastAdapterName });
      }
    },
    disconnect() {
      state.adapter = null;
      state.lastSample = null;
      connection.disconnect();
      setStatus({ phase: 'idle' });
    },
    requestPolling() {
      pollingRequestCount += 1;
      updatePolling();
      return () => {
        pollingRequestCount -= 1;
        updatePolling();
      };
    },
    subscribeToSamples(listener) {
      sampleListeners.add(listener);
      return () => sampleListeners.delete(listener);
    },
    isBluetoothAvailable,
    getTrafficLog: () => connection.getTrafficLog(),
  };
}
