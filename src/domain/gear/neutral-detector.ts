import type { LiveSample } from '../sampling/live-sample';
import { MIN_ESTIMATION_SPEED_KMH } from './gear-window';

const MIN_MOVING_SPEED_KMH = 1;
const IDLE_MARGIN = 0.1;

interface NeutralDetector {
  /** Returns true when "N" is displayed. */
  addSample(sample: LiveSample): boolean;
}

/** "N" is a stopped car at any RPM, or one that rolls the last few km/h to a stop at idle. */
export function createNeutralDetector(idleRpm: number): NeutralDetector {
  let isPullingAway = false;

  return {
    addSample({ rpm, speedKmh }) {
      if (speedKmh < MIN_MOVING_SPEED_KMH) {
        isPullingAway = true;
        return true;
      }
      if (speedKmh >= MIN_ESTIMATION_SPEED_KMH) {
        isPullingAway = false;
        return false;
      }
      return !isPullingAway && rpm <= (1 + IDLE_MARGIN) * idleRpm;
    },
  };
}
