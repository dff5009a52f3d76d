import type { BluetoothAvailability } from '../ble/ble-central';

export type ObdValueName = 'rpm' | 'speed' | 'throttle';

export type InitialisationStep = 'resetting' | 'searching' | 'probing' | 'measuring';

export type ConnectionFailure =
  | { kind: 'bluetooth-unavailable'; availability: Exclude<BluetoothAvailability, 'available'> }
  /** The device has no serial service. */
  | { kind: 'not-an-adapter' }
  /** The first connection failed. */
  | { kind: 'no-response' }
  | { kind: 'ignition-off' }
  | { kind: 'unsupported-pid'; pid: string; valueName: ObdValueName }
  /** An established connection was lost, and the reconnection deadline passed. */
  | { kind: 'not-responding' };

/** Measured while connecting, with the selected request form. */
export interface LinkMetrics {
  /** For display, such as "CAN" or "K-line"; null if the adapter does not report it. */
  protocolName: string | null;
  latencyMs: number;
  rpmReadingsPerSecond: number;
}

export type ConnectionStatus =
  | { phase: 'idle' }
  | { phase: 'connecting' }
  | { phase: 'initialising'; step: InitialisationStep }
  | { phase: 'ready'; link: LinkMetrics }
  | { phase: 'reconnecting' }
  | { phase: 'failed'; failure: ConnectionFailure };
