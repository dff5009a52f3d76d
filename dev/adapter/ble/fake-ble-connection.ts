import type { BleCharacteristic, BleConnection } from '../../../src/ble/ble-central';
import { BleError } from '../../../src/ble/ble-error';
import { STANDARD_SERVICES, type FakeCharacteristic, type GattTable } from './gatt-tables';

/** The payload of one write or notification at the default MTU. */
const MAX_PACKET_BYTES = 20;

/** What sits behind a peripheral's serial characteristics. Data is Latin-1. */
export interface SerialDevice {
  write(data: string): void;
  close(): void;
}

interface SerialDeviceListener {
  onData(data: string): void;
  /** The device went away, which drops the link. */
  onClose(): void;
}

interface FakeConnectionOptions {
  gattTable: GattTable;
  openDevice(listener: SerialDeviceListener): SerialDevice;
  /** Checked at each packet; the link drops once it returns false. */
  isReachable(): boolean;
  onDisconnect(): void;
}

/** Rejects what a real peripheral would not accept, and throws at a write that could harm one. */
export function createFakeBleConnection(options: FakeConnectionOptions): BleConnection {
  const characteristics = [...STANDARD_SERVICES, ...options.gattTable];
  let isOpen = true;
  let notify: ((data: string) => void) | null = null;
  const device = options.openDevice({ onData: sendNotifications, onClose: dropLink });

  function closeLink(): void {
    isOpen = false;
    device.close();
  }

  function dropLink(): void {
    if (!isOpen) return;
    closeLink();
    options.onDisconnect();
  }

  function sendNotifications(data: string): void {
    if (!options.isReachable()) dropLink();
    for (let offset = 0; isOpen && offset < data.length; offset += MAX_PACKET_BYTES) {
      notify?.(data.slice(offset, offset + MAX_PACKET_BYTES));
    }
  }

  function getCharacteristic({ serviceUuid, uuid }: BleCharacteristic): FakeCharacteristic {
    const match = characteristics.find(
      (candidate) => candidate.uuid === uuid && candidate.serviceUuid === serviceUuid,
    );
    if (!match) throw new Error(`Unknown characteristic: serviceUuid=${serviceUuid}, uuid=${uuid}`);
    return match;
  }

  return {
    characteristics,
    subscribe(characteristic, onData) {
      const { uuid, canNotify, roles } = getCharacteristic(characteristic);
      if (!canNotify) throw new Error(`Characteristic cannot notify: uuid=${uuid}`);
      if (roles.includes('output')) notify = onData;
    },
    async write(characteristic, data, mode) {
      const { uuid, roles, canWriteWithResponse, canWriteWithoutResponse } =
        getCharacteristic(characteristic);
      if (roles.includes('firmware-update')) {
        // Thrown from a timer, so that no error handler in the client can hide it.
        setTimeout(() => {
          throw new Error(`Write to a firmware-update endpoint: uuid=${uuid}`);
        });
      }
      const isModeOffered =
        mode === 'with-response' ? canWriteWithResponse : canWriteWithoutResponse;
      if (!isModeOffered || data.length > MAX_PACKET_BYTES) {
        const details = `uuid=${uuid}, mode=${mode}, byteCount=${data.length}`;
        throw new BleError('write-failed', `Write refused: ${details}`);
      }
      // Nothing reaches a real device, or comes back from it, before `write` has returned.
      await Promise.resolve();
      if (!options.isReachable()) dropLink();
      if (!isOpen) throw new BleError('disconnected', `Write after close: uuid=${uuid}`);
      if (roles.includes('input')) device.write(data);
    },
    async disconnect() {
      closeLink();
    },
  };
}
