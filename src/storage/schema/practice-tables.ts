import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SHIFT_RESULTS, type TracePoint } from '../../domain/practice/downshift';
import { vehicleProfiles } from './vehicle-tables';

/** The counts are kept with each inserted shift, so lists and trends never read `practice_shifts`. */
export const practiceDrives = sqliteTable(
  'practice_drives',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    vehicleId: text('vehicle_id')
      .notNull()
      .references(() => vehicleProfiles.id, { onDelete: 'cascade' }),
    startedAt: text('started_at').notNull(),
    shiftCount: integer('shift_count').notNull().default(0),
    measuredCount: integer('measured_count').notNull().default(0),
    matchedCount: integer('matched_count').notNull().default(0),
  },
  (table) => [index('practice_drives_vehicle').on(table.vehicleId)],
);

export const practiceShifts = sqliteTable(
  'practice_shifts',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    driveId: integer('drive_id')
      .notNull()
      .references(() => practiceDrives.id, { onDelete: 'cascade' }),
    recordedAt: text('recorded_at').notNull(),
    fromGear: integer('from_gear').notNull(),
    toGear: integer('to_gear').notNull(),
    result: text('result', { enum: SHIFT_RESULTS }).notNull(),
    errorRpm: real('error_rpm'),
    errorOffsetMs: real('error_offset_ms'),
    toleranceRpm: integer('tolerance_rpm').notNull(),
    speedKmh: real('speed_kmh').notNull(),
    durationMs: real('duration_ms').notNull(),
    brakingG: real('braking_g').notNull(),
    trace: text('trace', { mode: 'json' }).$type<readonly TracePoint[]>().notNull(),
  },
  (table) => [index('practice_shifts_drive').on(table.driveId)],
);
