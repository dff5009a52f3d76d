import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { GEAR_COLOURS, SPEED_UNITS, TYPEFACES } from '../../domain/settings/settings';

export const settingsTable = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  typeface: text('typeface', { enum: TYPEFACES }).notNull(),
  colour: text('colour', { enum: GEAR_COLOURS }).notNull(),
  ledStartRpm: integer('led_start_rpm').notNull(),
  ledFullRpm: integer('led_full_rpm').notNull(),
  revMatchEnabled: integer('rev_match_enabled', { mode: 'boolean' }).notNull(),
  toleranceRpm: integer('tolerance_rpm').notNull(),
  shiftTonesEnabled: integer('shift_tones_enabled', { mode: 'boolean' }).notNull(),
  peakHoldS: real('peak_hold_s').notNull(),
  speedUnit: text('speed_unit', { enum: SPEED_UNITS }).notNull(),
  safetyAccepted: integer('safety_accepted', { mode: 'boolean' }).notNull(),
  lastAdapterId: text('last_adapter_id'),
  lastAdapterName: text('last_adapter_name'),
});
