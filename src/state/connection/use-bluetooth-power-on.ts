import { useEffect, useEffectEvent } from 'react';

import { useAppState } from '../app-state-context';
import { useIsScreenActive } from '../use-active-effect';

const CHECK_INTERVAL_MS = 1000;

/**
 * While `isPoweredOff`, calls `onPowerOn` once Bluetooth is available. Control Centre and Quick
 * Settings switch it on without sending the app to the background, so no other event tells.
 */
export function useBluetoothPowerOn(isPoweredOff: boolean, onPowerOn: () => void): void {
  const { connection } = useAppState();
  const isWaiting = useIsScreenActive() && isPoweredOff;
  const checkPower = useEffectEvent(async () => {
    if (await connection.isBluetoothAvailable()) onPowerOn();
  });

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => void checkPower(), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);
}
