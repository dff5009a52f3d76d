import { proxy } from 'valtio/vanilla';

import type { BleAdvertisement, BleCentral, BluetoothAvailability } from '../../ble/ble-central';
import { BleError } from '../../ble/ble-error';
import { getDeviceName, isLikelyAdapter } from '../../ble/likely-adapter';
import type { AdapterIdentity } from './connection-state';

const SCAN_DURATION_MS = 10_000;
/** Advertisements arrive many times a second; smaller changes are noise and cost a render. */
const MIN_RSSI_CHANGE_DB = 4;

export interface NearbyDevice extends AdapterIdentity {
  rssiDbm: number | null;
  isLikelyAdapter: boolean;
}

export interface ScanState {
  phase: 'scanning' | 'finished' | 'failed';
  availability: BluetoothAvailability;
  /** In order of discovery, so that rows never move. */
  devices: NearbyDevice[];
}

export interface DeviceScanner {
  state: ScanState;
  /** Only the first scan prompts for permission: a prompt on each return to the foreground loops. */
  start(): Promise<void>;
  stop(): void;
}

export function createDeviceScanner(bleCentral: BleCentral): DeviceScanner {
  const state = proxy<ScanState>({ phase: 'scanning', availability: 'available', devices: [] });
  let permissionRequest: Promise<unknown> | null = null;
  let activeScan: AbortController | null = null;

  function stop(): void {
    activeScan?.abort();
    state.phase = 'finished';
  }

  function recordAdvertisement(advertisement: BleAdvertisement): void {
    const { deviceId, rssiDbm } = advertisement;
    const name = getDeviceName(advertisement);
    const device = state.devices.find(({ id }) => id === deviceId);
    if (!device) {
      state.devices.push({
        id: deviceId,
        name,
        rssiDbm,
        isLikelyAdapter: isLikelyAdapter(advertisement),
      });
      return;
    }
    // The name often arrives in a later packet than the first.
    device.name ??= name;
    device.isLikelyAdapter ||= isLikelyAdapter(advertisement);
    if (rssiDbm !== null && Math.abs(rssiDbm - (device.rssiDbm ?? 0)) >= MIN_RSSI_CHANGE_DB) {
      device.rssiDbm = rssiDbm;
    }
  }

  async function reportScanError(error: Error): Promise<void> {
    stop();
    state.phase = 'failed';
    // Android reveals that location services are off only by failing the scan.
    const isLocationOff = error instanceof BleError && error.code === 'location-off';
    state.availability = isLocationOff ? 'location-off' : await bleCentral.checkAvailability();
  }

  async function start(): Promise<void> {
    stop();
    const scan = new AbortController();
    activeScan = scan;
    state.phase = 'scanning';
    permissionRequest ??= bleCentral.requestAvailability();
    await permissionRequest;
    state.availability = await bleCentral.checkAvailability();
    if (scan.signal.aborted) return;
    if (state.availability !== 'available') return stop();

    const stopRadioScan = bleCentral.startScan(
      recordAdvertisement,
      (error) => void reportScanError(error),
    );
    const timer = setTimeout(stop, SCAN_DURATION_MS);
    scan.signal.addEventListener('abort', () => {
      clearTimeout(timer);
      stopRadioScan();
    });
  }

  return { state, start, stop };
}
