import { SIMULATED_ADAPTER_ID, SIMULATED_ADAPTER_NAME } from '../../dev/adapter/ble/nearby-devices';
import { seedUnlockedEntitlement } from '../../dev/purchases/seed-unlocked-entitlement';
import type { Settings } from '../../src/domain/settings/settings';
import type { VehicleValues } from '../../src/domain/vehicle/vehicle';
import type { AppDatabase } from '../../src/storage/database';
import { upsertSettings } from '../../src/storage/settings-queries';
import { insertVehicle } from '../../src/storage/vehicle-queries';

/** The stored data that a test starts from. The safety notice is accepted unless `settings` says not. */
export interface Seed {
  /** The first is active. */
  vehicles?: VehicleValues[];
  settings?: Partial<Settings>;
  /** Remembers the simulated adapter, so that Drive and Learning connect by themselves. */
  hasAdapter?: boolean;
  isUnlocked?: boolean;
  /** Runs last, for any other rows. */
  insertRows?: (database: AppDatabase, vehicleIds: string[]) => void;
}

/** Returns the ids of the inserted vehicles. */
export function seedDatabase(database: AppDatabase, seed: Seed) {
  const adapter = seed.hasAdapter
    ? { lastAdapterId: SIMULATED_ADAPTER_ID, lastAdapterName: SIMULATED_ADAPTER_NAME }
    : {};
  upsertSettings(database, { safetyAccepted: true, ...adapter, ...seed.settings });
  const vehicleIds = (seed.vehicles ?? []).map((values) => insertVehicle(database, values));
  if (seed.isUnlocked) seedUnlockedEntitlement(database);
  seed.insertRows?.(database, vehicleIds);
  return vehicleIds;
}
