import type { BluetoothAvailability } from './ble-central';

export type BleErrorCode =
  | Exclude<BluetoothAvailability, 'available'>
  | 'scan-failed'
  | 'connection-failed'
  | 'cancelled'
  | 'disconnected'
  | 'write-failed'
  | 'no-serial-service';

export class BleError extends Error {
  override readonly name = 'BleError';

  constructor(
    readonly code: BleErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** React Native's `AbortSignal` lacks the method of this name. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new BleError('cancelled', 'Connection attempt cancelled');
}
