import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { State, type BleManager } from 'react-native-ble-plx';

import type { BluetoothAvailability } from '../../ble/ble-central';

const ANDROID_12_API_LEVEL = 31;

/** `Unknown` and `Resetting` are passing states. */
const AVAILABILITY_BY_STATE: Partial<Record<State, BluetoothAvailability>> = {
  [State.PoweredOn]: 'available',
  [State.PoweredOff]: 'powered-off',
  [State.Unauthorized]: 'permission-denied',
  [State.Unsupported]: 'unsupported',
};

/** iOS has none: it prompts when `BleManager` is constructed, and reports a refusal as a state. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasRuntimePermissions(): Promise<boolean> {
  const checks = listRuntimePermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

export async function requestRuntimePermissions(): Promise<void> {
  if (await hasRuntimePermissions()) return;
  await PermissionsAndroid.requestMultiple(listRuntimePermissions());
}

/** A radio that is still in a passing state after `timeoutMs` counts as off. */
export function waitForRadioState(
  manager: BleManager,
  timeoutMs: number,
): Promise<BluetoothAvailability> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting('powered-off'), timeoutMs);
    const emitCurrentState = true;
    const subscription = manager.onStateChange((state) => {
      const availability = AVAILABILITY_BY_STATE[state];
      if (availability) finishWaiting(availability);
    }, emitCurrentState);

    function finishWaiting(availability: BluetoothAvailability): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(availability);
    }
  });
}
