import type { RatioMeasurement } from '../domain/learning/correction/ratio-correction';
import type { AppDatabase } from './database';
import { ratioMeasurements } from './schema/ratio-measurement-table';

/** Returns the measurements by vehicle id. */
export function selectRatioMeasurements(database: AppDatabase): Record<string, RatioMeasurement> {
  const rows = database.select().from(ratioMeasurements).all();
  return Object.fromEntries(rows.map(({ profileId, ...measurement }) => [profileId, measurement]));
}

export function upsertRatioMeasurement(
  database: AppDatabase,
  profileId: string,
  measurement: RatioMeasurement,
): void {
  database
    .insert(ratioMeasurements)
    .values({ profileId, ...measurement })
    .onConflictDoUpdate({ target: ratioMeasurements.profileId, set: measurement })
    .run();
}
