import { addCleanup } from '../../test/cleanup';
import { createTestServices } from '../../test/testDevice';
import { migrateDatabase } from './migrations';

async function openDatabaseAtVersion(version) {
  const database = await createTestServices().databases.openDatabase('test');
  addCleanup(database.close);
  await database.writeRows([
    { tableId: 'format', rowId: 'version', json: String(version) },
    { tableId: 'numbers', rowId: 'a', json: '1' },
  ]);
  return database;
}

async function appendZero(database) {
  const rows = await database.readRows('numbers');
  return rows.map(({ rowId, json }) => ({ tableId: 'numbers', rowId, json: `${json}0` }));
}

test('a migration runs once', async () => {
  const database = await openDatabaseAtVersion(1);

  await migrateDatabase(database, [appendZero]);
  await migrateDatabase(database, [appendZero]);

  expect(await database.readRows('numbers')).toEqual([{ rowId: 'a', json: '10' }]);
});

test('only the migrations after the stored version run', async () => {
  const database = await openDatabaseAtVersion(2);

  await migrateDatabase(database, [appendZero, appendZero, appendZero]);

  expect(await database.readRows('numbers')).toEqual([{ rowId: 'a', json: '100' }]);
});

test('a database of a newer format version is refused', async () => {
  const database = await openDatabaseAtVersion(3);

  await expect(migrateDatabase(database, [appendZero])).rejects.toThrow('at most 2, found 3');
});
