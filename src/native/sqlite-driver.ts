import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../storage/database';

export function createSqliteDriver(fileName: string): DatabaseDriver {
  return { open: async () => drizzle(await openDatabaseAsync(fileName)) };
}
