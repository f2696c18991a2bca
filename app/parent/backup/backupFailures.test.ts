import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createBackedUpFamily, PHOTOS, restoreBytes } from '../../../test/backups';
import { countPlates } from '../journal/journalTables';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { exportBackup } from './exportBackup';

const SETUP = {
  foods: [
    { id: 'toast', image: PHOTOS[0] },
    { id: 'milk', image: PHOTOS[1] },
  ],
  plates: [{ mealDate: '2027-01-11', chosenFoodIds: ['toast'], note: 'Tired' }],
};
const MONTH_ENTRY_NAME = 'plates/2027-01.json';
const OVERSIZE_BYTES = 500 * 1024 * 1024 + 1;

function replaceBytes(bytes, text, replacement) {
  return Buffer.from(Buffer.from(bytes).toString('latin1').replace(text, replacement), 'latin1');
}

/** Returns a zip with valid checksums. */
function editEntry(bytes, name, text, replacement) {
  const entries = unzipSync(bytes);
  return zipSync({
    ...entries,
    [name]: strToU8(strFromU8(entries[name]).replace(text, replacement)),
  });
}

function removeEntry(bytes, name) {
  return zipSync(unzipSync(bytes, { filter: (entry) => entry.name !== name }));
}

/** Sets the unpacked size in the last header of the central directory. */
function declareSize(bytes, size) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(size, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

async function countStoredItems({ store, services, familyId }) {
  const photoNames = await services.files.listFiles(`family-${familyId}/images`);
  return countPlates(store) + store.getRecords(KITCHEN_ITEMS).length + photoNames.length;
}

test.each([
  ['half of a backup', 'truncated', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['a backup without its last byte', 'truncated', (bytes) => bytes.slice(0, -1)],
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['a text file', 'foreign', () => strToU8('Date,Meal\r\n')],
  [
    'another app’s zip',
    'foreign',
    () => zipSync({ 'manifest.json': strToU8('{"formatVersion":1}') }),
  ],
  [
    'a backup in format 2',
    'newerFormat',
    (bytes) => editEntry(bytes, 'child-meal-menu.json', /.+/, '{"formatVersion":2}'),
  ],
  ['a changed byte in a note', 'damaged', (bytes) => replaceBytes(bytes, 'Tired', 'Fired')],
  [
    'a changed byte in the last photo',
    'damaged',
    (bytes) => replaceBytes(bytes, 'photo 1', 'photo 9'),
  ],
  ['a changed directory header', 'damaged', (bytes) => replaceBytes(bytes, 'PK\x01\x02', 'XXXX')],
  ['a missing month', 'damaged', (bytes) => removeEntry(bytes, MONTH_ENTRY_NAME)],
  ['invalid JSON', 'damaged', (bytes) => editEntry(bytes, 'kitchen.json', '[', '')],
  [
    'an unknown meal slot',
    'damaged',
    (bytes) => editEntry(bytes, MONTH_ENTRY_NAME, 'dinner', 'brunch'),
  ],
  [
    'a plate in the wrong month',
    'damaged',
    (bytes) => editEntry(bytes, MONTH_ENTRY_NAME, '2027-01', '2027-02'),
  ],
  [
    'a food index past the list',
    'damaged',
    (bytes) => editEntry(bytes, MONTH_ENTRY_NAME, '[0]', '[7]'),
  ],
  [
    'a path as a photo id',
    'damaged',
    (bytes) => editEntry(bytes, 'child-meal-menu.json', PHOTOS[0].photoId, '../x'),
  ],
  [
    'an entry that inflates past its size',
    'damaged',
    (bytes) => declareSize(zipSync(unzipSync(bytes)), 2),
  ],
  ['more than 500 MB unpacked', 'tooLarge', (bytes) => declareSize(bytes, OVERSIZE_BYTES)],
])('%s is refused as %s, and nothing changes', async (_title, code, transformBytes) => {
  const { newParent, backupBytes } = await createBackedUpFamily(SETUP);

  await expect(restoreBytes(newParent, transformBytes(backupBytes))).rejects.toMatchObject({
    code,
  });

  expect(await countStoredItems(newParent)).toBe(0);
});

test('a failed commit leaves no record and no photo', async () => {
  const { newParent, backupBytes } = await createBackedUpFamily(SETUP);
  newParent.services.databases.setFailingOperations(['write']);

  await expect(restoreBytes(newParent, backupBytes)).rejects.toThrow('database write failure');

  expect(await countStoredItems(newParent)).toBe(0);
});

test('saving more than 500 MB of photos is refused before anything is written', async () => {
  const { parent } = await createBackedUpFamily(SETUP);
  truncateSync(fileURLToPath(parent.images.getState()(PHOTOS[1])), OVERSIZE_BYTES);

  await expect(exportBackup(parent, 'large.zip')).rejects.toMatchObject({ code: 'tooLarge' });

  expect(await parent.services.files.getFileSize('large.zip')).toBe(0);
});
