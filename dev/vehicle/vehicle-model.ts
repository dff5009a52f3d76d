/** True values, before OBD quantisation. */
export interface VehicleSignals {
  rpm: number;
  speedKmh: number;
  throttlePct: number;
}

/** Returns the signals at `timeMs`, which never decreases, or null if the vehicle has no data. */
export type VehicleModel = (timeMs: number) => VehicleSignals | null;
