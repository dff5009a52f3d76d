import { getForwardAxis } from './forward-axis';
import type { MotionReading, ScreenOrientation } from './motion-reading';
import type { BaselineEstimator } from './resting-baseline';
import { addScaledVector, getDotProduct } from './vector';

export const STANDARD_GRAVITY = 9.80665;
export const G_RANGE = 1.5;
const LOW_PASS_CUTOFF_HZ = 10;

export interface GForce {
  /** Forward acceleration; braking is negative. */
  accelG: number;
  peakPosG: number;
  peakNegG: number;
}

interface GMeter {
  addReading(reading: MotionReading, timeMs: number): GForce;
}

/** Calls `createBaseline` at the first reading, and again whenever the phone is rotated. */
export function createGMeter(
  peakHoldS: number,
  createBaseline: (startMs: number) => BaselineEstimator,
): GMeter {
  const holdAccelerationPeak = createPeakHold(peakHoldS);
  const holdBrakingPeak = createPeakHold(peakHoldS);
  let mount: { orientation: ScreenOrientation; estimateBaseline: BaselineEstimator } | null = null;
  let previousTimeMs = -Infinity;
  let accelG = 0;

  return {
    addReading(reading, timeMs) {
      const { specificForce, orientation } = reading;
      if (mount?.orientation !== orientation) {
        mount = { orientation, estimateBaseline: createBaseline(timeMs) };
      }
      const baseline = mount.estimateBaseline(reading, timeMs);
      const acceleration = addScaledVector(specificForce, baseline, -1);
      const forwardG =
        getDotProduct(acceleration, getForwardAxis(baseline, orientation)) / STANDARD_GRAVITY;
      const clampedG = Math.min(G_RANGE, Math.max(-G_RANGE, forwardG));

      const elapsedS = (timeMs - previousTimeMs) / 1000;
      accelG += (clampedG - accelG) * (1 - Math.exp(-2 * Math.PI * LOW_PASS_CUTOFF_HZ * elapsedS));
      previousTimeMs = timeMs;

      return {
        accelG,
        peakPosG: holdAccelerationPeak(Math.max(accelG, 0), timeMs),
        peakNegG: holdBrakingPeak(Math.min(accelG, 0), timeMs),
      };
    },
  };
}

function createPeakHold(holdS: number): (value: number, timeMs: number) => number {
  let peak = { value: 0, timeMs: -Infinity };
  return (value, timeMs) => {
    const hasExpired = timeMs - peak.timeMs >= holdS * 1000;
    if (hasExpired || Math.abs(value) >= Math.abs(peak.value)) peak = { value, timeMs };
    return peak.value;
  };
}
