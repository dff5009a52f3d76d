import { openDatabase } from '../storage/database';
import type { AppDependencies } from './app-dependencies';
import { createConnectionStore, type ConnectionStore } from './connection/connection-store';
import { createDeviceScanner, type DeviceScanner } from './connection/device-scanner';
import { createForegroundState, type ForegroundState } from './foreground-state';
import {
  createRatioCorrectionStore,
  type RatioCorrectionStore,
} from './learning/ratio-correction-store';
import { createPracticeHistory, type PracticeHistory } from './practice/practice-history';
import { createEntitlementStore, type EntitlementStore } from './purchases/entitlement-store';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createVehicleStore, type VehicleStore } from './vehicle-store';

export interface AppState extends Pick<
  AppDependencies,
  'audioOutput' | 'motionSensor' | 'systemUi'
> {
  foreground: ForegroundState;
  settings: SettingsStore;
  vehicles: VehicleStore;
  connection: ConnectionStore;
  entitlement: EntitlementStore;
  practice: PracticeHistory;
  ratioCorrection: RatioCorrectionStore;
  createScanner(): DeviceScanner;
}

/** Rejects if the database cannot be opened, migrated or read. */
export async function createAppState(dependencies: AppDependencies): Promise<AppState> {
  const { audioOutput, bleCentral, entitlementPublicKey, motionSensor, purchaseStore, systemUi } =
    dependencies;
  const database = await openDatabase(dependencies.database);
  const settings = createSettingsStore(database);
  const vehicles = createVehicleStore(database);
  const entitlement = createEntitlementStore({ database, purchaseStore, entitlementPublicKey });
  const foreground = createForegroundState(systemUi);
  const connection = createConnectionStore(bleCentral, settings, foreground);

  return {
    audioOutput,
    motionSensor,
    systemUi,
    foreground,
    settings,
    vehicles,
    connection,
    entitlement,
    practice: createPracticeHistory(database),
    ratioCorrection: createRatioCorrectionStore(database, vehicles),
    createScanner: () => createDeviceScanner(bleCentral),
  };
}
