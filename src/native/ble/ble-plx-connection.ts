import { ConnectionPriority, type BleManager } from 'react-native-ble-plx';

import type { BleCharacteristic, BleConnection, ConnectOptions } from '../../ble/ble-central';
import { BleError, throwIfAborted } from '../../ble/ble-error';
import { translatePlxError } from './ble-plx-error';

/** Neither step has a timeout of its own on iOS. */
const CONNECTION_TIMEOUT_MS = 10_000;
const DISCOVERY_TIMEOUT_MS = 30_000;

export async function connectToDevice(
  manager: BleManager,
  deviceId: string,
  { signal, onDisconnect }: ConnectOptions,
): Promise<BleConnection> {
  // Cancelling the connection makes whichever step is under way reject.
  const cancelAttempt = (): Promise<void> => cancelConnection(manager, deviceId);
  let discoveryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', cancelAttempt);
  try {
    throwIfAborted(signal);
    await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
    // On Android, ble-plx misses a cancellation that comes before its native call.
    throwIfAborted(signal);
    discoveryTimer = setTimeout(cancelAttempt, DISCOVERY_TIMEOUT_MS);
    const characteristics = await discoverCharacteristics(manager, deviceId);
    // Shortens Android's connection interval. A refusal leaves a slower link that still works.
    await manager
      .requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High)
      .catch(() => undefined);
    throwIfAborted(signal);
    return createConnection(manager, deviceId, characteristics, onDisconnect);
  } catch (error) {
    await cancelAttempt();
    throwIfAborted(signal);
    throw translatePlxError(error, 'connection-failed');
  } finally {
    clearTimeout(discoveryTimer);
    signal.removeEventListener('abort', cancelAttempt);
  }
}

/** ble-plx rejects when there is nothing to cancel, and on iOS also for a cancelled attempt. */
async function cancelConnection(manager: BleManager, deviceId: string): Promise<void> {
  await manager.cancelDeviceConnection(deviceId).catch(() => undefined);
}

async function discoverCharacteristics(
  manager: BleManager,
  deviceId: string,
): Promise<BleCharacteristic[]> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await manager.servicesForDevice(deviceId);
  const characteristicsByService = await Promise.all(
    services.map(({ uuid }) => manager.characteristicsForDevice(deviceId, uuid)),
  );
  return characteristicsByService.flat().map((characteristic) => ({
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    canWriteWithResponse: characteristic.isWritableWithResponse,
    canWriteWithoutResponse: characteristic.isWritableWithoutResponse,
    canNotify: characteristic.isNotifiable || characteristic.isIndicatable,
  }));
}

function createConnection(
  manager: BleManager,
  deviceId: string,
  characteristics: readonly BleCharacteristic[],
  onDisconnect: () => void,
): BleConnection {
  const subscriptions = [manager.onDeviceDisconnected(deviceId, handleLinkLoss)];
  let disconnection: Promise<void> | null = null;

  function disconnect(): Promise<void> {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    disconnection ??= cancelConnection(manager, deviceId);
    return disconnection;
  }

  // One loss raises both the disconnection event and a monitor error, and so does `disconnect`.
  function handleLinkLoss(): void {
    if (disconnection) return;
    void disconnect();
    onDisconnect();
  }

  return {
    characteristics,
    subscribe({ serviceUuid, uuid }, onData) {
      subscriptions.push(
        manager.monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, (error, update) => {
          if (error) handleLinkLoss();
          else if (update?.value && !disconnection) onData(atob(update.value));
        }),
      );
    },
    async write({ serviceUuid, uuid }, data, mode) {
      // ble-plx addresses a link by device, so a late write would reach the next connection.
      if (disconnection) throw new BleError('disconnected', `Write after close: uuid=${uuid}`);
      const parameters = [deviceId, serviceUuid, uuid, btoa(data)] as const;
      try {
        await (mode === 'with-response'
          ? manager.writeCharacteristicWithResponseForDevice(...parameters)
          : manager.writeCharacteristicWithoutResponseForDevice(...parameters));
      } catch (error) {
        throw translatePlxError(error, 'write-failed');
      }
    },
    disconnect,
  };
}
