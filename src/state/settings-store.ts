import { proxy } from 'valtio/vanilla';

import type { Settings } from '../domain/settings/settings';
import type { AppDatabase } from '../storage/database';
import { selectSettings, upsertSettings } from '../storage/settings-queries';

export interface SettingsStore {
  state: Settings;
  /** Throws, and leaves `state` unchanged, if the write fails. */
  update(changes: Partial<Settings>): void;
}

export function createSettingsStore(database: AppDatabase): SettingsStore {
  const state = proxy(selectSettings(database));
  return {
    state,
    update(changes) {
      upsertSettings(database, changes);
      Object.assign(state, changes);
    },
  };
}
