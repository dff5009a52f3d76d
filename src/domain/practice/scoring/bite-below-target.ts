import { pairs } from 'd3-array';

import { sliceByTime, type ShiftPoint, type ShiftRecord } from './shift-record';
import {
  hasThrottleOpened,
  hasThrottlePulse,
  isInThrottlePulse,
  isThrottleOpen,
} from './throttle-evidence';

/** Friction and idle control alone keep the engine's acceleration and jerk below these. */
const MIN_RISE_RPM_PER_S = 300;
const MIN_JERK_RPM_PER_S2 = 1500;
/** The shortest time in which a driver moves the lever and brings the clutch back up. */
const MIN_LEVER_TIME_MS = 300;
/** A blip that is large enough to near the target accelerates the engine at least this fast. */
const MIN_BLIP_RPM_PER_S = 3500;
/** A blip has faded once its acceleration is below this share of its highest. */
const FADED_BLIP_SHARE = 0.5;
/** A fading blip keeps less than this share of its acceleration from one sample to the next. */
const MAX_FADING_SHARE = 0.9;

/** Returns the end of `approach`, from the last point at which nothing was raising the engine. */
function findFinalRise(approach: readonly ShiftPoint[]): ShiftPoint[] {
  // The last interval is left out because it includes time on the target.
  const startIndex = pairs(approach.slice(0, -1)).findLastIndex(([previous, point]) => {
    const jerkRpmPerS2 = ((point.rpmPerS - previous.rpmPerS) / point.intervalMs) * 1000;
    return point.rpmPerS < MIN_RISE_RPM_PER_S && jerkRpmPerS2 < MIN_JERK_RPM_PER_S2;
  });
  return approach.slice(startIndex + 1);
}

function isStartedByThrottle(record: ShiftRecord, start: ShiftPoint, end: ShiftPoint): boolean {
  const { startMs, points, closedThrottlePct } = record;
  const rise = sliceByTime(points, start.t, end.t);
  const isTooEarlyForClutch = start.t - startMs < MIN_LEVER_TIME_MS;
  if (closedThrottlePct === null) {
    return isTooEarlyForClutch && rise.some(({ rpmPerS }) => rpmPerS >= MIN_BLIP_RPM_PER_S);
  }

  const firstHalf = rise.filter(({ rpm }) => rpm <= (start.rpm + end.rpm) / 2);
  if (hasThrottlePulse(record, firstHalf)) return true;
  // After a blip, a throttle that opens and stays open is for driving on.
  if (hasThrottlePulse(record, sliceByTime(points, startMs, start.t))) return false;
  // Instead of a blip, a driver can hold the throttle open or open it ahead of the clutch.
  return isTooEarlyForClutch
    ? firstHalf.some(({ throttlePct }) => isThrottleOpen(throttlePct, closedThrottlePct))
    : hasThrottleOpened(record, start);
}

/** A blip's acceleration only fades after the throttle closes. If it holds, the clutch has bitten. */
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
 * Only the throttle or the clutch raises an engine. Given the points up to its arrival at the target,
 * returns the one at which the clutch began to, or undefined if the throttle did it all.
 */
export function findBiteBelowTarget(
  record: ShiftRecord,
  approach: readonly ShiftPoint[],
): ShiftPoint | undefined {
  const rise = findFinalRise(approach);
  const [start, end] = [rise[0], rise.at(-1)];
  if (!start || !end) return undefined;
  return isStartedByThrottle(record, start, end) ? findBiteAfterBlip(record, rise) : start;
}
