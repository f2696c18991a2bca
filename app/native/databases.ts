import { openAsync, type DB } from '@op-engineering/op-sqlite';
import type { DatabaseProvider } from '../services/Database';
import { openSqliteDatabase } from './sqliteDatabase';

export const databases: DatabaseProvider = {
  openDatabase: async (name) => openSqliteDatabase(await openConnection(name)),
  // op-sqlite deletes a file only through a connection to it, which delete also closes.
  deleteDatabase: async (name) => (await openConnection(name)).delete(),
};

/** The file is in Library on iOS and in databases on Android. The system purges neither. */
function openConnection(name: string): Promise<DB> {
  return openAsync({ name: `${name}.sqlite` });
}
