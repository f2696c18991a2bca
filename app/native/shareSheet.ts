import Share from 'react-native-share';
import type { ShareSheet } from '../services/ShareSheet';
import { getFileUri } from './files';

/** On Android, a receiving app that sets no activity result is also reported as cancelled. */
export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    const result = await Share.open({ url: getFileUri(path), type: mimeType, failOnCancel: false });
    return result.success ? 'shared' : 'cancelled';
  },
};
