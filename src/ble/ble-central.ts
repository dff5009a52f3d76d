export type BluetoothAvailability =
  | 'available'
  | 'powered-off'
  | 'permission-denied'
  /** Android 11 and earlier scan only while location services are on. */
  | 'location-off'
  | 'unsupported';

export interface BleAdvertisement {
  deviceId: string;
  name: string | null;
  rssiDbm: number | null;
  serviceUuids: readonly string[];
}

/** UUIDs are in lower-case 128-bit form. */
export interface BleCharacteristic {
  serviceUuid: string;
  uuid: string;
  canWriteWithResponse: boolean;
  canWriteWithoutResponse: boolean;
  /** True for notify or indicate. */
  canNotify: boolean;
}

export type WriteMode = 'with-response' | 'without-response';

/**
 * A single-use link to one peripheral; `write` rejects once it is closed.
 * Data is a Latin-1 string with one character for each byte.
 */
export interface BleConnection {
  characteristics: readonly BleCharacteristic[];
  /** The subscription lasts until the connection closes. */
  subscribe(characteristic: BleCharacteristic, onData: (data: string) => void): void;
  write(characteristic: BleCharacteristic, data: string, mode: WriteMode): Promise<void>;
  /** Idempotent, and never rejects. */
  disconnect(): Promise<void>;
}

export interface ConnectOptions {
  /** Aborting cancels the attempt, which then rejects. */
  signal: AbortSignal;
  /** Called at most once, when an established link is lost; never as a result of `disconnect`. */
  onDisconnect: () => void;
}

/** The phone's Bluetooth LE radio. Every failure is a `BleError`. */
export interface BleCentral {
  /** May show the system's permission prompt. */
  requestAvailability(): Promise<BluetoothAvailability>;
  /** Never prompts again; for rechecking after `requestAvailability`. */
  checkAvailability(): Promise<BluetoothAvailability>;
  /** Scans without a service filter until the returned function is called or `onError` fires. */
  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): () => void;
  /** Resolves after service discovery, and rejects on timeout. */
  connect(deviceId: string, options: ConnectOptions): Promise<BleConnection>;
}
