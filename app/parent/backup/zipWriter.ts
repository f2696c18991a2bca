import { Zip, ZipPassThrough } from 'fflate';
import type { FileStorage } from '../../services/FileStorage';

interface ZipWriter {
  addEntry(name: string, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Appends each entry to the file at path as it is added. Entries are stored without compression:
 * photos do not shrink, and deflate in JavaScript would take most of the time.
 */
export async function createZipWriter(files: FileStorage, path: string): Promise<ZipWriter> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await files.appendFile(path, chunk);
    }
  }

  await files.writeFile(path, new Uint8Array());
  return {
    addEntry(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      return flushChunks();
    },
    close() {
      zip.end();
      return flushChunks();
    },
  };
}
