import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBackedUpFamily, createBackup, PHOTOS, restoreBytes } from '../../../test/backups';
import { buildFood } from '../../../test/builders';
import { readPlates } from '../../../test/meals';
import { loadInsights } from '../insights/loadInsights';
import { deleteAllPlates, editPlate } from '../journal/editPlates';
import { countPlates } from '../journal/journalTables';
import { getPlateKey } from '../journal/plate';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { MENU_TEMPLATES } from '../menus/menuTemplates';
import { updateFamily } from '../settings/family';
import { PARENT_OUTBOX } from '../sync/parentOutbox';

const RANGE = { startDate: '2026-12-01', endDate: '2027-01-12' };
const PLATE = { mealDate: '2027-01-11', chosenFoodIds: ['toast'], note: 'Tired' };
const FULL_SETUP = {
  foods: ['toast', 'milk', 'peas'].map((id, index) => ({ id, image: PHOTOS[index] })),
  savedMenus: [{ title: 'Mornings', sections: [{ name: 'Main', foodIds: ['toast'] }] }],
  generatedPlates: { count: 40 },
};

test('restoring twice on a new phone gives 40 plates, 3 photos and the same insights', async () => {
  const { parent, newParent, backupBytes } = await createBackedUpFamily(FULL_SETUP);

  await restoreBytes(newParent, backupBytes);
  await restoreBytes(newParent, backupBytes);

  const photos = await Promise.all(PHOTOS.map(newParent.images.readImage));
  expect(countPlates(newParent.store)).toBe(40);
  expect(photos.map((bytes) => strFromU8(bytes))).toEqual(['photo 0', 'photo 1', 'photo 2']);
  expect(await loadInsights(newParent.store, RANGE)).toEqual(
    await loadInsights(parent.store, RANGE),
  );
});

test('every field of every plate is restored', async () => {
  const { parent, newParent, backupBytes } = await createBackedUpFamily(FULL_SETUP);

  await restoreBytes(newParent, backupBytes);

  expect(await readPlates(newParent)).toEqual(await readPlates(parent));
});

test('the second restore writes nothing', async () => {
  const { newParent, backupBytes } = await createBackedUpFamily(FULL_SETUP);
  await restoreBytes(newParent, backupBytes);
  newParent.services.databases.setFailingOperations(['write']);

  expect(await restoreBytes(newParent, backupBytes)).toEqual({
    addedPlateCount: 0,
    addedFoodCount: 0,
    addedMenuCount: 0,
    addedPhotoCount: 0,
    filledCount: 0,
  });
});

test('a deleted plate is restored', async () => {
  const { parent, backupBytes } = await createBackedUpFamily({ plates: [PLATE] });
  await deleteAllPlates(parent.store);

  await restoreBytes(parent, backupBytes);

  expect(await readPlates(parent)).toMatchObject([{ note: 'Tired' }]);
});

test.each([
  ['an empty note is filled', '', 'Tired'],
  ['an edited note is kept', 'Had a cold', 'Had a cold'],
])('%s', async (_title, note, expectedNote) => {
  const { parent, backupBytes } = await createBackedUpFamily({ plates: [PLATE] });
  const [plate] = await readPlates(parent);
  await editPlate(parent.store, getPlateKey(plate), () => ({ note }));

  await restoreBytes(parent, backupBytes);

  expect(await readPlates(parent)).toMatchObject([{ note: expectedNote }]);
});

test('a free kitchen takes all 25 foods of a backup', async () => {
  const foods = Array.from({ length: 25 }, (_, index) => buildFood({ name: `Food ${index}` }));
  const { newParent, backupBytes } = await createBackedUpFamily({ foods });

  await restoreBytes(newParent, backupBytes);

  expect(newParent.store.getRecords(KITCHEN_ITEMS)).toHaveLength(25);
});

test('a restore leaves the outbox unchanged', async () => {
  const { newParent, backupBytes } = await createBackedUpFamily(FULL_SETUP);
  newParent.services.network.setOffline(true);
  await updateFamily(newParent, { childNickname: 'Sammy' });
  const expectedEntries = newParent.store.getRecords(PARENT_OUTBOX);

  await restoreBytes(newParent, backupBytes);

  expect(newParent.store.getRecords(PARENT_OUTBOX)).toEqual(expectedEntries);
});

test('a photo that contains zip signatures is restored whole', async () => {
  const { parent, newParent } = await createBackedUpFamily(FULL_SETUP);
  const signatures = [0x50, 0x4b, 3, 4, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 1, 2, 0x50, 0x4b, 5, 6];
  await parent.images.writeImage(PHOTOS[0], new Uint8Array(signatures));

  await restoreBytes(newParent, await createBackup(parent));

  expect([...(await newParent.images.readImage(PHOTOS[0]))]).toEqual(signatures);
});

test('a backup from a phone that lacks one photo restores the others', async () => {
  const { parent, newParent } = await createBackedUpFamily(FULL_SETUP);
  await parent.images.deleteImage(PHOTOS[0]);

  const counts = await restoreBytes(newParent, await createBackup(parent));

  expect(counts).toMatchObject({ addedPlateCount: 40, addedPhotoCount: 2 });
});

test('a backup that was unzipped and compressed again as a directory restores', async () => {
  const { newParent, backupBytes } = await createBackedUpFamily(FULL_SETUP);

  const counts = await restoreBytes(newParent, zipSync({ 'Zoë’s backup': unzipSync(backupBytes) }));

  expect(counts).toMatchObject({ addedPlateCount: 40, addedPhotoCount: 3 });
});

// Families keep their backups for years, so this fixture is never regenerated.
test('a backup in format 1 restores', async () => {
  const { newParent } = await createBackedUpFamily();
  const bytes = readFileSync(join(__dirname, '../../../test/fixtures/backup-format-1.zip'));

  const counts = await restoreBytes(newParent, bytes);

  expect(counts).toEqual({
    addedPlateCount: 2,
    addedFoodCount: 3,
    addedMenuCount: 1,
    addedPhotoCount: 1,
    filledCount: 0,
  });
  expect(newParent.store.getRecord(KITCHEN_ITEMS, 'toast').food).toMatchObject({
    name: 'خبز',
    servingNote: 'No crusts',
    image: PHOTOS[0],
  });
  expect(newParent.store.getRecords(MENU_TEMPLATES)).toMatchObject([
    { title: 'Mornings', sections: [{ name: 'Main', foodIds: ['toast', 'milk'] }] },
  ]);
  expect(await readPlates(newParent)).toMatchObject([
    {
      menu: { mealDate: '2026-12-31', sections: [{ foods: [{ name: 'خبز' }, { name: 'Peas' }] }] },
      choice: { selections: [{ foodIds: ['toast'] }] },
      note: 'Tired 🙂',
      consumptionStatuses: { toast: 'some' },
    },
    { menu: { mealDate: '2027-01-11' }, choice: { selections: [] } },
  ]);
});
