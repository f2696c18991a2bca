import type { FileStorage } from '../../services/FileStorage';
import { getFamilyStorageName } from '../../storage/familyStorage';

// The receiving app can read a shared file after the share sheet has closed, so the file stays
// until the next one of its kind, the next launch, or the deletion of the history or the account.

type SharedFileKind = 'backup' | 'csv' | 'snapshot' | 'restore';

function getSharedDirectory(familyId: string): string {
  return `${getFamilyStorageName(familyId)}/shared`;
}

/** Deletes the previous file of kind, and returns the directory for the next one. */
export async function prepareSharedDirectory(
  files: FileStorage,
  familyId: string,
  kind: SharedFileKind,
): Promise<string> {
  const directory = `${getSharedDirectory(familyId)}/${kind}`;
  await files.deletePath(directory);
  return directory;
}

export function deleteSharedFiles(files: FileStorage, familyId: string): Promise<void> {
  return files.deletePath(getSharedDirectory(familyId));
}
