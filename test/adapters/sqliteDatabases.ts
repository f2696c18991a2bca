import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Database as WasmDatabase } from 'node-sqlite3-wasm';
import { openSqliteDatabase, type SqliteConnection } from '../../app/native/sqliteDatabase';
import type { DatabaseProvider } from '../../app/services/Database';

/** Runs the app's own SQL on SQLite files in directory. */
export function createSqliteDatabases(directory: string): DatabaseProvider {
  mkdirSync(directory, { recursive: true });
  return {
    openDatabase: async (name) => openSqliteDatabase(openConnection(join(directory, name))),
    deleteDatabase: async (name) => rmSync(join(directory, name), { force: true }),
  };
}

function openConnection(path: string): SqliteConnection {
  const database = new WasmDatabase(path);
  return {
    execute: async (sql, parameters) => ({ rows: database.all(sql, parameters) }),
    async executeBatch(statements) {
      database.exec('BEGIN');
      try {
        statements.forEach(([sql, parameters]) => database.run(sql, parameters));
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => database.close(),
  };
}
