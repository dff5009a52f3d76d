import { pairs } from 'd3-array';

import { isStartedByThrottle } from './rise-cause';
import { sliceByTime, type ShiftPoint, type ShiftRecord } from './shift-record';
import { isInThrottlePulse } from './throttle-evidence';

/** Friction and idle control alone keep the engine's acceleration and jerk below these. */
const MIN_RISE_RPM_PER_S = 300;
const MIN_JERK_RPM_PER_S2 = 1500;
/** A soft clutch eases off near the target, and braking can then take this much off the engine. */
const MAX_TAIL_LOSS_RPM = 100;
/** A blip has faded once its acceleration is below this share of its highest. */
const FADED_BLIP_SHARE = 0.5;
/** A fading blip keeps less than this share of its acceleration from one sample to the next. */
const MAX_FADING_SHARE = 0.9;

/** Torque that raises a falling engine first shows as a slower fall. */
function isBeingRaised(previous: ShiftPoint, point: ShiftPoint): boolean {
  const jerkRpmPerS2 = ((point.rpmPerS - previous.rpmPerS) / point.intervalMs) * 1000;
  return point.rpmPerS >= MIN_RISE_RPM_PER_S || jerkRpmPerS2 >= MIN_JERK_RPM_PER_S2;
}

/** Returns the end of `approach`, from the point before the last rise of the engine. */
function findFinalRise(approach: readonly ShiftPoint[], arrival: ShiftPoint): ShiftPoint[] {
  const lastRising = approach.findLast(({ rpmPerS }) => rpmPerS >= MIN_RISE_RPM_PER_S);
  const end =
    lastRising && lastRising.rpm - arrival.rpm <= MAX_TAIL_LOSS_RPM ? lastRising : arrival;
  const pairIndex = pairs(approach).findLastIndex(
    ([previous, point]) => point.t < end.t && !isBeingRaised(previous, point),
  );
  return approach.slice(pairIndex + 1);
}

/** After the throttle closes, acceleration only fades. If it holds, the clutch has bitten. */
function findBiteAfterBlip(
  record: ShiftRecord,
  rise: readonly ShiftPoint[],
): ShiftPoint | undefined {
  const pulseEnd = rise.findLast((point) => isInThrottlePulse(record, point));
  if (!pulseEnd && record.closedThrottlePct !== null) return undefined;

  let blipRpmPerS = 0;
  for (const [index, [point, next]] of pairs(rise).entries()) {
    const hasFaded =
      blipRpmPerS > MIN_RISE_RPM_PER_S && point.rpmPerS < FADED_BLIP_SHARE * blipRpmPerS;
    const isAfterPulse = !pulseEnd || point.t > pulseEnd.t;
    if (hasFaded && isAfterPulse && next.rpmPerS >= MAX_FADING_SHARE * point.rpmPerS) {
      return rise[index - 1];
    }
    blipRpmPerS = Math.max(blipRpmPerS, point.rpmPerS);
  }
  return undefined;
}

/**
 * Only the throttle or the clutch raises an engine. Returns the point at which the clutch began to
 * raise it towards `arrival`, or undefined if the throttle did it all.
 */
export function findBiteBelowTarget(
  record: ShiftRecord,
  arrival: ShiftPoint,
): ShiftPoint | undefined {
  const rise = findFinalRise(sliceByTime(record.points, record.startMs, arrival.t), arrival);
  const [start = arrival] = rise;
  return isStartedByThrottle(record, start, arrival) ? findBiteAfterBlip(record, rise) : start;
}
