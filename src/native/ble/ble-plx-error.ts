import { BleError as PlxError, BleErrorCode as PlxErrorCode } from 'react-native-ble-plx';

import { BleError, type BleErrorCode } from '../../ble/ble-error';

const ERROR_CODES: Partial<Record<PlxErrorCode, BleErrorCode>> = {
  [PlxErrorCode.BluetoothUnsupported]: 'unsupported',
  [PlxErrorCode.BluetoothUnauthorized]: 'permission-denied',
  [PlxErrorCode.BluetoothPoweredOff]: 'powered-off',
  [PlxErrorCode.LocationServicesDisabled]: 'location-off',
  // Android also reports GATT error 133, a failed attempt that is worth repeating, this way.
  [PlxErrorCode.DeviceDisconnected]: 'disconnected',
  [PlxErrorCode.DeviceNotConnected]: 'disconnected',
};

/** `defaultCode` names the operation that failed, for errors with no more specific cause. */
export function translatePlxError(cause: unknown, defaultCode: BleErrorCode): BleError {
  if (!(cause instanceof PlxError)) return new BleError(defaultCode, String(cause), { cause });
  const message = `${cause.message}: errorCode=${cause.errorCode}, reason=${cause.reason}`;
  return new BleError(ERROR_CODES[cause.errorCode] ?? defaultCode, message, { cause });
}
