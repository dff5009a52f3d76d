import { drizzle } from 'drizzle-orm/sql-js';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabaseDriver } from '../../src/storage/database';

interface SqlJsOptions {
  /** Returns the database file to start from; no bytes give an empty database. */
  loadFile?: () => Uint8Array;
  /** Receives the whole database file after each task that wrote to it. */
  saveFile?: (file: Uint8Array) => void;
}

/** Real SQLite in memory, for the browser preview, tests and benchmarks. */
export function createSqlJsDriver({ loadFile, saveFile }: SqlJsOptions = {}): DatabaseDriver {
  return {
    async open() {
      const sqlJs = await initSqlJs();
      const sqlite = new sqlJs.Database(loadFile?.());
      let isSaveQueued = false;

      function queueSave(query: string): void {
        if (!saveFile || isSaveQueued || /^\s*select/i.test(query)) return;
        isSaveQueued = true;
        void Promise.resolve().then(() => {
          isSaveQueued = false;
          saveFile(exportFile(sqlite));
        });
      }

      return drizzle(sqlite, { logger: { logQuery: queueSave } });
    },
  };
}

function exportFile(sqlite: Database): Uint8Array {
  const file = sqlite.export();
  // `export` reopens the connection, which resets its pragmas.
  sqlite.run('PRAGMA foreign_keys = ON');
  return file;
}
