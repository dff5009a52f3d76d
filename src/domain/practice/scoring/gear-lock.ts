import { mean, median } from 'd3-array';

import { isRatioWithin } from '../../gear/gear-window';
import type { LiveSample } from '../../sampling/live-sample';
import type { GearRatio } from '../../vehicle/vehicle';

/** A free engine seldom keeps in step with road speed for this long. */
export const LOCK_DURATION_MS = 400;
/** A free engine drifts across a gear's ratio, whereas a driveline oscillates around it. */
const MAX_DRIFT_PCT = 0.5;
const MAX_OSCILLATION_PCT = 3.5;
/** Tyre slip moves the ratio of an engaged gear by this much. */
const TYRE_SLIP_PCT = 1;

/** Returns true if speed rounding and tyre slip explain the sample's distance from `rpmPerKmh`. */
export function isOnRatio(sample: LiveSample, rpmPerKmh: number): boolean {
  return isRatioWithin(sample, rpmPerKmh, TYRE_SLIP_PCT);
}

function averageSpeeds(samples: readonly LiveSample[]): Pick<LiveSample, 'rpm' | 'speedKmh'> {
  return {
    rpm: mean(samples, ({ rpm }) => rpm) ?? NaN,
    speedKmh: mean(samples, ({ speedKmh }) => speedKmh) ?? NaN,
  };
}

/**
 * A lock is a constant ratio for `durationMs`. If one ends at `end`, returns that sample with
 * the mean RPM and speed of the lock's second half; otherwise null.
 */
export function findLock(
  history: readonly LiveSample[],
  end: LiveSample,
  durationMs = LOCK_DURATION_MS,
): LiveSample | null {
  const startIndex = history.findLastIndex(({ t }) => t <= end.t - durationMs);
  if (startIndex < 0) return null;

  const run = history.slice(startIndex, history.lastIndexOf(end) + 1);
  const middleIndex = Math.floor(run.length / 2);
  const firstHalf = { ...end, ...averageSpeeds(run.slice(0, middleIndex)) };
  const secondHalf = { ...end, ...averageSpeeds(run.slice(middleIndex)) };
  const rpmPerKmh = secondHalf.rpm / secondHalf.speedKmh;
  const isLocked =
    isRatioWithin(firstHalf, rpmPerKmh, MAX_DRIFT_PCT) &&
    run.every((sample) => isRatioWithin(sample, rpmPerKmh, MAX_OSCILLATION_PCT));
  return isLocked ? secondHalf : null;
}

/** Returns the ratio that a gear had in `history`, which is free of any error in the stored one. */
export function measureGearRatio(history: readonly LiveSample[], stored: GearRatio): number {
  const samples = history.filter((sample) =>
    isRatioWithin(sample, stored.rpmPerKmh, stored.windowPct),
  );
  return median(samples, ({ rpm, speedKmh }) => rpm / speedKmh) ?? stored.rpmPerKmh;
}

export function findLastLockedSample(
  history: readonly LiveSample[],
  rpmPerKmh: number,
): LiveSample | undefined {
  return history.findLast((sample) => {
    if (!isOnRatio(sample, rpmPerKmh)) return false;
    const lock = findLock(history, sample);
    return lock !== null && isOnRatio(lock, rpmPerKmh);
  });
}
