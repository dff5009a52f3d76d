import type { BleCentral, ConnectOptions } from './ble-central';
import { BleError } from './ble-error';
import { selectGattLayout } from './gatt-layout';

/** The part of the radio that a connection to a known device needs. */
export type BleConnector = Pick<BleCentral, 'connect'>;

/** A byte stream over a BLE connection. Data is Latin-1; chunk boundaries carry no meaning. */
export interface SerialChannel {
  /** Call once, before the first `write`, or the first response is lost. */
  subscribe(onData: (data: string) => void): void;
  /** `data` must fit one 20-byte packet. */
  write(data: string): Promise<void>;
  close(): Promise<void>;
}

export async function openSerialChannel(
  bleCentral: BleConnector,
  deviceId: string,
  options: ConnectOptions,
): Promise<SerialChannel> {
  const connection = await bleCentral.connect(deviceId, options);
  const layout = selectGattLayout(connection.characteristics);
  if (!layout) {
    await connection.disconnect();
    const uuids = connection.characteristics.map(({ uuid }) => uuid).join();
    throw new BleError('no-serial-service', `No write and notify pair: characteristics=${uuids}`);
  }
  return {
    subscribe: (onData) => connection.subscribe(layout.notifyCharacteristic, onData),
    write: (data) => connection.write(layout.writeCharacteristic, data, layout.writeMode),
    close: () => connection.disconnect(),
  };
}
