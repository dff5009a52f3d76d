import type { Vehicle } from '../../src/domain/vehicle/vehicle';
import type { AppDependencies } from '../../src/state/app-dependencies';
import type { AppDatabase, DatabaseDriver } from '../../src/storage/database';
import { selectVehicles } from '../../src/storage/vehicle-queries';
import { createFakeBleCentral } from '../adapter/fake-ble-central';
import { createSimulatedCar } from './simulated-car';
import type { SimulationSettings } from './simulation-settings';

/** The simulated adapter and car. The car reads the active vehicle from the app's database. */
export function createSimulatedHardware(
  settings: SimulationSettings,
  driver: DatabaseDriver,
): Pick<AppDependencies, 'bleCentral' | 'database'> {
  let database: AppDatabase | undefined;

  function getActiveVehicle(): Vehicle | undefined {
    return database && selectVehicles(database).find(({ isActive }) => isActive);
  }

  return {
    bleCentral: createFakeBleCentral(
      settings.adapter,
      createSimulatedCar(settings.car, getActiveVehicle),
    ),
    database: {
      async open() {
        if (settings.database.failsToOpen) {
          throw new Error('Simulated database failure: failsToOpen=true');
        }
        database = await driver.open();
        return database;
      },
    },
  };
}
