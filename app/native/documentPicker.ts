import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '../services/DocumentPicker';
import { moveIntoStorage } from './files';

export const documentPicker: DocumentPicker = {
  async pickDocument(destinationPath) {
    const uri = await pickUri();
    if (uri === null) return 'cancelled';
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'picked-document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    await moveIntoStorage(decodeURIComponent(copy.localUri), destinationPath);
    return 'picked';
  },
};

/** Returns null if cancelled. It sets no type filter, because providers label ZIP files differently. */
async function pickUri(): Promise<string | null> {
  try {
    const [document] = await pick();
    return document.uri;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
