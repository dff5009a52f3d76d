// A real phone, with real SQLite, sensors and audio, and a simulated adapter, car and store.
import { createDeviceMotionSensor } from '../../src/native/device-motion-sensor';
import { createExpoAudioOutput } from '../../src/native/expo-audio-output';
import { createNativeSystemUi } from '../../src/native/native-system-ui';
import { createSqliteDriver } from '../../src/native/sqlite-driver';
import { registerApp } from '../../src/register-app';
import devKeyPair from '../purchases/dev-key-pair.json';
import { createFakePurchaseStore } from '../purchases/fake-purchase-store';
import { createSimulatedHardware } from '../simulation/simulated-hardware';
import { createSimulationSettings } from '../simulation/simulation-settings';

const simulation = createSimulationSettings();

registerApp({
  // A file of its own keeps simulated drives and purchases out of the real database.
  ...createSimulatedHardware(simulation, createSqliteDriver('simulation.db')),
  motionSensor: createDeviceMotionSensor(),
  purchaseStore: createFakePurchaseStore(simulation.purchase),
  entitlementPublicKey: devKeyPair.publicKey,
  audioOutput: createExpoAudioOutput(),
  systemUi: createNativeSystemUi(),
});
