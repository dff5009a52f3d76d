import type { BluetoothAvailability } from '../../src/ble/ble-central';
import type { Faults } from './adapter-faults';
import type { ProfileName } from './adapter-profiles';
import type { GattTableName } from './ble/gatt-tables';

/** Plain data that the simulator reads at each use, so an assignment takes effect at once. */
export interface AdapterSettings {
  profileName: ProfileName;
  /** Replaces the profile's `baseLatencyMs`; null keeps it. */
  responseDelayMs: number | null;
  faults: Faults;
  gattTableName: GattTableName;
  availability: BluetoothAvailability;
  /** When false, a scan finds nothing and no device accepts a connection. */
  isAdvertising: boolean;
  /** Read once, when the central is created. */
  seed: number;
}

export function createAdapterSettings(overrides: Partial<AdapterSettings> = {}): AdapterSettings {
  return {
    profileName: 'typical-can',
    responseDelayMs: null,
    faults: {},
    gattTableName: 'obdlink',
    availability: 'available',
    isAdvertising: true,
    seed: 1,
    ...overrides,
  };
}
