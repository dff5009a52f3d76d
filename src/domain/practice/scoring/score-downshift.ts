import { STANDARD_GRAVITY } from '../../g-force/g-meter';
import type { LiveSample } from '../../sampling/live-sample';
import type { Downshift, TracePoint } from '../downshift';
import { findBlipPeak } from './blip-peak';
import { classifyShift } from './classify-shift';
import { findClutchEngagement, type ClutchEngagement } from './clutch-engagement';
import type { GearChange } from './gear-change-tracker';
import { createShiftPoints, sliceByTime, type ShiftPoint, type ShiftRecord } from './shift-record';

/** The top of a blip, or the clutch's whole slip, fits into a longer gap between samples. */
const MAX_SAMPLE_INTERVAL_MS = 160;
/** The result depends on the samples from this long before the bite until engagement. */
const EVIDENCE_LEAD_MS = 500;
const TRACE_LEAD_MS = 400;
const MAX_TRACE_OFFSET_MS = 800;
const KMH_PER_S_PER_G = STANDARD_GRAVITY * 3.6;

interface ScoringContext {
  /** Recent samples, which end with the lock in the new gear. */
  history: readonly LiveSample[];
  closedThrottlePct: number | null;
  toleranceRpm: number;
}

function scoreEngagement(
  record: ShiftRecord,
  { bite, arrival }: ClutchEngagement,
  toleranceRpm: number,
): Pick<Downshift, 'result' | 'errorRpm' | 'errorOffsetMs'> {
  const evidence = sliceByTime(record.points, bite.t - EVIDENCE_LEAD_MS, arrival.t);
  if (evidence.some(({ intervalMs }) => intervalMs > MAX_SAMPLE_INTERVAL_MS)) {
    return { result: 'unmeasured', errorRpm: null, errorOffsetMs: null };
  }
  const { rpm, targetRpm, offsetMs } = createTracePoint(bite, arrival.t);
  const errorRpm = rpm - targetRpm;
  const result = classifyShift(errorRpm, findBlipPeak(record, bite), toleranceRpm);
  return { result, errorRpm, errorOffsetMs: offsetMs };
}

function createTracePoint(point: ShiftPoint, engagementMs: number): TracePoint {
  return {
    offsetMs: Math.round(point.t - engagementMs),
    rpm: Math.round(point.rpm),
    targetRpm: Math.round(point.rpm - point.slipRpm),
    throttlePct: Math.round(point.throttlePct),
  };
}

function measureBrakingG(start: LiveSample, end: LiveSample): number {
  const decelerationKmhPerS = ((start.speedKmh - end.speedKmh) / (end.t - start.t)) * 1000;
  return Math.max(0, Math.round((decelerationKmhPerS / KMH_PER_S_PER_G) * 100) / 100);
}

/** Returns null if the samples do not show the engine arriving at the new gear's target. */
export function scoreDownshift(
  { fromGear, toGear, startMs, rpmPerKmh }: GearChange,
  { history, closedThrottlePct, toleranceRpm }: ScoringContext,
): Downshift | null {
  const points = createShiftPoints(sliceByTime(history, startMs - TRACE_LEAD_MS), rpmPerKmh);
  const start = points.findLast(({ t }) => t <= startMs);
  if (!start) return null;
  const record = { startMs: start.t, points, closedThrottlePct };
  const engagement = findClutchEngagement(record);
  if (!engagement) return null;

  const { arrival } = engagement;
  return {
    timeMs: arrival.t,
    fromGear,
    toGear,
    ...scoreEngagement(record, engagement, toleranceRpm),
    toleranceRpm,
    speedKmh: Math.round(arrival.speedKmh),
    durationMs: Math.round(arrival.t - start.t),
    brakingG: measureBrakingG(start, arrival),
    trace: points
      .map((point) => createTracePoint(point, arrival.t))
      .filter(({ offsetMs }) => offsetMs <= MAX_TRACE_OFFSET_MS),
  };
}
