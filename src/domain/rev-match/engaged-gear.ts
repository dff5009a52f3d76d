import type { GearEstimate } from '../gear/gear-estimator';
import { MIN_ESTIMATION_SPEED_KMH } from '../gear/gear-window';
import type { LiveSample } from '../sampling/live-sample';
import { createEngagementDetector } from './engagement-detector';

/** No shift takes this long, so afterwards the lever may be anywhere. */
const MAX_COAST_MS = 5000;
/** Before a blip, RPM can dip into a higher gear's window, but for less than this. */
const MIN_UPSHIFT_MS = 500;
/**
 * The target stays for at least 500 ms after engagement. The evidence can begin before that,
 * while matched revs wait for the clutch, and this time counts from its beginning.
 */
const TARGET_HOLD_MS = 800;

interface Engagement {
  /** The last gear in which the clutch was evidently up. */
  engagedGear: number | null;
  /** The gear below `engagedGear`, except just after a downshift, when it has not moved yet. */
  targetGear: number | null;
}

interface EngagedGearTracker {
  addSample(sample: LiveSample, estimate: GearEstimate): Engagement;
}

export function createEngagedGearTracker(): EngagedGearTracker {
  const engagementDetector = createEngagementDetector();
  let engagedGear: number | null = null;
  let hold: { fromGear: number; untilMs: number } | null = null;
  let coastStartMs = -Infinity;

  function followDisplayedGear({ gear, candidate }: GearEstimate): void {
    if (!candidate) return;
    const engagedSinceMs = engagementDetector.addCandidate(candidate);
    if (gear !== candidate.ratio.gear) return;

    if (engagedGear === null || (gear > engagedGear && candidate.durationMs >= MIN_UPSHIFT_MS)) {
      engagedGear = gear;
    } else if (gear < engagedGear && engagedSinceMs !== null) {
      hold = { fromGear: engagedGear, untilMs: engagedSinceMs + TARGET_HOLD_MS };
      engagedGear = gear;
    }
  }

  return {
    addSample({ t, speedKmh }, estimate) {
      if (speedKmh < MIN_ESTIMATION_SPEED_KMH || t - coastStartMs > MAX_COAST_MS) {
        engagedGear = null;
        hold = null;
      }
      if (!estimate.isCoasting) coastStartMs = t;
      followDisplayedGear(estimate);

      const fromGear = hold && t < hold.untilMs ? hold.fromGear : engagedGear;
      return { engagedGear, targetGear: fromGear !== null && fromGear > 1 ? fromGear - 1 : null };
    },
  };
}
