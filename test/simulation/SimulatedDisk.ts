import type { Database, DatabaseProvider, RowChange } from '../../app/services/Database';
import { VALUES_TABLE, type Value } from '../../app/storage/definitions';

export class InjectedDiskError extends Error {}

/** A device's databases, in memory. They outlive the app's process, unlike its pending writes. */
export class SimulatedDisk implements DatabaseProvider {
  /** The number of upcoming writes that fail. */
  failingWriteCount = 0;
  /** The number of writes that commit before the process is killed. */
  writeCountUntilKill = Infinity;
  private readonly rowsByDatabase = new Map<string, Map<string, RowChange>>();

  isProcessKilled() {
    return this.writeCountUntilKill === 0;
  }

  openDatabase = async (name: string): Promise<Database> => {
    const rows = this.rowsByDatabase.get(name) ?? new Map();
    this.rowsByDatabase.set(name, rows);
    return {
      readRows: async (tableId) =>
        [...rows.values()].filter((row) => row.tableId === tableId && row.json !== null),
      writeRows: async (changes) => {
        this.admitWrite();
        changes.forEach((change) => rows.set(`${change.tableId}/${change.rowId}`, change));
      },
      close: async () => {},
    };
  };

  deleteDatabase = async (name: string) => {
    this.admitWrite();
    this.rowsByDatabase.delete(name);
  };

  getValue<Content>(databaseName: string, value: Value<Content>): Content {
    const row = this.rowsByDatabase.get(databaseName)?.get(`${VALUES_TABLE.id}/${value.id}`);
    return row ? JSON.parse(row.json).content : value.defaultContent;
  }

  eraseDatabases() {
    this.rowsByDatabase.clear();
  }

  private admitWrite() {
    if (this.isProcessKilled()) throw new InjectedDiskError('The process was killed');
    if (this.failingWriteCount > 0) {
      this.failingWriteCount -= 1;
      throw new InjectedDiskError('The write failed');
    }
    this.writeCountUntilKill -= 1;
  }
}
