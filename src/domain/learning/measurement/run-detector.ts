import type { LiveSample } from '../../sampling/live-sample';
import {
  canExtendRun,
  extendRun,
  getRunDurationMs,
  isRunEngaged,
  MIN_RUN_SAMPLE_COUNT,
  startRun,
  type RatioRun,
} from './ratio-run';

/** A longer run is reported in parts, so that a gear is found while the car is still in it. */
const MAX_RUN_DURATION_MS = 4000;
/** Pulling away from walking pace takes the same gear as from rest. */
const MAX_STANDSTILL_SPEED_KMH = 5;
/** An upshift from 1st happens above this speed and divides RPM by more than this factor. */
const MIN_UPSHIFT_SPEED_KMH = 10;
const MAX_PULL_AWAY_RPM_DROP = 1.3;

export interface EngagedRun extends RatioRun {
  /** The car went from a standstill to this run without an upshift. */
  isPullAway: boolean;
}

interface RunDetector {
  /** Returns the run that ended before `sample`, if the clutch was up during it. */
  addSample(sample: LiveSample): EngagedRun | null;
}

export function createRunDetector(): RunDetector {
  let run: RatioRun | null = null;
  let isPullAway = false;
  let wasOutlier = false;
  /** Infinite except between a standstill and the first engaged run after it. */
  let peakRpmSinceStandstill = Infinity;

  function trackPeakRpm({ rpm, speedKmh }: LiveSample): void {
    if (speedKmh <= MAX_STANDSTILL_SPEED_KMH) peakRpmSinceStandstill = 0;
    if (speedKmh >= MIN_UPSHIFT_SPEED_KMH) {
      peakRpmSinceStandstill = Math.max(peakRpmSinceStandstill, rpm);
    }
  }

  /** Returns false if `sample` ends the run. An established run skips a single outlier. */
  function continueRun(currentRun: RatioRun, sample: LiveSample): boolean {
    const isFitting = canExtendRun(currentRun, sample);
    if (isFitting) extendRun(currentRun, sample);
    wasOutlier = !isFitting && !wasOutlier && currentRun.sampleCount >= MIN_RUN_SAMPLE_COUNT;
    return isFitting || wasOutlier;
  }

  return {
    addSample(sample) {
      trackPeakRpm(sample);
      if (run && !isRunComplete(run) && continueRun(run, sample)) return null;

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
