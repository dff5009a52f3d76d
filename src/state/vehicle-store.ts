import { proxy, ref } from 'valtio/vanilla';

import type { Vehicle, VehicleValues } from '../domain/vehicle/vehicle';
import type { AppDatabase } from '../storage/database';
import {
  deleteVehicle,
  insertVehicle,
  selectVehicles,
  setActiveVehicle,
  updateVehicle,
} from '../storage/vehicle-queries';

/** Each action throws, and leaves `state` unchanged, if its write fails. */
export interface VehicleStore {
  state: { vehicles: readonly Vehicle[] };
  /** Returns the new vehicle's id. */
  add(values: VehicleValues): string;
  update(vehicleId: string, values: VehicleValues): void;
  setActive(vehicleId: string): void;
  delete(vehicleId: string): void;
}

export function createVehicleStore(database: AppDatabase): VehicleStore {
  const state = proxy({ vehicles: ref(selectVehicles(database)) });

  function writeAndReload<Result>(write: () => Result): Result {
    const result = write();
    state.vehicles = ref(selectVehicles(database));
    return result;
  }

  return {
    state,
    add: (values) => writeAndReload(() => insertVehicle(database, values)),
    update: (vehicleId, values) => writeAndReload(() => updateVehicle(database, vehicleId, values)),
    setActive: (vehicleId) => writeAndReload(() => setActiveVehicle(database, vehicleId)),
    delete: (vehicleId) => writeAndReload(() => deleteVehicle(database, vehicleId)),
  };
}
