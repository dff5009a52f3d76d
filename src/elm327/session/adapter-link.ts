import { throwIfAborted } from '../../ble/ble-error';
import { openSerialChannel, type BleConnector } from '../../ble/serial-channel';
import { createElm327Client, type Elm327Client } from '../client/elm327-client';
import type { TrafficLog } from '../client/traffic-log';

interface AdapterLinkOptions {
  bleCentral: BleConnector;
  deviceId: string;
  trafficLog: TrafficLog;
  /** Aborting closes the link for good. */
  signal: AbortSignal;
  onDisconnect(): void;
}

/** Holds at most one BLE connection to a device. */
export interface AdapterLink {
  /** Resolves to the client of the open connection, after connecting if there is none. */
  openClient(): Promise<Elm327Client>;
  /** Resolves once the radio has released the connection. */
  close(): Promise<void>;
}

export function createAdapterLink(options: AdapterLinkOptions): AdapterLink {
  const { bleCentral, deviceId, trafficLog, signal } = options;
  let client: Elm327Client | null = null;
  let closing = Promise.resolve();

  function close(): Promise<void> {
    if (client) closing = client.close();
    client = null;
    return closing;
  }

  function onDisconnect(): void {
    trafficLog.addEntry('event', 'BLE link lost');
    void close();
    options.onDisconnect();
  }

  signal.addEventListener('abort', close, { once: true });

  return {
    async openClient() {
      if (client) return client;
      await closing;
      throwIfAborted(signal);
      const channel = await openSerialChannel(bleCentral, deviceId, { signal, onDisconnect });
      const openedClient = createElm327Client(channel, trafficLog);
      client = openedClient;
      if (signal.aborted) await close();
      return openedClient;
    },
    close,
  };
}
