import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { createIndexedDbDatabases } from '../../dev/preview/adapters/indexedDbDatabases';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { createSqliteDatabases } from './sqliteDatabases';

const TOAST_CHANGE = { tableId: 'foods', rowId: 'toast', json: '{"name":"Toast"}' };
const TOAST_ROW = { rowId: 'toast', json: '{"name":"Toast"}' };

describe.each([
  ['SQLite', () => createSqliteDatabases(createTemporaryDirectory())],
  ['IndexedDB', () => createIndexedDbDatabases(randomUUID())],
])('Database on %s', (_name, createDatabases) => {
  async function openDatabaseWithToast() {
    const databases = createDatabases();
    const database = await databases.openDatabase('family');
    await database.writeRows([TOAST_CHANGE]);
    return { databases, database };
  }

  test('a table that was never written has no rows', async () => {
    const { database } = await openDatabaseWithToast();

    expect(await database.readRows('menus')).toEqual([]);
  });

  test('a row persists after the database is reopened', async () => {
    const { databases, database } = await openDatabaseWithToast();

    await database.close();
    const reopenedDatabase = await databases.openDatabase('family');

    expect(await reopenedDatabase.readRows('foods')).toEqual([TOAST_ROW]);
  });

  test('writing an existing rowId replaces the row', async () => {
    const { database } = await openDatabaseWithToast();

    await database.writeRows([{ ...TOAST_CHANGE, json: '"Crème 🍞"' }]);

    expect(await database.readRows('foods')).toEqual([{ rowId: 'toast', json: '"Crème 🍞"' }]);
  });

  test('null json deletes the row', async () => {
    const { database } = await openDatabaseWithToast();

    await database.writeRows([{ ...TOAST_CHANGE, json: null }]);

    expect(await database.readRows('foods')).toEqual([]);
  });

  test('an empty batch changes nothing', async () => {
    const { database } = await openDatabaseWithToast();

    await database.writeRows([]);

    expect(await database.readRows('foods')).toEqual([TOAST_ROW]);
  });

  test('a batch with an invalid change commits nothing', async () => {
    const { database } = await openDatabaseWithToast();

    const write = database.writeRows([
      { ...TOAST_CHANGE, json: null },
      { ...TOAST_CHANGE, rowId: null },
    ]);

    await expect(write).rejects.toBeDefined();
    expect(await database.readRows('foods')).toEqual([TOAST_ROW]);
  });

  test('a batch of 5,000 rows is written whole', async () => {
    const { database } = await openDatabaseWithToast();
    const changes = Array.from({ length: 5000 }, (_, index) => ({
      tableId: 'plates',
      rowId: String(index),
      json: '{}',
    }));

    await database.writeRows(changes);

    expect(await database.readRows('plates')).toHaveLength(5000);
  });

  test('databases with different names share no rows', async () => {
    const { databases } = await openDatabaseWithToast();

    const otherDatabase = await databases.openDatabase('other-family');

    expect(await otherDatabase.readRows('foods')).toEqual([]);
  });

  test('a deleted database reopens empty', async () => {
    const { databases, database } = await openDatabaseWithToast();
    await database.close();

    await databases.deleteDatabase('family');

    const reopenedDatabase = await databases.openDatabase('family');
    expect(await reopenedDatabase.readRows('foods')).toEqual([]);
  });

  test('deleting a missing database succeeds', async () => {
    await expect(createDatabases().deleteDatabase('missing')).resolves.toBeUndefined();
  });
});
