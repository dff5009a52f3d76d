import { findBlipPeak } from './blip-peak';
import { sliceByTime, type ShiftPoint, type ShiftRecord } from './shift-record';
import { hasThrottleOpened, hasThrottlePulse, isThrottleOpen } from './throttle-evidence';

/** The shortest time in which a driver moves the lever and brings the clutch back up. */
const MIN_LEVER_TIME_MS = 300;
/** A blip that is large enough to near the target accelerates the engine at least this fast. */
const MIN_BLIP_RPM_PER_S = 3500;
/** The shafts swing an engine that the clutch has raised past the target for less than this. */
const MAX_REBOUND_MS = 150;

function isTooEarlyForClutch({ startMs }: ShiftRecord, start: ShiftPoint): boolean {
  return start.t - startMs < MIN_LEVER_TIME_MS;
}

/** Recognises a blip from RPM alone: it is fast, and comes early or runs past the target. */
function hasBlipShape(record: ShiftRecord, start: ShiftPoint, arrival: ShiftPoint): boolean {
  const rise = sliceByTime(record.points, start.t, arrival.t);
  if (rise.every(({ rpmPerS }) => rpmPerS < MIN_BLIP_RPM_PER_S)) return false;

  const [afterRebound] = sliceByTime(record.points, arrival.t + MAX_REBOUND_MS);
  const isStillAboveTarget =
    afterRebound !== undefined && afterRebound.slipRpm > 0 && !afterRebound.isOnTarget;
  const isFirstRise = findBlipPeak(record, start) === null;
  return isStillAboveTarget || (isFirstRise && isTooEarlyForClutch(record, start));
}

/** Returns true if the throttle, not the clutch, began the rise from `start` to `arrival`. */
export function isStartedByThrottle(
  record: ShiftRecord,
  start: ShiftPoint,
  arrival: ShiftPoint,
): boolean {
  const { startMs, points, closedThrottlePct } = record;
  if (closedThrottlePct === null) return hasBlipShape(record, start, arrival);

  const middleRpm = (start.rpm + arrival.rpm) / 2;
  const firstHalf = sliceByTime(points, start.t, arrival.t).filter(({ rpm }) => rpm <= middleRpm);
  if (hasThrottlePulse(record, firstHalf)) return true;
  // After a blip, a throttle that opens and stays open is for driving on.
  if (hasThrottlePulse(record, sliceByTime(points, startMs, start.t))) return false;
  // Instead of a blip, a driver can hold the throttle open or open it ahead of the clutch.
  return isTooEarlyForClutch(record, start)
    ? firstHalf.some(({ throttlePct }) => isThrottleOpen(throttlePct, closedThrottlePct))
    : hasThrottleOpened(record, start);
}
