import { constants, createReadStream, existsSync } from 'node:fs';
import { appendFile, mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import type { FileStorage } from '../../app/services/FileStorage';

export function createDirectoryFiles(rootDirectory: string): FileStorage {
  function resolvePath(path: string): string {
    return join(rootDirectory, path);
  }

  return {
    readFile: async (path) => new Uint8Array(await readFile(resolvePath(path))),
    async readFileRange(path, offset, length) {
      const stream = createReadStream(resolvePath(path), { start: offset, end: offset + length });
      // end is inclusive and cannot be below start, so one extra byte is read and dropped.
      return new Uint8Array((await buffer(stream)).subarray(0, length));
    },
    getFileSize: async (path) => (await stat(resolvePath(path))).size,
    async writeFile(path, bytes) {
      await mkdir(dirname(resolvePath(path)), { recursive: true });
      await writeFile(resolvePath(path), bytes);
    },
    appendFile: (path, bytes) =>
      appendFile(resolvePath(path), bytes, { flag: constants.O_WRONLY | constants.O_APPEND }),
    async listFiles(directory) {
      if (!existsSync(resolvePath(directory))) {
        return [];
      }
      const entries = await readdir(resolvePath(directory), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    deletePath: (path) => rm(resolvePath(path), { recursive: true, force: true }),
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
  };
}
