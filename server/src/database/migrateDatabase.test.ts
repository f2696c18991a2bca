import { addCleanup } from '../../../test/cleanup';
import { createTemporaryDatabase } from '../../../test/server/temporaryDatabase';
import { createDatabase } from './createDatabase';
import { migrateDatabase } from './migrateDatabase';

test('two instances can migrate an empty database at once', async () => {
  const { url, drop } = await createTemporaryDatabase();
  addCleanup(drop);
  const database = createDatabase(url);
  addCleanup(() => database.destroy());

  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

  expect(await database.selectFrom('families').select('id').execute()).toEqual([]);
});
