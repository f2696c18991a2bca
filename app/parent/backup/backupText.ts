import { formatCount } from '../formatCount';
import { BackupError, type BackupErrorCode } from './BackupError';
import { MAX_BACKUP_MEGABYTES } from './backupFormat';
import type { RestoreCounts } from './importBackup';

const RESTORE_MESSAGES: Record<BackupErrorCode, string> = {
  truncated: 'This file is incomplete. Download or copy it again, then restore.',
  damaged: 'This backup is damaged. Try another copy of it, or an earlier backup.',
  foreign: 'This file isn’t a Child Meal Menu backup. Choose the zip file that Save a backup made.',
  newerFormat: 'This backup is from a newer version of the app. Update the app, then restore.',
  tooLarge: `This backup is larger than ${MAX_BACKUP_MEGABYTES} MB unpacked, the most that the app can restore.`,
};

export const STORAGE_FAILURE_MESSAGE = 'Check that this phone has free space, then try again.';

export function describeRestoreError(error: unknown): string {
  return error instanceof BackupError ? RESTORE_MESSAGES[error.code] : STORAGE_FAILURE_MESSAGE;
}

export function describeSaveError(error: unknown): string {
  return error instanceof BackupError
    ? `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Delete old plates or foods that have photos, then try again.`
    : STORAGE_FAILURE_MESSAGE;
}

/** Returns "Added 40 plates, 12 foods and 3 photos." */
export function describeRestoreCounts(counts: RestoreCounts): string {
  const { addedPlateCount, addedFoodCount, addedMenuCount, addedPhotoCount, filledCount } = counts;
  const additions = [
    addedPlateCount > 0 && formatCount(addedPlateCount, 'plate'),
    addedFoodCount > 0 && formatCount(addedFoodCount, 'food'),
    addedMenuCount > 0 && formatCount(addedMenuCount, 'saved menu'),
    addedPhotoCount > 0 && formatCount(addedPhotoCount, 'photo'),
  ].filter(Boolean);
  const list = [additions.slice(0, -1).join(', '), additions.at(-1)].filter(Boolean).join(' and ');
  const sentences = [
    list && `Added ${list}.`,
    filledCount > 0 && 'Filled in details that were empty.',
  ].filter(Boolean);
  return sentences.join(' ') || 'Everything in this backup was already on this phone.';
}
