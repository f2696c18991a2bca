import { getLocalDate } from '../../time/calendarDate';
import type { ParentClient } from '../parentClient';
import { prepareSharedDirectory } from './sharedFiles';

// A file name holds no text of the family's, so it is valid on every file system.
const EXPORT_FILES = {
  backup: { title: 'backup', extension: 'zip', mimeType: 'application/zip' },
  csv: { title: 'plates', extension: 'csv', mimeType: 'text/csv' },
  snapshot: { title: 'Snapshot', extension: 'pdf', mimeType: 'application/pdf' },
};

/** Calls writeFile with a dated path and opens the share sheet. A failure leaves no file behind. */
export async function shareExport(
  { services, familyId }: ParentClient,
  kind: keyof typeof EXPORT_FILES,
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const { files, shareSheet, clock } = services;
  const { title, extension, mimeType } = EXPORT_FILES[kind];
  const directory = await prepareSharedDirectory(files, familyId, kind);
  const path = `${directory}/Child-Meal-Menu-${title}-${getLocalDate(clock.now())}.${extension}`;
  try {
    await writeFile(path);
    await shareSheet.shareFile(path, mimeType);
  } catch (error) {
    await files.deletePath(directory);
    throw error;
  }
}
