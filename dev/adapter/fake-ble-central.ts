import { randomInt, randomLcg } from 'd3-random';

import type { BleCentral } from '../../src/ble/ble-central';
import { BleError } from '../../src/ble/ble-error';
import { waitForDelay } from '../../src/ble/delay';
import type { VehicleModel } from '../vehicle/vehicle-model';
import type { AdapterSettings } from './adapter-settings';
import { createFakeBleConnection, type SerialDevice } from './ble/fake-ble-connection';
import { listNearbyDevices, type NearbyDevice } from './ble/nearby-devices';
import { createElm327Simulator } from './elm327/elm327-simulator';

const CONNECTION_MS = 1000;
const CONNECTION_TIMEOUT_MS = 10_000;
const ADVERTISING_INTERVAL_MS = 300;
const RSSI_SPREAD_DBM = 4;
const PAIRING_DIALOG_MS = 20_000;

const MUTE_DEVICE: SerialDevice = { write() {}, close() {} };

/** A Bluetooth radio near a simulated ELM327 adapter that is plugged into `vehicleModel`. */
export function createFakeBleCentral(
  settings: AdapterSettings,
  vehicleModel: VehicleModel,
): BleCentral {
  const random = randomLcg(settings.seed);
  const getRssiOffset = randomInt.source(random)(-RSSI_SPREAD_DBM, RSSI_SPREAD_DBM + 1);
  let pairedAtMs: number | undefined;

  function getRadioError(): BleError | null {
    const { availability } = settings;
    if (availability === 'available') return null;
    return new BleError(availability, `Bluetooth is unavailable: availability=${availability}`);
  }

  /** As on a phone, a connection request stays pending until the device advertises. */
  async function waitForDevice(deviceId: string, signal: AbortSignal): Promise<NearbyDevice> {
    const deadlineMs = performance.now() + CONNECTION_TIMEOUT_MS;
    while (performance.now() < deadlineMs) {
      const radioError = getRadioError();
      if (radioError) throw radioError;
      const device = listNearbyDevices(settings).find((nearby) => nearby.deviceId === deviceId);
      if (device) return device;
      await waitForDelay(ADVERTISING_INTERVAL_MS, signal);
    }
    throw new BleError('connection-failed', `Connection timed out: deviceId=${deviceId}`);
  }

  function openAdapter(onData: (data: string) => void): SerialDevice {
    const simulator = createElm327Simulator({ settings, vehicleModel, random }, onData);
    const acceptsInputAtMs = (pairedAtMs ??= performance.now() + PAIRING_DIALOG_MS);
    return {
      write(data) {
        if (settings.faults.pairingDialog && performance.now() < acceptsInputAtMs) return;
        simulator.write(data);
      },
      close: simulator.close,
    };
  }

  return {
    requestAvailability: async () => settings.availability,
    checkAvailability: async () => settings.availability,
    startScan(onAdvertisement, onError) {
      const timer = setInterval(() => {
        const radioError = getRadioError();
        if (radioError) {
          clearInterval(timer);
          onError(radioError);
          return;
        }
        for (const { deviceId, name, rssiDbm, serviceUuids } of listNearbyDevices(settings)) {
          onAdvertisement({ deviceId, name, serviceUuids, rssiDbm: rssiDbm + getRssiOffset() });
        }
      }, ADVERTISING_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    async connect(deviceId, { signal, onDisconnect }) {
      const { gattTable, isAdapter } = await waitForDevice(deviceId, signal);
      await waitForDelay(CONNECTION_MS, signal);
      return createFakeBleConnection({
        gattTable,
        openDevice: ({ onData }) => (isAdapter ? openAdapter(onData) : MUTE_DEVICE),
        isReachable: () => settings.availability === 'available' && !settings.faults.linkDropped,
        onDisconnect,
      });
    },
  };
}
