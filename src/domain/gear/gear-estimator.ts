import { getMaxSampleIntervalMs, type LiveSample } from '../sampling/live-sample';
import type { GearRatio } from '../vehicle/vehicle';
import { type GearCandidate, updateCandidate } from './gear-candidate';
import { hasGearEvidence } from './gear-evidence';
import { MIN_ESTIMATION_SPEED_KMH } from './gear-window';
import { createRpmRangeDetector } from './rpm-range';

/** Wheel slip and driveline oscillation take the ratio out of its window for up to this long. */
const MAX_EXCURSION_MS = 200;
/** A gear that leaves its window sooner than this after it appeared was probably never engaged. */
const CONFIRMATION_MS = 300;

export interface GearEstimate {
  /** The gear to display. */
  gear: number | null;
  /** The window that holds the ratio now, which need not be that of `gear`. */
  candidate: GearCandidate | null;
  /** True when no gear is displayed and the engine is at or near idle. */
  isCoasting: boolean;
}

interface GearEstimator {
  /** `history` holds the recent samples, up to and including `sample`. */
  addSample(sample: LiveSample, history: readonly LiveSample[]): GearEstimate;
}

interface DisplayedGear {
  gear: number;
  sinceMs: number;
  lastInWindowMs: number;
}

/** Returns true if the gear stays on display although `sample` is outside its window. */
function isBriefExcursion(displayed: DisplayedGear, sample: LiveSample): boolean {
  // On a slow link, one stray sample must not blank the display.
  const limitMs = Math.max(MAX_EXCURSION_MS, getMaxSampleIntervalMs(sample));
  return (
    sample.speedKmh >= MIN_ESTIMATION_SPEED_KMH &&
    sample.t - displayed.sinceMs >= CONFIRMATION_MS &&
    sample.t - displayed.lastInWindowMs < limitMs
  );
}

export function createGearEstimator(
  gearRatios: readonly GearRatio[],
  idleRpm: number,
): GearEstimator {
  const rpmRangeDetector = createRpmRangeDetector(idleRpm);
  let candidate: GearCandidate | null = null;
  let displayed: DisplayedGear | null = null;

  return {
    addSample(sample, history) {
      candidate = updateCandidate(candidate, sample, gearRatios);
      const rpmRange = rpmRangeDetector.addSample(sample, candidate !== null);

      if (displayed && displayed.gear === candidate?.ratio.gear) {
        displayed.lastInWindowMs = sample.t;
      } else if (candidate && hasGearEvidence(candidate, history, rpmRange)) {
        displayed = { gear: candidate.ratio.gear, sinceMs: sample.t, lastInWindowMs: sample.t };
      } else if (displayed && !isBriefExcursion(displayed, sample)) {
        displayed = null;
      }

      const gear = displayed?.gear ?? null;
      return { gear, candidate, isCoasting: gear === null && rpmRange !== 'driving' };
    },
  };
}
