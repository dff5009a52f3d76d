import { BleManager, ScanMode } from 'react-native-ble-plx';

import type { BleCentral, BluetoothAvailability } from '../../ble/ble-central';
import { BleError } from '../../ble/ble-error';
import { connectToDevice } from './ble-plx-connection';
import { translatePlxError } from './ble-plx-error';
import {
  hasRuntimePermissions,
  requestRuntimePermissions,
  waitForRadioState,
} from './bluetooth-availability';

const STATE_TIMEOUT_MS = 3000;
/** On iOS the state is `Unknown` for as long as the permission prompt is open. */
const PROMPT_TIMEOUT_MS = 60_000;

/** Without duplicates, iOS reports each device's signal strength only once. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
/** Bluetooth's value for a signal strength that was not measured. */
const UNAVAILABLE_RSSI = 127;

export function createBlePlxCentral(): BleCentral {
  let manager: BleManager | undefined;

  /** Construction shows the permission prompt on iOS, so it waits for the first use. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  async function getAvailability(timeoutMs: number): Promise<BluetoothAvailability> {
    // Android reports `PoweredOn` whatever the permissions are.
    if (!(await hasRuntimePermissions())) return 'permission-denied';
    return waitForRadioState(getManager(), timeoutMs);
  }

  return {
    async requestAvailability() {
      await requestRuntimePermissions();
      return getAvailability(PROMPT_TIMEOUT_MS);
    },
    checkAvailability: () => getAvailability(STATE_TIMEOUT_MS),
    startScan(onAdvertisement, onError) {
      let isScanning = true;

      // ble-plx has one scan at a time, so a repeated call must not stop a later scan.
      function stopScan(): void {
        if (isScanning) void getManager().stopDeviceScan();
        isScanning = false;
      }

      function failScan(error: unknown): void {
        stopScan();
        onError(translatePlxError(error, 'scan-failed'));
      }

      getManager()
        .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
          if (!device) return failScan(error);
          onAdvertisement({
            deviceId: device.id,
            // `name` comes from the system's cache, and `localName` from this advertisement.
            name: device.localName ?? device.name,
            rssiDbm: device.rssi === UNAVAILABLE_RSSI ? null : device.rssi,
            serviceUuids: device.serviceUUIDs ?? [],
          });
        })
        .catch(failScan);
      return stopScan;
    },
    async connect(deviceId, options) {
      const availability = await getAvailability(STATE_TIMEOUT_MS);
      if (availability !== 'available') {
        throw new BleError(availability, `Cannot connect: availability=${availability}`);
      }
      return connectToDevice(getManager(), deviceId, options);
    },
  };
}
