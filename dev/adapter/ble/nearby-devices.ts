import type { BleAdvertisement } from '../../../src/ble/ble-central';
import { expandUuid } from '../../../src/ble/uuid';
import type { AdapterSettings } from '../adapter-settings';
import { GATT_TABLES, type GattTable } from './gatt-tables';

export const SIMULATED_ADAPTER_ID = 'simulated-adapter';
export const SIMULATED_ADAPTER_NAME = 'OBDLink CX';

export interface NearbyDevice extends BleAdvertisement {
  rssiDbm: number;
  gattTable: GattTable;
  isAdapter: boolean;
}

function defineDevice(
  deviceId: string,
  name: string | null,
  rssiDbm: number,
  overrides: Partial<NearbyDevice> = {},
): NearbyDevice {
  return {
    deviceId,
    name,
    rssiDbm,
    serviceUuids: [],
    gattTable: [],
    isAdapter: false,
    ...overrides,
  };
}

const OTHER_DEVICES = [
  defineDevice('watch', 'Forerunner 255', -55, { serviceUuids: [expandUuid('180D')] }),
  defineDevice('second-adapter', 'IOS-Vlink', -79, {
    gattTable: GATT_TABLES.vgate,
    isAdapter: true,
  }),
  defineDevice('earbuds', 'Galaxy Buds2', -62),
  defineDevice('dash-camera', 'Nextbase 622GW', -66),
  defineDevice('tracker', 'Tile', -74),
  // Receipt printers have the same serial service as some adapters, and never answer.
  defineDevice('printer', 'MPT-II Printer', -86, {
    serviceUuids: [expandUuid('18F0')],
    gattTable: GATT_TABLES.vgate,
  }),
  defineDevice('beacon', null, -91),
];

/** Returns the devices that advertise and accept connections with these settings. */
export function listNearbyDevices(settings: AdapterSettings): NearbyDevice[] {
  if (!settings.isAdvertising) return [];
  const name = SIMULATED_ADAPTER_NAME + (settings.faults.nulPaddedName ? '\0\0\0' : '');
  const adapter = defineDevice(SIMULATED_ADAPTER_ID, name, -48, {
    gattTable: GATT_TABLES[settings.gattTableName],
    isAdapter: true,
  });
  return [adapter, ...OTHER_DEVICES].filter(
    ({ isAdapter }) => !(isAdapter && settings.faults.linkDropped),
  );
}
