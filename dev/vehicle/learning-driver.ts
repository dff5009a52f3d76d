import { cumsum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { VehicleModel, VehicleSignals } from './vehicle-model';

const HOLD_RPM = 2400;
const MIN_HOLD_SPEED_KMH = 16;
const PULL_AWAY_SPEED_KMH = 7;
/** Each is longer than the app's countdown, which starts a moment late. */
const STANDSTILL_MS = 10_000;
const HOLD_MS = 12_000;

interface LearningDriverOptions {
  /** At least one ratio, in gear order. */
  rpmPerKmh: readonly number[];
  idleRpm: number;
}

/** The signals change linearly to `signals` over `durationMs`. */
type Transition = [durationMs: number, signals: VehicleSignals];

/**
 * Returns a car that idles, holds a steady speed in each gear in turn and stops. Its clock starts
 * at 0, and the drive repeats.
 */
export function createLearningDriver({ rpmPerKmh, idleRpm }: LearningDriverOptions): VehicleModel {
  const standstill = { rpm: idleRpm, speedKmh: 0, throttlePct: 0 };
  const transitions: Transition[] = [
    [0, standstill],
    [STANDSTILL_MS, standstill],
  ];
  let speedKmh = PULL_AWAY_SPEED_KMH;
  for (const ratio of rpmPerKmh) {
    transitions.push([800, { rpm: speedKmh * ratio, speedKmh, throttlePct: 0 }]);
    speedKmh = Math.max(MIN_HOLD_SPEED_KMH, Math.round(HOLD_RPM / ratio));
    const hold = { rpm: speedKmh * ratio, speedKmh, throttlePct: 20 };
    transitions.push([3000, hold], [HOLD_MS, hold]);
  }
  transitions.push([800, { ...standstill, speedKmh }], [8000, standstill]);

  const timesMs = cumsum(transitions, ([durationMs]) => durationMs);
  const loopDurationMs = Math.max(...timesMs);
  const interpolateSignals = scaleLinear(
    timesMs,
    transitions.map(([, signals]) => signals),
  );
  // The interpolator reuses one result object, so each result is copied.
  return (timeMs) => ({ ...interpolateSignals(timeMs % loopDurationMs) });
}
