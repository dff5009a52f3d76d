import type { LiveSample } from '../sampling/live-sample';
import { VEHICLE_LIMITS } from '../vehicle/vehicle-limits';
import {
  getWindowDurationMs,
  getWindowMean,
  isContiguous,
  type SteadyWindow,
} from './steady-window';

export const IDLE_DURATION_MS = 3000;
const IDLE_TOLERANCE_RPM = 60;

/** Returns the samples of a stopped car with a running engine at stable RPM, ending at `sample`. */
export function advanceIdleWindow(window: SteadyWindow, sample: LiveSample): SteadyWindow {
  const { min, max } = VEHICLE_LIMITS.idleRpm;
  if (sample.reportedSpeedKmh > 0 || sample.rpm < min || sample.rpm > max) return [];
  const canExtend =
    isContiguous(window, sample) &&
    getWindowDurationMs(window) < IDLE_DURATION_MS &&
    Math.abs(sample.rpm - getWindowMean(window, 'rpm')) <= IDLE_TOLERANCE_RPM;
  return canExtend ? [...window, sample] : [sample];
}

/** Keeps the lowest measurement, because idle falls as the engine warms up. */
export function updateIdleRpm(idleRpm: number | null, window: SteadyWindow): number | null {
  if (getWindowDurationMs(window) < IDLE_DURATION_MS) return idleRpm;
  return Math.min(idleRpm ?? Infinity, Math.round(getWindowMean(window, 'rpm')));
}
