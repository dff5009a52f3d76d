import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import type { AppDatabase } from './database';
import { settingsTable } from './schema/settings-table';

const SETTINGS_ROW_ID = 1;

export function selectSettings(database: AppDatabase): Settings {
  const row = database.select().from(settingsTable).get();
  if (!row) return { ...DEFAULT_SETTINGS };
  const { id, ...settings } = row;
  return settings;
}

export function upsertSettings(database: AppDatabase, changes: Partial<Settings>): void {
  database
    .insert(settingsTable)
    .values({ ...DEFAULT_SETTINGS, ...changes, id: SETTINGS_ROW_ID })
    .onConflictDoUpdate({ target: settingsTable.id, set: changes })
    .run();
}
