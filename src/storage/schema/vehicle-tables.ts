import { sql } from 'drizzle-orm';
import { integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { SETUP_METHODS } from '../../domain/vehicle/vehicle';

const RANDOM_ID = sql`(lower(hex(randomblob(16))))`;

export const vehicleProfiles = sqliteTable('vehicle_profiles', {
  id: text('id').primaryKey().default(RANDOM_ID),
  name: text('name').notNull(),
  method: text('method', { enum: SETUP_METHODS }).notNull(),
  gearCount: integer('gear_count').notNull(),
  finalDrive: real('final_drive'),
  secondFinalDrive: real('second_final_drive'),
  secondFinalDriveFromGear: integer('second_final_drive_from_gear'),
  tyreCircumferenceMm: integer('tyre_circumference_mm'),
  idleRpm: integer('idle_rpm'),
  redlineRpm: integer('redline_rpm').notNull(),
  isActive: integer('is_active', { mode: 'boolean' }).notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const gearEntries = sqliteTable(
  'gear_entries',
  {
    id: text('id').primaryKey().default(RANDOM_ID),
    profileId: text('profile_id')
      .notNull()
      .references(() => vehicleProfiles.id, { onDelete: 'cascade' }),
    gear: integer('gear').notNull(),
    transmissionRatio: real('transmission_ratio'),
    rpmPerKmh: real('rpm_per_kmh'),
    windowPct: real('window_pct').notNull(),
    learnedAt: text('learned_at'),
  },
  (table) => [uniqueIndex('gear_entries_profile_gear').on(table.profileId, table.gear)],
);
