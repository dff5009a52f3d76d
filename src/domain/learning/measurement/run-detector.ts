import type { LiveSample } from '../../sampling/live-sample';
import {
  canExtendRun,
  extendRun,
  getRunDurationMs,
  isRunEngaged,
  startRun,
  type RatioRun,
} from './ratio-run';

/** A longer run is reported in parts, so that a gear is found while the car is still in it. */
const MAX_RUN_DURATION_MS = 4000;
const MAX_STANDSTILL_SPEED_KMH = 2;
/** An upshift from 1st divides RPM by more than this. */
const MAX_PULL_AWAY_RPM_DROP = 1.3;

export interface EngagedRun extends RatioRun {
  /** The car went from a standstill to this run without an upshift. */
  isPullAway: boolean;
}

export interface RunDetector {
  /** Returns the run that ended before `sample`, if the clutch was up during it. */
  addSample(sample: LiveSample): EngagedRun | null;
}

export function createRunDetector(): RunDetector {
  let run: RatioRun | null = null;
  let isPullAway = false;
  /** Infinite except between a standstill and the first engaged run after it. */
  let peakRpmSinceStandstill = Infinity;

  return {
    addSample(sample) {
      const isStandstill = sample.speedKmh <= MAX_STANDSTILL_SPEED_KMH;
      peakRpmSinceStandstill = isStandstill ? 0 : Math.max(peakRpmSinceStandstill, sample.rpm);
      if (run && canExtendRun(run, sample) && !isRunComplete(run)) {
        extendRun(run, sample);
        return null;
      }
      const engagedRun = run && isRunEngaged(run) ? { ...run, isPullAway } : null;
      if (engagedRun) peakRpmSinceStandstill = Infinity;
      run = startRun(sample);
      isPullAway = peakRpmSinceStandstill <= sample.rpm * MAX_PULL_AWAY_RPM_DROP;
      return engagedRun;
    },
  };
}

function isRunComplete(run: RatioRun): boolean {
  return getRunDurationMs(run) >= MAX_RUN_DURATION_MS && isRunEngaged(run);
}
