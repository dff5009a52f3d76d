import type { LiveSample } from '../../sampling/live-sample';
import { fitTrend } from '../../sampling/trend';
import { isOnRatio } from './gear-lock';

const SPEED_FIT_RADIUS_MS = 250;

/** A sample with smoothed road speed, compared with the gear being entered. */
export interface ShiftPoint extends LiveSample {
  /** Engine speed minus target. */
  slipRpm: number;
  isOnTarget: boolean;
  /** Time since the previous point, and the engine's acceleration over that time. */
  intervalMs: number;
  rpmPerS: number;
}

export interface ShiftRecord {
  /** Time of the last sample in the old gear. */
  startMs: number;
  /** From shortly before `startMs` until scoring. */
  points: readonly ShiftPoint[];
  /** The lowest throttle reading so far; null while the reading has never changed. */
  closedThrottlePct: number | null;
}

/** Returns the samples with `startMs <= t <= endMs`. */
export function sliceByTime<Sample extends LiveSample>(
  samples: readonly Sample[],
  startMs: number,
  endMs = Infinity,
): Sample[] {
  return samples.filter(({ t }) => t >= startMs && t <= endMs);
}

/** Removes the steps of whole km/h, using the samples on both sides of `t`. */
function smoothSpeed(samples: readonly LiveSample[], t: number): number {
  const neighbours = sliceByTime(samples, t - SPEED_FIT_RADIUS_MS, t + SPEED_FIT_RADIUS_MS);
  const { value, slopePerS } = fitTrend(neighbours, 'speedKmh', Infinity);
  const lastMs = neighbours.at(-1)?.t ?? t;
  return value - (slopePerS * (lastMs - t)) / 1000;
}

/** An ECU that refreshes RPM less often than it is polled repeats a value, which mimics a pause. */
function removeRepeatedReadings(samples: readonly LiveSample[]): LiveSample[] {
  return samples.filter(({ rpm }, index) => {
    const isSameAt = (offset: number): boolean => samples[index + offset]?.rpm === rpm;
    const isSingleRepeat = isSameAt(-1) && !isSameAt(-2) && !isSameAt(1);
    return !isSingleRepeat;
  });
}

export function createShiftPoints(samples: readonly LiveSample[], rpmPerKmh: number): ShiftPoint[] {
  const freshSamples = removeRepeatedReadings(samples);
  return freshSamples.map((sample, index) => {
    const smoothed = { ...sample, speedKmh: smoothSpeed(samples, sample.t) };
    const previous = freshSamples[index - 1] ?? sample;
    const intervalMs = sample.t - previous.t;
    return {
      ...smoothed,
      slipRpm: sample.rpm - smoothed.speedKmh * rpmPerKmh,
      isOnTarget: isOnRatio(smoothed, rpmPerKmh),
      intervalMs,
      rpmPerS: intervalMs === 0 ? 0 : ((sample.rpm - previous.rpm) / intervalMs) * 1000,
    };
  });
}
