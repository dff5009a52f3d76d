import { isRatioWithin } from '../../gear/gear-window';
import type { LiveSample } from '../../sampling/live-sample';
import type { GearRatio } from '../../vehicle/vehicle';
import { findLastLockedSample, findLock, isOnRatio, measureGearRatio } from './gear-lock';

/** Under hard braking, a free engine can fall in step with the target for nearly this long. */
const LONG_LOCK_MS = 700;

/** What the gear estimator says about one sample. */
interface EstimatedGears {
  engagedGear: number | null;
  displayedGear: number | null;
}

export interface GearChange {
  fromGear: number;
  toGear: number;
  /** Time of the last sample in `fromGear`. */
  startMs: number;
  /** The ratio of `toGear` as measured after engagement, so that a stored error adds no bias. */
  rpmPerKmh: number;
}

interface GearChangeTracker {
  /** Returns a change to a lower gear once that gear has locked. `history` ends with `sample`. */
  addSample(
    sample: LiveSample,
    history: readonly LiveSample[],
    gears: EstimatedGears,
  ): GearChange | null;
}

function isCloseOrLongLock(
  history: readonly LiveSample[],
  end: LiveSample,
  lock: LiveSample,
  stored: GearRatio,
): boolean {
  return isOnRatio(lock, stored.rpmPerKmh) || findLock(history, end, LONG_LOCK_MS) !== null;
}

export function createGearChangeTracker(gearRatios: readonly GearRatio[]): GearChangeTracker {
  let lockedGear: GearRatio | null = null;

  return {
    addSample(sample, history, { engagedGear, displayedGear }) {
      if (engagedGear === null) lockedGear = null;
      const from = lockedGear;
      const toGear = displayedGear ?? engagedGear;
      if (toGear === from?.gear) return null;

      const to = gearRatios.find(({ gear }) => gear === toGear);
      if (!to || !isRatioWithin(sample, to.rpmPerKmh, to.windowPct)) return null;
      const lock = findLock(history, sample);
      if (!lock) return null;
      if (!from) {
        lockedGear = to;
        return null;
      }

      // Revs held with the clutch down lock too, but not on the gear's true ratio. All gears share
      // a tyre error, so the old gear predicts that ratio even if the stored ones are inexact.
      const fromRpmPerKmh = measureGearRatio(history, from);
      const isEngaged =
        isOnRatio(lock, to.rpmPerKmh * (fromRpmPerKmh / from.rpmPerKmh)) ||
        (engagedGear === to.gear && isCloseOrLongLock(history, sample, lock, to));
      if (!isEngaged) return null;

      lockedGear = to;
      if (to.gear > from.gear) return null;
      const start = findLastLockedSample(history, fromRpmPerKmh);
      if (!start) return null;
      const rpmPerKmh = lock.rpm / lock.speedKmh;
      return { fromGear: from.gear, toGear: to.gear, startMs: start.t, rpmPerKmh };
    },
  };
}
