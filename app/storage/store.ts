import type { Database, DatabaseProvider } from '../services/Database';
import {
  createReader,
  VALUES_TABLE,
  type Identified,
  type Reader,
  type Table,
} from './definitions';
import { migrateDatabase } from './migrations';
import { createObservable, type Observable } from './observable';
import { createRecordCache } from './recordCache';
import { createSerialQueue } from './serialQueue';
import { collectChanges, type Transaction } from './transaction';

/**
 * A device database with its loaded tables in memory. Memory changes only after the disk has, so
 * whatever a screen reads is already saved. getState returns a new Reader after each change.
 */
export interface Store extends Reader, Observable<Reader> {
  /** Commits the changes of the synchronous update atomically, or rejects and changes nothing. */
  write<Result>(update: (transaction: Transaction) => Result): Promise<Result>;
  loadTables(tables: Table<Identified>[]): Promise<void>;
  isTableLoaded(table: Table<Identified>): boolean;
  /** Returns the records of table without keeping them in memory, for a pass over the whole journal. */
  scanTable<Item extends Identified>(table: Table<Item>): Promise<readonly Item[]>;
  /** Waits for the pending writes. Later writes reject. */
  close(): Promise<void>;
}

/** Opens the database name with tables loaded. Rejects if a read fails, leaving its rows unchanged. */
export async function openStore(
  databases: DatabaseProvider,
  name: string,
  tables: Table<Identified>[],
): Promise<Store> {
  const database = await databases.openDatabase(name);
  try {
    await migrateDatabase(database);
    const store = createStore(database, name);
    await store.loadTables([VALUES_TABLE, ...tables]);
    return store;
  } catch (error) {
    await database.close();
    throw error;
  }
}

function createStore(database: Database, name: string): Store {
  const cache = createRecordCache();
  const reader = createReader(cache);
  const latestReader = createObservable(reader);
  const runSerially = createSerialQueue();
  let isClosed = false;

  function runWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return isClosed ? Promise.reject(new Error(`Database ${name} is closed`)) : runSerially(task);
  }

  async function write<Result>(update: (transaction: Transaction) => Result): Promise<Result> {
    const { result, changes } = collectChanges(reader, update);
    const effectiveChanges = changes.filter(cache.isChanged);
    if (effectiveChanges.length > 0) {
      await database.writeRows(effectiveChanges);
      cache.applyChanges(effectiveChanges);
      latestReader.setState({ ...reader });
    }
    return result;
  }

  async function loadTables(tables: Table<Identified>[]): Promise<void> {
    const missingIds = new Set(tables.map(({ id }) => id).filter((id) => !cache.hasTable(id)));
    for (const tableId of missingIds) {
      cache.addTable(tableId, await database.readRows(tableId));
    }
    if (missingIds.size > 0) latestReader.setState({ ...reader });
  }

  async function scanTable<Item extends Identified>(table: Table<Item>): Promise<readonly Item[]> {
    if (cache.hasTable(table.id)) return cache.getRecords(table);
    const rows = await database.readRows(table.id);
    return rows.map((row) => JSON.parse(row.json) as Item);
  }

  return {
    ...reader,
    getState: latestReader.getState,
    addListener: latestReader.addListener,
    write: (update) => runWhileOpen(() => write(update)),
    loadTables: (tables) => runWhileOpen(() => loadTables(tables)),
    isTableLoaded: (table) => cache.hasTable(table.id),
    scanTable: (table) => runWhileOpen(() => scanTable(table)),
    async close() {
      if (isClosed) return;
      isClosed = true;
      await runSerially(() => database.close());
    },
  };
}
