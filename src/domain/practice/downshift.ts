export const SHIFT_RESULTS = [
  'matched',
  'too-high',
  'too-low',
  'late',
  'no-blip',
  'unmeasured',
] as const;
export type ShiftResult = (typeof SHIFT_RESULTS)[number];

export interface TracePoint {
  /** Time relative to engagement; negative before it. */
  offsetMs: number;
  rpm: number;
  /** The engine speed that `toGear` needs at this instant. */
  targetRpm: number;
  throttlePct: number;
}

export interface Downshift {
  /** The moment of engagement, on the clock of `LiveSample.t`. */
  timeMs: number;
  fromGear: number;
  toGear: number;
  result: ShiftResult;
  /** Engine speed minus target when the clutch began to engage; null when `unmeasured`. */
  errorRpm: number | null;
  /** The `offsetMs` at which `errorRpm` was measured; null when `unmeasured`. */
  errorOffsetMs: number | null;
  /** The tolerance that the shift was scored against. */
  toleranceRpm: number;
  speedKmh: number;
  /** Time from leaving `fromGear` to engagement. */
  durationMs: number;
  /** Mean deceleration during the shift, from road speed; 0 when the car did not slow. */
  brakingG: number;
  trace: readonly TracePoint[];
}
