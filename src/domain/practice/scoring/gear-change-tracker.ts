import { isRatioWithin } from '../../gear/gear-window';
import type { LiveSample } from '../../sampling/live-sample';
import type { GearRatio } from '../../vehicle/vehicle';
import { findLastLockedSample, findLock, isOnRatio, measureGearRatio } from './gear-lock';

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
      if (!from || to.gear > from.gear) {
        lockedGear = to;
        return null;
      }

      // Revs held with the clutch down lock too, so the gear needs evidence of engagement. With
      // inexact ratios `engagedGear` waits for a speed change, but all gears share a tyre error.
      const fromRpmPerKmh = measureGearRatio(history, from);
      const expectedRpmPerKmh = to.rpmPerKmh * (fromRpmPerKmh / from.rpmPerKmh);
      if (engagedGear !== to.gear && !isOnRatio(lock, expectedRpmPerKmh)) return null;

      lockedGear = to;
      const start = findLastLockedSample(history, fromRpmPerKmh);
      if (!start) return null;
      const rpmPerKmh = lock.rpm / lock.speedKmh;
      return { fromGear: from.gear, toGear: to.gear, startMs: start.t, rpmPerKmh };
    },
  };
}
