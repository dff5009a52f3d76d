import path from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';

const TIMEOUT_MS = 5000;
const MIGRATION_LOCK_ID = 1;

export type ServerDatabase = NodePgDatabase & { $client: Pool };

/** The pool connects on demand and discards broken connections, so it recovers from an outage. */
export function openDatabase(
  databaseUrl: string,
  onIdleConnectionError: (error: Error) => void,
): ServerDatabase {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  pool.on('error', onIdleConnectionError);
  return drizzle(pool);
}

/** Runs `callback` on a connection of its own, and closes that connection afterwards. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: TIMEOUT_MS });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    // Instances that start together migrate in turn. Closing the connection releases the lock.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  });
}
