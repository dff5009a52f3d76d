import type { DriveSegment } from './synthetic-drive';

/** The speed at which the driver of `createAcceleration` leaves each gear. */
const SHIFT_SPEEDS_KMH = [25, 45, 65, 85, 100, 120];

export const STANDSTILL: DriveSegment = { durationMs: 3100, speedKmh: 0, rpm: 800 };

/** Pulls away and accelerates for `durationMs` in each of `gears`, then presses the clutch. */
export function createAcceleration(gears: number[], durationMs = 6000): DriveSegment[] {
  const segments: DriveSegment[] = [STANDSTILL, { durationMs: 1500, speedKmh: [0, 9], rpm: 1200 }];
  let speedKmh = 9;
  for (const gear of gears) {
    segments.push({ durationMs, speedKmh: [speedKmh, SHIFT_SPEEDS_KMH[gear - 1]], gear });
    speedKmh = SHIFT_SPEEDS_KMH[gear - 1];
  }
  return [...segments, { durationMs: 500, speedKmh, rpm: 800 }];
}
