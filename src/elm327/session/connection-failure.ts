import { BleError } from '../../ble/ble-error';
import type { ConnectionFailure } from '../connection-status';
import { Elm327Error } from '../elm327-error';

/** Returns the cause that the driver can act on, or null if the adapter just did not answer. */
export function findConnectionFailure(error: unknown): ConnectionFailure | null {
  if (error instanceof Elm327Error) {
    const { reason } = error;
    if (reason.code === 'ignition-off') return { kind: 'ignition-off' };
    if (reason.code !== 'unsupported-pid') return null;
    return { kind: 'unsupported-pid', pid: reason.pid.code, valueName: reason.pid.valueName };
  }
  if (!(error instanceof BleError)) return null;
  switch (error.code) {
    case 'powered-off':
    case 'permission-denied':
    case 'location-off':
    case 'unsupported':
      return { kind: 'bluetooth-unavailable', availability: error.code };
    case 'no-serial-service':
      return { kind: 'not-an-adapter' };
    default:
      return null;
  }
}
