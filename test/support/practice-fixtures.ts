import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Downshift } from '../../src/domain/practice/downshift';
import type { PracticeShift } from '../../src/domain/practice/review/practice-drive';
import { insertDrive, insertShift } from '../../src/storage/practice-queries';
import type { Seed } from './seed-database';
import { createLearnedVehicle } from './vehicle-fixtures';

const LATEST_DRIVE_MS = Date.parse('2027-03-12T18:42:00Z');
const DRIVE_INTERVAL_MS = 53 * 3_600_000;

/** A blipped one-gear downshift. Its result follows from the error; null gives `unmeasured`. */
export function createShift(
  toGear: number,
  errorRpm: number | null,
  overrides: Partial<Downshift> = {},
): Downshift {
  const getRpm = scaleLinear(
    [-1000, -500, -300, -150, 0, 400],
    [3250, 2900, 4050 + (errorRpm ?? 0), 4205 + (errorRpm ?? 0), 4100, 3820],
  );
  return {
    timeMs: 0,
    fromGear: toGear + 1,
    toGear,
    result: classifyError(errorRpm),
    errorRpm,
    errorOffsetMs: errorRpm === null ? null : -150,
    toleranceRpm: 200,
    speedKmh: 57,
    durationMs: 700,
    brakingG: 0.25,
    trace: range(-1000, 401, 50).map((offsetMs) => ({
      offsetMs,
      rpm: getRpm(offsetMs),
      targetRpm: 4100 - 0.7 * offsetMs,
      throttlePct: offsetMs > -550 && offsetMs < -300 ? 55 : 12,
    })),
    ...overrides,
  };
}

export function createStoredShift(...parameters: Parameters<typeof createShift>): PracticeShift {
  return { ...createShift(...parameters), id: 1, recordedAt: '2027-03-12T18:42:00.000Z' };
}

/** An unlocked app with one vehicle and these drives, oldest first. Drive ids count from 1. */
export function createPracticeSeed(drives: Downshift[][]): Seed {
  return {
    isUnlocked: true,
    vehicles: [createLearnedVehicle()],
    insertRows(database, [vehicleId]) {
      drives.forEach((shifts, index) => {
        const startedAt = new Date(
          LATEST_DRIVE_MS - (drives.length - 1 - index) * DRIVE_INTERVAL_MS,
        );
        const driveId = insertDrive(database, vehicleId, startedAt);
        shifts.forEach((shift) => insertShift(database, driveId, shift));
      });
    },
  };
}

function classifyError(errorRpm: number | null) {
  if (errorRpm === null) return 'unmeasured';
  if (Math.abs(errorRpm) <= 200) return 'matched';
  return errorRpm > 0 ? 'too-high' : 'too-low';
}
