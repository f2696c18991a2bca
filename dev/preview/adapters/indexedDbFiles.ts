import { openDB, type DBSchema } from 'idb';
import type { FileStorage } from '../../../app/services/FileStorage';

interface FileSchema extends DBSchema {
  files: { key: string; value: { path: string; blob: Blob } };
}

/** An image with this URI fails to load, as one with the URI of a missing file does. */
const MISSING_FILE_URI = 'data:,';

/** namespace separates the devices that share one origin. */
export async function openIndexedDbFiles(namespace: string): Promise<FileStorage> {
  const connection = await openDB<FileSchema>(`${namespace}/files`, 1, {
    upgrade: (database) => database.createObjectStore('files', { keyPath: 'path' }),
    // An open connection would block Start fresh from deleting the database.
    blocking: (): void => connection.close(),
  });
  // getUri is synchronous, so a handle to every Blob stays in memory.
  const storedFiles = await connection.getAll('files');
  const blobByPath = new Map(storedFiles.map(({ path, blob }) => [path, blob]));
  const uriByBlob = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobByPath.get(path);
    if (!blob) {
      throw new Error(`No file exists at path ${path}`);
    }
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await connection.put('files', { path, blob });
    blobByPath.set(path, blob);
  }

  function listDescendantPaths(directory: string): string[] {
    return [...blobByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    readFile: async (path) => readBlobBytes(getBlob(path)),
    readFileRange: async (path, offset, length) =>
      readBlobBytes(getBlob(path).slice(offset, offset + length)),
    getFileSize: async (path) => getBlob(path).size,
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    appendFile: async (path, bytes) => writeBlob(path, new Blob([getBlob(path), bytes.slice()])),
    listFiles: async (directory) =>
      listDescendantPaths(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    async deletePath(path) {
      for (const filePath of [path, ...listDescendantPaths(path)]) {
        await connection.delete('files', filePath);
        blobByPath.delete(filePath);
      }
    },
    getUri(path) {
      const blob = blobByPath.get(path);
      if (!blob) {
        return MISSING_FILE_URI;
      }
      const uri = uriByBlob.get(blob) ?? URL.createObjectURL(blob);
      uriByBlob.set(blob, uri);
      return uri;
    },
  };
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
