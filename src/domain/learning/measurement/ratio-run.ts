import type { LiveSample } from '../../sampling/live-sample';
import { MAX_SAMPLE_GAP_MS } from '../steady-window';

/** Below this, whole km/h are too coarse for a ratio and the clutch is usually slipping. */
const MIN_SPEED_KMH = 7;
/** Tyre slip and the lag of the speed signal move the ratio of an engaged gear by this much. */
const RATIO_TOLERANCE = 0.025;
/** Covers rounding, also on vehicles that measure in whole mph. */
const SPEED_TOLERANCE_KMH = 1;

const MIN_RISING_DURATION_MS = 1000;
/** A free engine's falling revs can follow a braking car by coincidence, until they reach idle. */
const MIN_FALLING_DURATION_MS = 3000;
export const MIN_RUN_SAMPLE_COUNT = 4;
const MIN_SPEED_CHANGE_KMH = 3;
const MIN_EXPLAINED_VARIANCE = 0.85;
/** A car does not coast at one speed for this long with its engine above a fast idle. */
const CRUISE_DURATION_MS = 10_000;
const MIN_CRUISE_SPEED_KMH = 20;
const MIN_CRUISE_RPM = 1500;

/** Running sums over consecutive samples that share one ratio. */
export interface RatioRun {
  startMs: number;
  endMs: number;
  startRpm: number;
  endRpm: number;
  sampleCount: number;
  minSpeedKmh: number;
  maxSpeedKmh: number;
  rpmSum: number;
  speedSum: number;
  rpmSquareSum: number;
  speedSquareSum: number;
  productSum: number;
}

/** Returns null if the car is too slow for a ratio. */
export function startRun(sample: LiveSample): RatioRun | null {
  const { t, rpm, speedKmh } = sample;
  if (speedKmh < MIN_SPEED_KMH || rpm === 0) return null;
  return {
    startMs: t,
    endMs: t,
    startRpm: rpm,
    endRpm: rpm,
    sampleCount: 1,
    minSpeedKmh: speedKmh,
    maxSpeedKmh: speedKmh,
    rpmSum: rpm,
    speedSum: speedKmh,
    rpmSquareSum: rpm * rpm,
    speedSquareSum: speedKmh * speedKmh,
    productSum: rpm * speedKmh,
  };
}

export function canExtendRun(run: RatioRun, { t, rpm, speedKmh }: LiveSample): boolean {
  const speedErrorKmh = Math.abs(rpm / getRunRatio(run) - speedKmh);
  return (
    t - run.endMs <= MAX_SAMPLE_GAP_MS &&
    speedKmh >= MIN_SPEED_KMH &&
    speedErrorKmh <= RATIO_TOLERANCE * speedKmh + SPEED_TOLERANCE_KMH
  );
}

export function extendRun(run: RatioRun, { t, rpm, speedKmh }: LiveSample): void {
  run.endMs = t;
  run.endRpm = rpm;
  run.sampleCount += 1;
  run.minSpeedKmh = Math.min(run.minSpeedKmh, speedKmh);
  run.maxSpeedKmh = Math.max(run.maxSpeedKmh, speedKmh);
  run.rpmSum += rpm;
  run.speedSum += speedKmh;
  run.rpmSquareSum += rpm * rpm;
  run.speedSquareSum += speedKmh * speedKmh;
  run.productSum += rpm * speedKmh;
}

export function getRunRatio(run: RatioRun): number {
  return run.rpmSum / run.speedSum;
}

export function getRunDurationMs(run: RatioRun): number {
  return run.endMs - run.startMs;
}

/** Returns the change of speed per second as a fraction of the mean, from the finer RPM signal. */
export function getRunAcceleration(run: RatioRun): number {
  return (run.endRpm - run.startRpm) / getMeanRpm(run) / (getRunDurationMs(run) / 1000);
}

/**
 * A constant ratio alone proves nothing, since coasting at idle has one too. The clutch was up if
 * RPM changed in proportion to speed, or if the car cruised.
 */
export function isRunEngaged(run: RatioRun): boolean {
  const durationMs = getRunDurationMs(run);
  const meanRpm = getMeanRpm(run);
  const minDurationMs = meanRpm > run.startRpm ? MIN_RISING_DURATION_MS : MIN_FALLING_DURATION_MS;
  if (durationMs < minDurationMs || run.sampleCount < MIN_RUN_SAMPLE_COUNT) return false;
  const isProportional =
    run.maxSpeedKmh - run.minSpeedKmh >= MIN_SPEED_CHANGE_KMH &&
    getExplainedVariance(run) >= MIN_EXPLAINED_VARIANCE;
  const isCruise =
    durationMs >= CRUISE_DURATION_MS &&
    run.minSpeedKmh >= MIN_CRUISE_SPEED_KMH &&
    meanRpm >= MIN_CRUISE_RPM;
  return isProportional || isCruise;
}

function getMeanRpm(run: RatioRun): number {
  return run.rpmSum / run.sampleCount;
}

/** Returns R² of the model `rpm = ratio × speed`; it is at most 0 if RPM ignores speed. */
function getExplainedVariance(run: RatioRun): number {
  const ratio = getRunRatio(run);
  const residualSquareSum =
    run.rpmSquareSum - 2 * ratio * run.productSum + ratio * ratio * run.speedSquareSum;
  const totalSquareSum = run.rpmSquareSum - (run.rpmSum * run.rpmSum) / run.sampleCount;
  return totalSquareSum > 0 ? 1 - residualSquareSum / totalSquareSum : 0;
}
