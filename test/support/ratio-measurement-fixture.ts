import type { AppDatabase } from '../../src/storage/database';
import { upsertRatioMeasurement } from '../../src/storage/ratio-measurement-queries';

/** Stores 2nd and 3rd gear as measured 3 % above the vehicle fixtures' ratios. */
export function insertNewTyreMeasurement(database: AppDatabase, [vehicleId]: string[]) {
  const measuredRatios = [
    { gear: 2, rpmPerKmh: 81.58, storedRpmPerKmh: 79.2 },
    { gear: 3, rpmPerKmh: 52.84, storedRpmPerKmh: 51.3 },
  ];
  upsertRatioMeasurement(database, vehicleId, { measuredRatios, dismissedRatios: [] });
}
