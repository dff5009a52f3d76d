import type { Downshift } from '../practice/downshift';
import type { LiveSample } from '../sampling/live-sample';
import type { DriveConfig, DriveDisplay } from './drive-display';

const MIN_ESTIMATION_SPEED_KMH = 5;
const MIN_TARGET_SPEED_KMH = 10;

export interface DriveUpdate {
  display: DriveDisplay;
  /** Set on the one sample at which a downshift is scored. */
  downshift: Downshift | null;
}

export interface DrivePipeline {
  addSample(sample: LiveSample): DriveUpdate;
}

/** Turns samples into what Drive displays. Create a new one after a lost connection. */
export function createDrivePipeline(config: DriveConfig): DrivePipeline {
  let lastGear = 0;

  return {
    addSample({ rpm, speedKmh }) {
      const isNeutral = speedKmh < MIN_ESTIMATION_SPEED_KMH;
      const match = config.gearRatios.find(
        ({ rpmPerKmh, windowPct }) => Math.abs(rpm / speedKmh / rpmPerKmh - 1) <= windowPct / 100,
      );
      const gear = isNeutral ? null : (match?.gear ?? null);
      lastGear = gear ?? lastGear;
      const lower = config.gearRatios.find((ratio) => ratio.gear === lastGear - 1);
      const targetRpm = speedKmh * (lower?.rpmPerKmh ?? Infinity);
      const hasTarget = speedKmh >= MIN_TARGET_SPEED_KMH && targetRpm <= config.maxTargetRpm;
      return {
        display: {
          gear,
          isNeutral,
          revTargetGear: hasTarget ? lastGear - 1 : null,
          revTargetRpm: hasTarget ? targetRpm : null,
          revDelta: hasTarget ? rpm - targetRpm : null,
        },
        downshift: null,
      };
    },
  };
}
