import type { ParentClient } from '../parentClient';
import { getFamily } from '../settings/family';
import { importBackup, type RestoreCounts } from './importBackup';
import { openBackup } from './openBackup';
import type { ProgressListener } from './progress';
import { prepareSharedDirectory } from './sharedFiles';

/**
 * Restores the file that the parent picks, or returns null if they cancel. Merged journals cannot
 * be separated again, so a backup with another nickname needs confirmNickname to resolve true.
 */
export async function restoreBackup(
  client: ParentClient,
  confirmNickname: (backupNickname: string) => Promise<boolean>,
  onProgress?: ProgressListener,
): Promise<RestoreCounts | null> {
  const { files, documentPicker } = client.services;
  const directory = await prepareSharedDirectory(files, client.familyId, 'restore');
  const path = `${directory}/backup.zip`;
  try {
    if ((await documentPicker.pickDocument(path)) === 'cancelled') return null;
    const backup = await openBackup(files, path);
    const backupNickname = backup.manifest.childNickname;
    const isSameChild = isSameNickname(backupNickname, getFamily(client.store).childNickname);
    if (!isSameChild && !(await confirmNickname(backupNickname))) return null;
    return await importBackup(client, backup, onProgress);
  } finally {
    await files.deletePath(directory);
  }
}

/** Ignores letter case and accents. */
function isSameNickname(nickname: string, other: string): boolean {
  return nickname.localeCompare(other, undefined, { sensitivity: 'base' }) === 0;
}
