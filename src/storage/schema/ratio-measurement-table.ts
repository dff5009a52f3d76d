import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MeasuredRatio } from '../../domain/learning/correction/drive-measurement';
import type { NumberedRatio } from '../../domain/learning/ratio-table';
import { vehicleProfiles } from './vehicle-tables';

export const ratioMeasurements = sqliteTable('ratio_measurements', {
  profileId: text('profile_id')
    .primaryKey()
    .references(() => vehicleProfiles.id, { onDelete: 'cascade' }),
  measuredRatios: text('measured_ratios', { mode: 'json' })
    .$type<readonly MeasuredRatio[]>()
    .notNull(),
  dismissedRatios: text('dismissed_ratios', { mode: 'json' })
    .$type<readonly NumberedRatio[]>()
    .notNull(),
});
