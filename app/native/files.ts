import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStorage } from '../services/FileStorage';
import { createSerialQueue } from '../storage/serialQueue';

/** Android's backup rules and FileProvider paths, in res/xml, name this directory. */
const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/storage`;
/** On the volume of STORAGE_DIRECTORY, so that moving it there is an atomic rename. */
const STAGING_PATH = `${DocumentDirectoryPath}/staged-file`;

/** react-native-fs passes bytes to native code only as base64. */
export function createFiles(): FileStorage {
  const runSerially = createSerialQueue();
  return {
    readFile: async (path) => toByteArray(await readFile(resolvePath(path), 'base64')),
    async readFileRange(path, offset, length) {
      // read rejects at the end of the file on Android, and takes length 0 as unlimited on iOS.
      const byteCount = Math.min(length, (await getFileSize(path)) - offset);
      if (byteCount <= 0) return new Uint8Array();
      return toByteArray(await read(resolvePath(path), byteCount, offset, 'base64'));
    },
    getFileSize,
    writeFile: (path, bytes) =>
      runSerially(async () => {
        await writeFile(STAGING_PATH, fromByteArray(bytes), 'base64');
        await moveIntoStorage(STAGING_PATH, path);
      }),
    appendFile: (path, bytes) => appendFile(resolvePath(path), fromByteArray(bytes), 'base64'),
    async listFiles(directory) {
      if (!(await exists(resolvePath(directory)))) return [];
      const entries = await readDir(resolvePath(directory));
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    deletePath: (path) => deleteIfPresent(resolvePath(path)),
    getUri: getFileUri,
  };
}

export function getFileUri(path: string): string {
  return `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

/** Moves the file at absoluteSourcePath to the FileStorage path, and replaces any file there. */
export async function moveIntoStorage(absoluteSourcePath: string, path: string): Promise<void> {
  const absolutePath = resolvePath(path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  // On iOS, moveFile rejects if the destination exists.
  await deleteIfPresent(absolutePath);
  await moveFile(absoluteSourcePath, absolutePath);
}

function resolvePath(path: string): string {
  return `${STORAGE_DIRECTORY}/${path}`;
}

async function getFileSize(path: string): Promise<number> {
  return (await stat(resolvePath(path))).size;
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}
