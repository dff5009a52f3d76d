import { deviation, mean } from 'd3-array';

import type { LiveSample } from '../../sampling/live-sample';
import { getWindowMean, isContiguous, type SteadyWindow } from '../steady-window';

export const HOLD_DURATION_MS = 10_000;
export const MIN_HOLD_SPEED_KMH = 10;
export const SPEED_TOLERANCE_KMH = 3;
const RPM_TOLERANCE = 0.03;
const MAX_COEFFICIENT_OF_VARIATION = 0.03;
/** Many engines idle faster while the car rolls than they do at a standstill. */
const COASTING_MARGIN_RPM = 250;

/** Returns the reason why `sample` restarts the countdown, if it does. */
export function findRestartCause(
  window: SteadyWindow,
  sample: LiveSample,
): 'gap' | 'speed-varied' | 'rpm-varied' | null {
  if (!isContiguous(window, sample)) return 'gap';
  const meanSpeedKmh = getWindowMean(window, 'speedKmh');
  if (Math.abs(sample.speedKmh - meanSpeedKmh) > SPEED_TOLERANCE_KMH) return 'speed-varied';
  const meanRpm = getWindowMean(window, 'rpm');
  if (Math.abs(sample.rpm - meanRpm) <= RPM_TOLERANCE * meanRpm) return null;
  // `speedKmh` is filtered against spikes, so it can follow a real change later than RPM does.
  const hasSpeedChanged = Math.abs(sample.reportedSpeedKmh - meanSpeedKmh) > SPEED_TOLERANCE_KMH;
  return hasSpeedChanged ? 'speed-varied' : 'rpm-varied';
}

/** Returns the reason why steady driving does not count as a hold, if it does not. */
export function findHoldObstacle(
  window: SteadyWindow,
  idleRpm: number | null,
): 'too-slow' | 'coasting' | null {
  if (getWindowMean(window, 'speedKmh') < MIN_HOLD_SPEED_KMH) return 'too-slow';
  return getWindowMean(window, 'rpm') < (idleRpm ?? 0) + COASTING_MARGIN_RPM ? 'coasting' : null;
}

/** Returns the mean of rpm / speed, or null if the samples scatter too much. */
export function measureHoldRatio(window: SteadyWindow): number | null {
  const ratios = window.map(({ rpm, speedKmh }) => rpm / speedKmh);
  const meanRatio = mean(ratios) ?? NaN;
  const coefficientOfVariation = (deviation(ratios) ?? NaN) / meanRatio;
  return coefficientOfVariation <= MAX_COEFFICIENT_OF_VARIATION ? meanRatio : null;
}
