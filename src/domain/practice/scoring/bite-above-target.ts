import { pairs } from 'd3-array';

import { sliceByTime, type ShiftPoint, type ShiftRecord } from './shift-record';
import { isThrottleHeld } from './throttle-evidence';

/** Friction slows even a light engine by at most this base rate plus a share of its speed. */
const MAX_BASE_FRICTION_RPM_PER_S = 1000;
const MAX_FRICTION_PER_S = 0.35;
/** A slower fall is the top of a blip, where the engine still makes torque. */
const MIN_FRICTION_RPM_PER_S = 500;
/** Two successive rates within this share of each other are a steady fall. */
const STEADY_FALL_SHARE = 0.12;
/** Timing jitter lets a measured rate exceed the steady one by this factor. */
const RATE_JITTER_FACTOR = 1.4;

/** Returns the rate of the first steady part of `fall`, which is this engine's own friction. */
function measureFriction(fall: readonly ShiftPoint[]): number | null {
  const steadyPair = pairs(fall).find(
    ([previous, point]) =>
      -point.rpmPerS >= MIN_FRICTION_RPM_PER_S &&
      Math.abs(previous.rpmPerS / point.rpmPerS - 1) <= STEADY_FALL_SHARE,
  );
  return steadyPair ? -steadyPair[1].rpmPerS : null;
}

/**
 * Only the clutch slows an engine faster than friction does. Returns the point at which it began to
 * slow the engine towards `arrival`, or undefined if friction did it all.
 */
export function findBiteAboveTarget(
  record: ShiftRecord,
  arrival: ShiftPoint,
): ShiftPoint | undefined {
  const approach = sliceByTime(record.points, record.startMs, arrival.t);
  const peakIndex = approach.findLastIndex(({ rpmPerS }) => rpmPerS >= 0);
  const fall = approach.slice(Math.max(0, peakIndex));
  const [peak, afterPeak] = fall;
  // A free engine does not peak while its throttle is open.
  if (afterPeak && isThrottleHeld(record, afterPeak)) return peak;

  const measuredLimitRpmPerS = (measureFriction(fall) ?? Infinity) * RATE_JITTER_FACTOR;
  const bitePair = pairs(fall).find(([, { rpm, rpmPerS }]) => {
    const generalLimitRpmPerS = MAX_BASE_FRICTION_RPM_PER_S + MAX_FRICTION_PER_S * rpm;
    return -rpmPerS > Math.min(measuredLimitRpmPerS, generalLimitRpmPerS);
  });
  return bitePair?.[0];
}
