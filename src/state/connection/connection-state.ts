import type { LiveSample } from '../../domain/sampling/live-sample';
import type { ConnectionStatus } from '../../elm327/connection-status';

const SPEED_LOCK_THRESHOLD_KMH = 5;

export interface AdapterIdentity {
  id: string;
  name: string | null;
}

export interface ConnectionState {
  status: ConnectionStatus;
  /** The adapter in use; null before the first connection and after `disconnect`. */
  adapter: AdapterIdentity | null;
  /** Kept while reconnecting, so that the last speed applies; cleared at `failed`. */
  lastSample: LiveSample | null;
}

// Screens may not import `elm327`, so they take these types from here.
export type { ConnectionFailure, LinkMetrics } from '../../elm327/connection-status';

/** Settings cannot be opened while this is true. */
export function isSpeedLocked({ lastSample }: ConnectionState): boolean {
  return lastSample !== null && lastSample.reportedSpeedKmh > SPEED_LOCK_THRESHOLD_KMH;
}

export function isCarMoving({ lastSample }: ConnectionState): boolean {
  return lastSample !== null && lastSample.reportedSpeedKmh > 0;
}
