import type { Database, RowChange } from '../services/Database';

type SqlStatement = [sql: string, parameters: string[]];

/** The part of op-sqlite's DB that the app uses. */
export interface SqliteConnection {
  execute(sql: string, parameters?: string[]): Promise<{ rows: Record<string, unknown>[] }>;
  /** Runs statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<unknown>;
  closeAsync(): Promise<void>;
}

const CREATE_TABLE_SQL = `
  CREATE TABLE IF NOT EXISTS store_rows (
    table_id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (table_id, row_id)
  )`;
const SELECT_ROWS_SQL = 'SELECT row_id, json FROM store_rows WHERE table_id = ?';
const UPSERT_ROW_SQL =
  'INSERT OR REPLACE INTO store_rows (table_id, row_id, json) VALUES (?, ?, ?)';
const DELETE_ROW_SQL = 'DELETE FROM store_rows WHERE table_id = ? AND row_id = ?';

/** Takes ownership of connection, and closes it if the schema cannot be created. */
export async function openSqliteDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    // FULL flushes each commit to disk before the write resolves.
    await connection.execute('PRAGMA synchronous = FULL');
    await connection.execute(CREATE_TABLE_SQL);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return {
    async readRows(tableId) {
      const { rows } = await connection.execute(SELECT_ROWS_SQL, [tableId]);
      return rows.map((row) => ({ rowId: row.row_id as string, json: row.json as string }));
    },
    async writeRows(changes) {
      // op-sqlite rejects an empty batch.
      if (changes.length > 0) {
        await connection.executeBatch(changes.map(createStatement));
      }
    },
    close: () => connection.closeAsync(),
  };
}

function createStatement({ tableId, rowId, json }: RowChange): SqlStatement {
  return json === null
    ? [DELETE_ROW_SQL, [tableId, rowId]]
    : [UPSERT_ROW_SQL, [tableId, rowId, json]];
}
