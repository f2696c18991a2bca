import { MAX_FAMILY_PHOTO_COUNT } from '@child-meal-menu/contracts/images';
import type { Database } from '../database/Database';
import type { FamilyWrite } from '../family/familyWrite';
import { ApiError } from '../http/ApiError';
import type { ServerConfig } from '../ServerConfig';
import { getPhotoPath, writePhotoFile } from './photoFiles';

export async function listPhotoIds(database: Database, familyId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('photos')
    .select('id')
    .where('family_id', '=', familyId)
    .execute();
  return rows.map(({ id }) => id);
}

/** A repeat of photoId keeps the first content and restarts its retention period. */
export async function savePhoto(
  { transaction, familyId, now }: FamilyWrite,
  config: ServerConfig,
  photoId: string,
  content: Buffer,
): Promise<void> {
  const storedIds = await listPhotoIds(transaction, familyId);
  if (!storedIds.includes(photoId)) {
    if (storedIds.length >= MAX_FAMILY_PHOTO_COUNT) {
      const message = `A family can store at most ${MAX_FAMILY_PHOTO_COUNT} photos`;
      throw new ApiError('image_limit_reached', message);
    }
    // Written before the commit, so that every row has its file.
    await writePhotoFile(getPhotoPath(config, familyId, photoId), content);
  }
  await transaction
    .insertInto('photos')
    .values({ family_id: familyId, id: photoId, uploaded_at: now })
    .onConflict((conflict) =>
      conflict.columns(['family_id', 'id']).doUpdateSet({ uploaded_at: now }),
    )
    .execute();
}

/** Throws image_missing unless the family has uploaded each of photoIds. */
export async function requirePhotos(
  { transaction, familyId }: FamilyWrite,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) {
    return;
  }
  const storedIds = await listPhotoIds(transaction, familyId);
  const missingIds = photoIds.filter((id) => !storedIds.includes(id));
  if (missingIds.length > 0) {
    throw new ApiError('image_missing', `Photos not uploaded: ${missingIds.join(', ')}`);
  }
}
