import { createFakeBleCentral } from '../../dev/adapter/fake-ble-central';
import devKeyPair from '../../dev/purchases/dev-key-pair.json';
import { createFakePurchaseStore } from '../../dev/purchases/fake-purchase-store';
import { createFakeMotionSensor } from '../../dev/simulation/fake-motion-sensor';
import { createSimulatedHardware } from '../../dev/simulation/simulated-hardware';
import {
  createSimulationSettings,
  type SimulationChanges,
} from '../../dev/simulation/simulation-settings';
import { createSqlJsDriver } from '../../dev/storage/sql-js-driver';
import type { VehicleModel } from '../../dev/vehicle/vehicle-model';
import type { AppDependencies } from '../../src/state/app-dependencies';
import { openDatabase } from '../../src/storage/database';
import { seedDatabase, type Seed } from './seed-database';

export interface TestOptions extends Seed {
  /** The car is parked unless this says otherwise. */
  simulation?: SimulationChanges;
  /** Replaces the simulated car. It is called with `performance.now()`. */
  vehicleModel?: VehicleModel;
  dependencies?: Partial<AppDependencies>;
}

/** The app's dependencies over real SQLite and the simulated adapter, with spies for the rest. */
export async function createTestDependencies(options: TestOptions = {}) {
  const database = await openDatabase(createSqlJsDriver());
  const vehicleIds = seedDatabase(database, options);
  const simulation = createSimulationSettings({
    car: { behaviour: 'parked' },
    ...options.simulation,
  });
  const foregroundListeners = new Set<(isInForeground: boolean) => void>();
  const audioOutput = { playTone: jest.fn(), speak: jest.fn(), stopSpeaking: jest.fn() };
  const systemUi = {
    requestConfirmation: jest.fn().mockResolvedValue(true),
    shareFile: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn(),
    playHaptic: jest.fn(),
    isInForeground: () => true,
    subscribeToForeground(listener: (isInForeground: boolean) => void) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
  };
  const dependencies: AppDependencies = {
    ...createSimulatedHardware(simulation, { open: async () => database }),
    ...(options.vehicleModel && {
      bleCentral: createFakeBleCentral(simulation.adapter, options.vehicleModel),
    }),
    motionSensor: createFakeMotionSensor(simulation.motion),
    purchaseStore: createFakePurchaseStore(simulation.purchase),
    entitlementPublicKey: devKeyPair.publicKey,
    audioOutput,
    systemUi,
    ...options.dependencies,
  };

  function setForeground(isInForeground: boolean) {
    foregroundListeners.forEach((listener) => listener(isInForeground));
  }

  return { dependencies, database, vehicleIds, simulation, audioOutput, systemUi, setForeground };
}
