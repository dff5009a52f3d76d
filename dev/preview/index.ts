// The browser preview: the production app, with a stand-in for everything that a browser lacks.
import { base64 } from '@scure/base';
import { proxy, subscribe } from 'valtio/vanilla';

import { createExpoAudioOutput } from '../../src/native/expo-audio-output';
import { createHttpPurchaseStore } from '../../src/purchases/http-purchase-store';
import { registerApp } from '../../src/register-app';
import { openCheckoutWindow } from '../purchases/checkout-window';
import devKeyPair from '../purchases/dev-key-pair.json';
import { createFakePurchaseStore } from '../purchases/fake-purchase-store';
import { createFakeMotionSensor } from '../simulation/fake-motion-sensor';
import { createSimulatedHardware } from '../simulation/simulated-hardware';
import { createSimulationSettings } from '../simulation/simulation-settings';
import { createSqlJsDriver } from '../storage/sql-js-driver';
import { createBrowserSystemUi } from './browser-system-ui';
import { mountDevPanel } from './panel/dev-panel';
import { STORAGE_KEYS } from './storage-keys';
import './preview.css';

const simulation = proxy(
  createSimulationSettings(JSON.parse(localStorage.getItem(STORAGE_KEYS.simulation) ?? '{}')),
);
subscribe(
  simulation,
  () => localStorage.setItem(STORAGE_KEYS.simulation, JSON.stringify(simulation)),
  true,
);
subscribe(simulation.store, () => location.reload());
// End-to-end tests and the browser console change the simulation through this global.
Object.assign(window, { simulation });
mountDevPanel(simulation);

const databaseDriver = createSqlJsDriver({
  loadFile: () => base64.decode(localStorage.getItem(STORAGE_KEYS.database) ?? ''),
  saveFile: (file) => localStorage.setItem(STORAGE_KEYS.database, base64.encode(file)),
});

registerApp({
  ...createSimulatedHardware(simulation, databaseDriver),
  motionSensor: createFakeMotionSensor(simulation.motion),
  purchaseStore:
    simulation.store.kind === 'scripted'
      ? createFakePurchaseStore(simulation.purchase)
      : createHttpPurchaseStore({
          storeUrl: simulation.store.url,
          openCheckoutPage: openCheckoutWindow,
          getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
        }),
  entitlementPublicKey: devKeyPair.publicKey,
  audioOutput: createExpoAudioOutput(),
  systemUi: createBrowserSystemUi(),
});
