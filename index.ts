import { getRandomValues } from 'expo-crypto';

import { createBlePlxCentral } from './src/native/ble/ble-plx-central';
import { openCheckoutPage } from './src/native/checkout-page';
import { createDeviceMotionSensor } from './src/native/device-motion-sensor';
import { createExpoAudioOutput } from './src/native/expo-audio-output';
import { createNativeSystemUi } from './src/native/native-system-ui';
import { createSqliteDriver } from './src/native/sqlite-driver';
import { createHttpPurchaseStore } from './src/purchases/http-purchase-store';
import { registerApp } from './src/register-app';

registerApp({
  bleCentral: createBlePlxCentral(),
  motionSensor: createDeviceMotionSensor(),
  purchaseStore: createHttpPurchaseStore({
    storeUrl: process.env.EXPO_PUBLIC_STORE_URL || null,
    openCheckoutPage,
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  }),
  entitlementPublicKey: process.env.EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY || null,
  database: createSqliteDriver('obd-gear-indicator.db'),
  audioOutput: createExpoAudioOutput(),
  systemUi: createNativeSystemUi(),
});
