import type { GearCandidate } from '../gear/gear-candidate';
import { isRatioWithin } from '../gear/gear-window';
import type { LiveSample } from '../sampling/live-sample';

/** Closer than a driver holds a free engine: 150 rpm above a target of 4752 rpm is 3.2 %. */
const CLOSE_FIT_PCT = 1.5;
/** A blip passes the target, or falls in step with a braking car, for less than this. */
const MIN_EVIDENCE_MS = 300;
const MIN_SPEED_CHANGE_KMH = 3;
/** The difference of two rounded speeds can be wrong by this much. */
const ROUNDING_SLIP_KMH = 1;
/** Tyres slip and speed signals lag. Revs held with the clutch down slip by the whole change. */
const MAX_SLIP_SHARE = 1 / 3;

interface EngagementDetector {
  /** Returns the time since which the clutch has evidently been up in this gear, or null. */
  addCandidate(candidate: GearCandidate): number | null;
}

/** Returns true if speed has changed since `reference`, and RPM in proportion. */
function hasRpmFollowedSpeed(reference: LiveSample, sample: LiveSample): boolean {
  const speedChangeKmh = Math.abs(sample.speedKmh - reference.speedKmh);
  const slipKmh = Math.abs(sample.speedKmh - (reference.speedKmh * sample.rpm) / reference.rpm);
  return speedChangeKmh > 0 && slipKmh <= ROUNDING_SLIP_KMH + MAX_SLIP_SHARE * speedChangeKmh;
}

/**
 * Tells an engaged gear from matched revs with the clutch down, by a close fit that lasts or by a
 * constant ratio across a speed change. The latter does not depend on an exact stored ratio.
 */
export function createEngagementDetector(): EngagementDetector {
  let closeFitStart: LiveSample | null = null;
  let constantRatioStart: LiveSample | null = null;

  return {
    addCandidate({ ratio, lastSample: sample, sampleCount }) {
      if (sampleCount === 1) {
        closeFitStart = null;
        constantRatioStart = null;
      }

      const isCloseFit = isRatioWithin(sample, ratio.rpmPerKmh, CLOSE_FIT_PCT);
      closeFitStart = isCloseFit ? (closeFitStart ?? sample) : null;
      if (!constantRatioStart || !hasRpmFollowedSpeed(constantRatioStart, sample)) {
        constantRatioStart = sample;
      }

      if (closeFitStart && sample.t - closeFitStart.t >= MIN_EVIDENCE_MS) return closeFitStart.t;
      const hasConstantRatio =
        sample.t - constantRatioStart.t >= MIN_EVIDENCE_MS &&
        Math.abs(sample.speedKmh - constantRatioStart.speedKmh) >= MIN_SPEED_CHANGE_KMH;
      return hasConstantRatio ? constantRatioStart.t : null;
    },
  };
}
