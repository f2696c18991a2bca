import type { DocumentPicker } from '../../app/services/DocumentPicker';
import type { FileStorage } from '../../app/services/FileStorage';

export interface FakeDocumentPicker extends DocumentPicker {
  enqueueDocument(bytes: Uint8Array): void;
}

/** With no document enqueued, a pick goes to interactivePicker, or is cancelled if there is none. */
export function createFakeDocumentPicker(
  files: FileStorage,
  interactivePicker?: DocumentPicker,
): FakeDocumentPicker {
  const documents: Uint8Array[] = [];
  return {
    async pickDocument(destinationPath) {
      const bytes = documents.shift();
      if (!bytes) {
        return interactivePicker?.pickDocument(destinationPath) ?? 'cancelled';
      }
      await files.writeFile(destinationPath, bytes);
      return 'picked';
    },
    enqueueDocument(bytes) {
      documents.push(bytes);
    },
  };
}
