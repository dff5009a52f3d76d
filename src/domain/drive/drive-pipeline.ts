import { createGearEstimator } from '../gear/gear-estimator';
import { createNeutralDetector } from '../gear/neutral-detector';
import type { Downshift } from '../practice/downshift';
import { createDownshiftDetector } from '../practice/scoring/downshift-detector';
import { createEngagedGearTracker } from '../rev-match/engaged-gear';
import { getRevTarget } from '../rev-match/rev-target';
import type { LiveSample } from '../sampling/live-sample';
import type { DriveConfig, DriveDisplay } from './drive-display';

/** Applies when the vehicle has no `idleRpm`. */
const TYPICAL_IDLE_RPM = 850;
/** Covers the longest trend, 400 ms, at up to 50 samples per second. */
const HISTORY_LENGTH = 21;

interface DriveUpdate {
  display: DriveDisplay;
  /** Set on the one sample at which a downshift is scored. */
  downshift: Downshift | null;
}

interface DrivePipeline {
  addSample(sample: LiveSample): DriveUpdate;
}

/** Turns samples into what Drive displays. Create a new one after a lost connection. */
export function createDrivePipeline(config: DriveConfig): DrivePipeline {
  const idleRpm = config.idleRpm ?? TYPICAL_IDLE_RPM;
  const gearEstimator = createGearEstimator(config.gearRatios, idleRpm);
  const neutralDetector = createNeutralDetector(idleRpm);
  const engagedGearTracker = createEngagedGearTracker();
  const downshiftDetector = createDownshiftDetector(config);
  const history: LiveSample[] = [];

  return {
    addSample(sample) {
      history.push(sample);
      if (history.length > HISTORY_LENGTH) history.shift();

      const estimate = gearEstimator.addSample(sample, history);
      const { engagedGear, targetGear } = engagedGearTracker.addSample(sample, estimate);
      return {
        display: {
          gear: estimate.gear,
          isNeutral: neutralDetector.addSample(sample),
          ...getRevTarget(sample, history, targetGear, config),
        },
        downshift: downshiftDetector.addSample(sample, engagedGear, estimate.gear),
      };
    },
  };
}
