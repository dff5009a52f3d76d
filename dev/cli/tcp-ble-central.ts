import { once } from 'node:events';
import { connect } from 'node:net';

import { BleError } from '../../src/ble/ble-error';
import type { BleConnector } from '../../src/ble/serial-channel';
import { createFakeBleConnection } from '../adapter/ble/fake-ble-connection';
import { GATT_TABLES } from '../adapter/ble/gatt-tables';

export const EMULATOR_HOST = '127.0.0.1';

/** Puts an ELM327 emulator on a local TCP port behind fake BLE characteristics. */
export function createTcpBleCentral(port: number): BleConnector {
  return {
    async connect(_deviceId, { signal, onDisconnect }) {
      const socket = connect({ host: EMULATOR_HOST, port, noDelay: true }).setEncoding('latin1');
      try {
        await once(socket, 'connect', { signal });
      } catch (cause) {
        socket.destroy();
        throw new BleError('connection-failed', `TCP connection failed: port=${port}`, { cause });
      }
      return createFakeBleConnection({
        gattTable: GATT_TABLES.obdlink,
        openDevice({ onData, onClose }) {
          socket.on('data', onData).on('error', onClose).on('close', onClose);
          return { write: (data) => socket.write(data, 'latin1'), close: () => socket.destroy() };
        },
        isReachable: () => true,
        onDisconnect,
      });
    },
  };
}
