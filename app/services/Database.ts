export interface StoredRow {
  rowId: string;
  json: string;
}

export interface RowChange {
  tableId: string;
  rowId: string;
  /** null deletes the row. */
  json: string | null;
}

export interface Database {
  /** Returns the rows of tableId in no defined order; none for a table that was never written. */
  readRows(tableId: string): Promise<StoredRow[]>;
  /** Commits all changes durably, or none of them. */
  writeRows(changes: RowChange[]): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseProvider {
  /** Creates the database if it does not exist. name holds letters, digits and hyphens. */
  openDatabase(name: string): Promise<Database>;
  /** Erases a database that is not open. Succeeds if it does not exist. */
  deleteDatabase(name: string): Promise<void>;
}
