import type { Services } from '../services/Services';

/** The name of a family's database and of its image directory. */
export function getFamilyStorageName(familyId: string): string {
  return `family-${familyId}`;
}

/** A tablet has its own name, so that unpairing never erases a journal kept on the same device. */
export function getTabletStorageName(familyId: string): string {
  return `tablet-${familyId}`;
}

export async function eraseStorage(services: Services, storageName: string): Promise<void> {
  await services.databases.deleteDatabase(storageName);
  await services.files.deletePath(storageName);
}
