import type { DatabaseProvider } from '../../app/services/Database';

export type DatabaseOperation = 'read' | 'write';

export interface FaultyDatabases extends DatabaseProvider {
  /** Makes these operations reject in every database. An empty array restores them. */
  setFailingOperations(operations: DatabaseOperation[]): void;
}

/** Wraps real databases with fault injection. */
export function createFaultyDatabases(realDatabases: DatabaseProvider): FaultyDatabases {
  let failingOperations: DatabaseOperation[] = [];

  function throwIfFailing(operation: DatabaseOperation): void {
    if (failingOperations.includes(operation)) {
      throw new Error(`Injected database ${operation} failure`);
    }
  }

  return {
    async openDatabase(name) {
      const database = await realDatabases.openDatabase(name);
      return {
        async readRows(tableId) {
          throwIfFailing('read');
          return database.readRows(tableId);
        },
        async writeRows(changes) {
          throwIfFailing('write');
          await database.writeRows(changes);
        },
        close: database.close,
      };
    },
    deleteDatabase: realDatabases.deleteDatabase,
    setFailingOperations(operations) {
      failingOperations = operations;
    },
  };
}
