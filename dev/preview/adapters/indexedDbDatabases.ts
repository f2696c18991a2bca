import { deleteDB, openDB, type DBSchema } from 'idb';
import type { Database, DatabaseProvider, StoredRow } from '../../../app/services/Database';

interface RowSchema extends DBSchema {
  rows: {
    key: [tableId: string, rowId: string];
    value: StoredRow & { tableId: string };
    indexes: { tableId: string };
  };
}

/** namespace separates the devices that share one origin. */
export function createIndexedDbDatabases(namespace: string): DatabaseProvider {
  return {
    openDatabase: (name) => openDatabase(`${namespace}/databases/${name}`),
    deleteDatabase: (name) => deleteDB(`${namespace}/databases/${name}`),
  };
}

async function openDatabase(name: string): Promise<Database> {
  const connection = await openDB<RowSchema>(name, 1, {
    upgrade(database) {
      const store = database.createObjectStore('rows', { keyPath: ['tableId', 'rowId'] });
      store.createIndex('tableId', 'tableId');
    },
    // An open connection would block Start fresh from deleting the database.
    blocking: (): void => connection.close(),
  });
  return {
    async readRows(tableId) {
      const rows = await connection.getAllFromIndex('rows', 'tableId', tableId);
      return rows.map(({ rowId, json }) => ({ rowId, json }));
    },
    async writeRows(changes) {
      const transaction = connection.transaction('rows', 'readwrite', { durability: 'strict' });
      const requests: Promise<unknown>[] = [transaction.done];
      try {
        for (const { tableId, rowId, json } of changes) {
          requests.push(
            json === null
              ? transaction.store.delete([tableId, rowId])
              : transaction.store.put({ tableId, rowId, json }),
          );
        }
      } catch (error) {
        // IndexedDB commits the earlier requests if a later one throws synchronously.
        transaction.abort();
        await Promise.allSettled(requests);
        throw error;
      }
      await Promise.all(requests);
    },
    close: async () => connection.close(),
  };
}
