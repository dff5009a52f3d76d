import { greatest } from 'd3-array';

import type { BlipPeak } from './classify-shift';
import { sliceByTime, type ShiftPoint, type ShiftRecord } from './shift-record';
import { hasThrottlePulse } from './throttle-evidence';

/** Idle control raises the engine by less than this. */
const MIN_BLIP_RISE_RPM = 200;

function hasEngineRisen(points: readonly ShiftPoint[]): boolean {
  let minRpm = Infinity;
  for (const { rpm } of points) {
    if (rpm - minRpm >= MIN_BLIP_RISE_RPM) return true;
    minRpm = Math.min(minRpm, rpm);
  }
  return false;
}

/** Returns the top of the blip before `bite`, or null if there was no blip. */
export function findBlipPeak(record: ShiftRecord, bite: ShiftPoint): BlipPeak | null {
  const points = sliceByTime(record.points, record.startMs, bite.t);
  if (!hasEngineRisen(points) && !hasThrottlePulse(record, points)) return null;

  const peak = greatest(points, ({ slipRpm }) => slipRpm) ?? bite;
  return { slipRpm: peak.slipRpm, releaseDelayMs: bite.t - peak.t };
}
