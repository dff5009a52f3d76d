import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations.generated.json';

export type AppDatabase = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseDriver {
  /** May be called again after a failure, and never deletes data. */
  open(): Promise<AppDatabase>;
}

/** Opens the database and applies pending migrations, which roll back together on failure. */
export async function openDatabase(driver: DatabaseDriver): Promise<AppDatabase> {
  const database = await driver.open();
  // The migrator is typed for expo-sqlite, but uses only what all synchronous drivers share.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  // Enabled after migrating: a migration that rebuilds a table would otherwise cascade deletes.
  database.run(sql`PRAGMA foreign_keys = ON`);
  return database;
}
