import { bisector } from 'd3-array';

import type { VehicleModel, VehicleSignals } from './vehicle-model';

const MAX_GAP_MS = 3000;
const CONSTANT_THROTTLE_PCT = 0;

export interface ChannelPoint {
  timeMs: number;
  value: number;
}

export interface GearLabel {
  timeMs: number;
  /** 0 while disengaged; null where the row has no label. */
  referenceGear: number | null;
}

/** Each channel is in time order. */
type Channels = Record<keyof VehicleSignals, readonly ChannelPoint[]>;

export interface RecordedDrive {
  startMs: number;
  endMs: number;
  /** Takes times on the drive's own clock, in any order. */
  vehicleModel: VehicleModel;
  /** One for each row. */
  labels: readonly GearLabel[];
}

const timeBisector = bisector((point: ChannelPoint) => point.timeMs);

/** Interpolates linearly. There is no data inside a gap of more than 3 s in RPM or speed. */
export function createRecordedDriveModel(channels: Channels): VehicleModel {
  return (timeMs) => {
    const rpm = interpolateChannel(channels.rpm, timeMs, MAX_GAP_MS);
    const speedKmh = interpolateChannel(channels.speedKmh, timeMs, MAX_GAP_MS);
    if (rpm === null || speedKmh === null) return null;
    const throttlePct = interpolateChannel(channels.throttlePct, timeMs, Infinity);
    return { rpm, speedKmh, throttlePct: throttlePct ?? CONSTANT_THROTTLE_PCT };
  };
}

function interpolateChannel(
  points: readonly ChannelPoint[],
  timeMs: number,
  maxGapMs: number,
): number | null {
  const nextIndex = timeBisector.left(points, timeMs);
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  if (!previous || next?.timeMs === timeMs) return next?.value ?? null;
  if (!next) return timeMs - previous.timeMs > maxGapMs ? null : previous.value;
  const gapMs = next.timeMs - previous.timeMs;
  if (gapMs > maxGapMs) return null;
  return previous.value + ((next.value - previous.value) * (timeMs - previous.timeMs)) / gapMs;
}
