import { randomUUID } from 'node:crypto';

import { DatabaseError, escapeIdentifier } from 'pg';

import { migrateDatabase, runWithClient } from '../../server/database/database';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/obd_gear_indicator';
const UNDEFINED_DATABASE_CODE = '3D000';

export function getLocalDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server that holds `databaseUrl`. */
export async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await runWithClient(adminUrl, (client) => client.query(statement));
}

async function createAndMigrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNDEFINED_DATABASE_CODE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runAdminStatement(databaseUrl, `create database ${escapeIdentifier(databaseName)}`);
    await migrateDatabase(databaseUrl);
  }
}

/** Migrates the database, creating it if it is missing. Rejects with one line of advice. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createAndMigrateDatabase(databaseUrl).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(
      `The purchase server cannot use PostgreSQL (${message || code}): start it, or set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/obd_gear_indicator',
    );
  });
}

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a migrated database with a random name, for one test file or benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `obd_temporary_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getLocalDatabaseUrl(), name);
  await prepareDatabase(url);
  return { name, url, drop: () => runAdminStatement(url, `drop database ${name} with (force)`) };
}
