import { createGMeter } from '../../domain/g-force/g-meter';
import type { BaselineEstimator } from '../../domain/g-force/resting-baseline';
import type { MotionSensor } from '../platform/motion-sensor';
import type { DriveState } from './drive-session';

/** What feeds the instruments: a car or the demo. Each `start` function returns its `stop`. */
export interface DriveSource {
  state: DriveState;
  startSamples(): () => void;
  startGMeter(): () => void;
}

/** Returns a `startGMeter` that writes to `state`, and keeps its baseline across restarts. */
export function bindGMeter(
  motionSensor: MotionSensor,
  state: DriveState,
  peakHoldS: number,
  createBaseline: (startMs: number) => BaselineEstimator,
): DriveSource['startGMeter'] {
  const gMeter = createGMeter(peakHoldS, createBaseline);
  return () =>
    motionSensor.subscribe((reading) => {
      Object.assign(state, gMeter.addReading(reading, performance.now()));
    });
}
