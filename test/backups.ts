import { exportBackup } from '../app/parent/backup/exportBackup';
import { importBackup } from '../app/parent/backup/importBackup';
import { openBackup } from '../app/parent/backup/openBackup';
import type { ParentClient } from '../app/parent/parentClient';
import type { FileImage } from '../app/storage/imageStore';
import type { FamilySetup } from '../dev/demo/FamilySetup';
import { addParentPhone, createTestFamily } from './testFamily';

const BACKUP_PATH = 'backup.zip';

export const PHOTOS = [1, 2, 3].map((index): FileImage => ({
  type: 'photo',
  photoId: `00000000-0000-4000-8000-00000000000${index}`,
}));

export async function createBackup(parent: ParentClient): Promise<Uint8Array> {
  await exportBackup(parent, BACKUP_PATH);
  return parent.services.files.readFile(BACKUP_PATH);
}

export async function restoreBytes(parent: ParentClient, bytes: Uint8Array) {
  await parent.services.files.writeFile(BACKUP_PATH, bytes);
  return importBackup(parent, await openBackup(parent.services.files, BACKUP_PATH));
}

/** Returns a phone in the state of setup that stores PHOTOS, its backup, and a new phone. */
export async function createBackedUpFamily(setup: FamilySetup = {}) {
  const family = await createTestFamily({ stage: 'signedIn', ...setup });
  for (const [index, photo] of PHOTOS.entries()) {
    await family.parent.images.writeImage(photo, new TextEncoder().encode(`photo ${index}`));
  }
  const { phone: newPhone, parent: newParent } = await addParentPhone(family);
  return { ...family, backupBytes: await createBackup(family.parent), newPhone, newParent };
}
