import type { Database, DatabaseProvider } from '../../app/services/Database';

export type DatabaseOperation = 'read' | 'write';

export interface FaultyDatabases extends DatabaseProvider {
  /** Makes these operations reject in every database. An empty array restores them. */
  setFailingOperations(operations: DatabaseOperation[]): void;
  getOpenDatabaseCount(): number;
}

/** Wraps real databases with fault injection. */
export function createFaultyDatabases(realDatabases: DatabaseProvider): FaultyDatabases {
  let failingOperations: DatabaseOperation[] = [];
  const openDatabases = new Set<Database>();

  function throwIfFailing(operation: DatabaseOperation): void {
    if (failingOperations.includes(operation)) {
      throw new Error(`Injected database ${operation} failure`);
    }
  }

  return {
    async openDatabase(name) {
      const database = await realDatabases.openDatabase(name);
      openDatabases.add(database);
      return {
        async readRows(tableId) {
          throwIfFailing('read');
          return database.readRows(tableId);
        },
        async writeRows(changes) {
          throwIfFailing('write');
          await database.writeRows(changes);
        },
        async close() {
          await database.close();
          openDatabases.delete(database);
        },
      };
    },
    deleteDatabase: realDatabases.deleteDatabase,
    getOpenDatabaseCount: () => openDatabases.size,
    setFailingOperations(operations) {
      failingOperations = operations;
    },
  };
}
