import { getForwardAxis } from './forward-axis';
import type { MotionReading, Vector3 } from './motion-reading';
import { addScaledVector, createRunningMean, ZERO_VECTOR } from './vector';

const CAPTURE_DURATION_MS = 200;
const STANDSTILL_BLOCK_MS = 500;
/** Over a shorter time, one step of 1 km/h would read as a large acceleration. */
const MIN_SPEED_INTERVAL_MS = 1000;
const KMH_PER_METRE_PER_SECOND = 3.6;

/** Takes each reading, and returns what the sensor would read with the car at rest. */
export type BaselineEstimator = (reading: MotionReading, timeMs: number) => Vector3;

/** For Demo: captures the baseline once, so that tilting the phone afterwards moves the bar. */
export function createFixedBaseline(startMs: number): BaselineEstimator {
  const addToMean = createRunningMean();
  let baseline = ZERO_VECTOR;
  return ({ specificForce }, timeMs) => {
    if (timeMs - startMs <= CAPTURE_DURATION_MS) baseline = addToMean(specificForce);
    return baseline;
  };
}

/** For Drive: captures the baseline at each standstill, and estimates it until the first one. */
export function createDrivingBaseline(
  startMs: number,
  getSpeedKmh: () => number | null,
): BaselineEstimator {
  const estimateWhileMoving = createMovingBaseline(getSpeedKmh);
  let block = { startMs, addToMean: createRunningMean() };
  let previousBlockMean: Vector3 | null = null;
  let baseline: Vector3 | null = null;

  return (reading, timeMs) => {
    const blockMean = block.addToMean(reading.specificForce);
    const isStopped = getSpeedKmh() === 0;
    if (!isStopped || timeMs - block.startMs >= STANDSTILL_BLOCK_MS) {
      // Speed still reads 0 as the car starts to move, so a block counts only once another follows.
      if (isStopped) baseline = previousBlockMean ?? baseline;
      previousBlockMean = isStopped ? blockMean : null;
      block = { startMs: timeMs, addToMean: createRunningMean() };
    }
    return baseline ?? estimateWhileMoving(reading, timeMs);
  };
}

/** The mean reading is the baseline plus the mean acceleration, which road speed gives. */
function createMovingBaseline(getSpeedKmh: () => number | null): BaselineEstimator {
  const addToMean = createRunningMean();
  let first: { timeMs: number; speedKmh: number } | null = null;

  return ({ specificForce, orientation }, timeMs) => {
    const speedKmh = getSpeedKmh();
    if (speedKmh === null) return specificForce;
    first ??= { timeMs, speedKmh };
    const meanForce = addToMean(specificForce);
    const elapsedS = Math.max(timeMs - first.timeMs, MIN_SPEED_INTERVAL_MS) / 1000;
    const meanAcceleration = (speedKmh - first.speedKmh) / KMH_PER_METRE_PER_SECOND / elapsedS;
    return addScaledVector(meanForce, getForwardAxis(meanForce, orientation), -meanAcceleration);
  };
}
