import type { FileStorage } from '../../app/services/FileStorage';
import type { ShareSheet } from '../../app/services/ShareSheet';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

type ShareResult = 'shared' | 'cancelled' | 'failed';

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: SharedFile[];
  /** "failed" makes the next shareFile reject. The default is "shared". */
  enqueueResult(result: ShareResult): void;
}

export function createFakeShareSheet(
  files: FileStorage,
  onShare?: (file: SharedFile) => void,
): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];
  const results: ShareResult[] = [];
  return {
    sharedFiles,
    async shareFile(path, mimeType) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      const file = { name, mimeType, bytes: await files.readFile(path) };
      const result = results.shift() ?? 'shared';
      if (result === 'failed') {
        throw new Error(`The share sheet failed for path ${path}`);
      }
      if (result === 'shared') {
        sharedFiles.push(file);
        onShare?.(file);
      }
      return result;
    },
    enqueueResult(result) {
      results.push(result);
    },
  };
}
