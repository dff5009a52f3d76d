import { pairs } from 'd3-array';

import { findBiteAboveTarget } from './bite-above-target';
import { findBiteBelowTarget } from './bite-below-target';
import { LOCK_DURATION_MS } from './gear-lock';
import { sliceByTime, type ShiftPoint, type ShiftRecord } from './shift-record';

/** The shafts twist as the clutch removes an error, then swing the engine past the target. */
const BASE_REBOUND_RPM = 100;
const REBOUND_SHARE_OF_ERROR = 0.3;

export interface ClutchEngagement {
  /** The last point before the clutch moved the engine; its slip is the shift's error. */
  bite: ShiftPoint;
  /** The first point at which the engine has reached the target. */
  arrival: ShiftPoint;
}

function findBite(record: ShiftRecord, previous: ShiftPoint, arrival: ShiftPoint): ShiftPoint {
  const bite =
    previous.slipRpm < 0
      ? findBiteBelowTarget(record, arrival)
      : findBiteAboveTarget(record, arrival);
  // An engine that reached the target by itself was engaged at the point nearest to it.
  return bite ?? (Math.abs(previous.slipRpm) < Math.abs(arrival.slipRpm) ? previous : arrival);
}

/** Returns true if no more than a rebound lies between `arrival` and the final lock. */
function isFinalArrival({ points }: ShiftRecord, { bite, arrival }: ClutchEngagement): boolean {
  const lockStartMs = (points.at(-1) ?? arrival).t - LOCK_DURATION_MS;
  const maxReboundRpm = BASE_REBOUND_RPM + REBOUND_SHARE_OF_ERROR * Math.abs(bite.slipRpm);
  return [arrival, ...sliceByTime(points, arrival.t, lockStartMs)].every(
    ({ isOnTarget, slipRpm }) => isOnTarget || Math.abs(slipRpm) <= maxReboundRpm,
  );
}

/** A blip can pass through the target, so engagement is the first arrival that lasts. */
export function findClutchEngagement(record: ShiftRecord): ClutchEngagement | null {
  for (const [previous, point] of pairs(sliceByTime(record.points, record.startMs))) {
    const hasCrossedTarget = previous.slipRpm * point.slipRpm < 0;
    const isArrival = !previous.isOnTarget && (point.isOnTarget || hasCrossedTarget);
    if (!isArrival) continue;

    const engagement = { bite: findBite(record, previous, point), arrival: point };
    if (isFinalArrival(record, engagement)) return engagement;
  }
  return null;
}
