import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { openIndexedDbFiles } from '../../dev/preview/adapters/indexedDbFiles';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { createDirectoryFiles } from './directoryFiles';

const PHOTO_PATH = 'family/photos/toast.jpg';

describe.each([
  ['a directory', async () => createDirectoryFiles(createTemporaryDirectory())],
  ['IndexedDB', () => openIndexedDbFiles(randomUUID())],
])('FileStorage on %s', (_name, openFiles) => {
  async function openFilesWithPhoto() {
    const files = await openFiles();
    await files.writeFile(PHOTO_PATH, Uint8Array.of(1, 2, 3, 4));
    return files;
  }

  test('writeFile replaces the whole file', async () => {
    const files = await openFilesWithPhoto();

    await files.writeFile(PHOTO_PATH, Uint8Array.of(9));

    expect([...(await files.readFile(PHOTO_PATH))]).toEqual([9]);
  });

  test('appendFile adds bytes at the end', async () => {
    const files = await openFilesWithPhoto();

    await files.appendFile(PHOTO_PATH, Uint8Array.of(5));

    expect([...(await files.readFile(PHOTO_PATH))]).toEqual([1, 2, 3, 4, 5]);
  });

  test.each([
    { offset: 1, length: 2, expectedBytes: [2, 3] },
    { offset: 3, length: 5, expectedBytes: [4] },
    { offset: 4, length: 5, expectedBytes: [] },
    { offset: 0, length: 0, expectedBytes: [] },
  ])(
    'readFileRange at $offset for $length bytes returns $expectedBytes',
    async ({ offset, length, expectedBytes }) => {
      const files = await openFilesWithPhoto();

      expect([...(await files.readFileRange(PHOTO_PATH, offset, length))]).toEqual(expectedBytes);
    },
  );

  test('getFileSize returns the byte count', async () => {
    const files = await openFilesWithPhoto();

    expect(await files.getFileSize(PHOTO_PATH)).toBe(4);
  });

  test('reading a missing file rejects', async () => {
    const files = await openFiles();

    await expect(files.readFile('missing.jpg')).rejects.toThrow('missing.jpg');
  });

  test('appending to a missing file rejects', async () => {
    const files = await openFiles();

    await expect(files.appendFile('missing.jpg', Uint8Array.of(1))).rejects.toThrow('missing.jpg');
  });

  test('listFiles omits subdirectories', async () => {
    const files = await openFilesWithPhoto();
    await files.writeFile('family/backup.zip', Uint8Array.of(1));

    expect(await files.listFiles('family')).toEqual(['backup.zip']);
  });

  test('deleting a directory deletes its descendants', async () => {
    const files = await openFilesWithPhoto();

    await files.deletePath('family');

    expect(await files.listFiles('family/photos')).toEqual([]);
  });

  test('deleting a missing path keeps files whose path starts with it', async () => {
    const files = await openFilesWithPhoto();

    await files.deletePath('family/photo');

    expect(await files.listFiles('family/photos')).toEqual(['toast.jpg']);
  });
});
