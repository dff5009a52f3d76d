import type { BleConnector } from '../../src/ble/serial-channel';

export interface ObservedBleCentral extends BleConnector {
  /** The abort signal of each attempt under way and each open connection. */
  listActiveSignals(): AbortSignal[];
}

/** Wraps a central to show what it writes and which connections it holds. */
export function observeBleCentral(
  bleCentral: BleConnector,
  onWrite?: (data: string) => void,
): ObservedBleCentral {
  const activeLinks = new Set<{ signal: AbortSignal }>();

  return {
    listActiveSignals: () => [...activeLinks].map(({ signal }) => signal),
    async connect(deviceId, { signal, onDisconnect }) {
      const link = { signal };
      activeLinks.add(link);
      try {
        const connection = await bleCentral.connect(deviceId, { signal, onDisconnect });
        return {
          ...connection,
          write(characteristic, data, mode) {
            onWrite?.(data);
            return connection.write(characteristic, data, mode);
          },
          disconnect: () => connection.disconnect().finally(() => activeLinks.delete(link)),
        };
      } catch (error) {
        activeLinks.delete(link);
        throw error;
      }
    },
  };
}
