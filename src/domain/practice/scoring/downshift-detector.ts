import type { DriveConfig } from '../../drive/drive-display';
import type { LiveSample } from '../../sampling/live-sample';
import type { Downshift } from '../downshift';
import { createGearChangeTracker } from './gear-change-tracker';
import { scoreDownshift } from './score-downshift';
import { isThrottleOpen } from './throttle-evidence';

/** Holds a shift of 5 s with the lock at each end. A longer one is a coast, and is not scored. */
const HISTORY_MS = 6000;
/** Closer samples are skipped, since timing jitter would dominate the rate between them. */
const MIN_SAMPLE_INTERVAL_MS = 45;
/** Selecting 1st while rolling up to a junction is not a practice shift. */
const LOWEST_PRACTICE_GEAR = 2;

interface DownshiftDetector {
  /** Returns each downshift once, about half a second after its engagement. */
  addSample(
    sample: LiveSample,
    engagedGear: number | null,
    displayedGear: number | null,
  ): Downshift | null;
}

export function createDownshiftDetector({
  gearRatios,
  toleranceRpm,
}: DriveConfig): DownshiftDetector {
  const gearChangeTracker = createGearChangeTracker(gearRatios);
  const history: LiveSample[] = [];
  let minThrottlePct = Infinity;
  let maxThrottlePct = -Infinity;

  return {
    addSample(sample, engagedGear, displayedGear) {
      const previous = history.at(-1);
      if (previous && sample.t - previous.t < MIN_SAMPLE_INTERVAL_MS) return null;
      history.push(sample);
      while (history[0] && history[0].t < sample.t - HISTORY_MS) history.shift();
      minThrottlePct = Math.min(minThrottlePct, sample.throttlePct);
      maxThrottlePct = Math.max(maxThrottlePct, sample.throttlePct);

      const change = gearChangeTracker.addSample(sample, history, { engagedGear, displayedGear });
      if (!change || change.toGear < LOWEST_PRACTICE_GEAR) return null;

      const hasThrottleChanged = isThrottleOpen(maxThrottlePct, minThrottlePct);
      const closedThrottlePct = hasThrottleChanged ? minThrottlePct : null;
      return scoreDownshift(change, { history, closedThrottlePct, toleranceRpm });
    },
  };
}
