import { UuidSchema } from '@child-meal-menu/contracts/primitives';
import { sql } from 'kysely';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import type { Database } from '../database/Database';
import type { Dependencies } from '../Dependencies';
import { deletePhotoDirectory, getPhotoDirectory, getPhotoPath } from './photoFiles';
import { listPhotoIds } from './photos';

/** Deletes photos uploaded before cutoff that no menu refers to, and files that have no row. */
export async function deleteUnusedPhotos(
  dependencies: Dependencies,
  cutoff: number,
): Promise<void> {
  const { imageDirectory } = dependencies.config;
  await mkdir(imageDirectory, { recursive: true });
  const familyIds = (await readdir(imageDirectory)).filter((name) => v.is(UuidSchema, name));
  for (const familyId of familyIds) {
    // The rows are committed first, so that a failure never leaves a row without its file.
    await deleteUnusedRows(dependencies, familyId, cutoff);
    await deleteOrphanedFiles(dependencies, familyId);
  }
}

function deleteUnusedRows(
  { database }: Dependencies,
  familyId: string,
  cutoff: number,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockFamily(transaction, familyId);
    const usedIds = sql<string>`(select unnest(photo_ids) from menus where family_id = ${familyId})`;
    await transaction
      .deleteFrom('photos')
      .where('family_id', '=', familyId)
      .where('uploaded_at', '<=', cutoff)
      .where('id', 'not in', usedIds)
      .execute();
  });
}

function deleteOrphanedFiles({ database, config }: Dependencies, familyId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (!(await lockFamily(transaction, familyId))) {
      return deletePhotoDirectory(config, familyId);
    }
    const photoIds = await listPhotoIds(transaction, familyId);
    const usedPaths = new Set(photoIds.map((id) => getPhotoPath(config, familyId, id)));
    const directory = getPhotoDirectory(config, familyId);
    const orphanedPaths = (await readdir(directory))
      .map((name) => path.join(directory, name))
      .filter((filePath) => !usedPaths.has(filePath));
    await Promise.all(orphanedPaths.map((filePath) => rm(filePath)));
  });
}

/** Excludes uploads and Sends without making devices sync. Returns false if the family is deleted. */
async function lockFamily(transaction: Database, familyId: string): Promise<boolean> {
  const family = await transaction
    .selectFrom('families')
    .select('id')
    .where('id', '=', familyId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return family !== undefined;
}
