import { sql } from 'kysely';
import type { Dependencies } from '../Dependencies';
import { deleteUnusedPhotos } from '../images/deleteUnusedPhotos';

const DAY_MS = 24 * 60 * 60_000;
export const CLEANUP_INTERVAL_MS = DAY_MS;
const MENU_RETENTION_MS = 30 * DAY_MS;
const REVOKED_DEVICE_RETENTION_MS = 30 * DAY_MS;
const UNUSED_PHOTO_RETENTION_MS = DAY_MS;
/** An expired code is kept, so that a delayed repeat of its request cannot replace a newer code. */
const EXPIRED_PAIR_CODE_RETENTION_MS = DAY_MS;
const ADVISORY_LOCK_KEY = sql`hashtext('cleanup')`;

/** Applies the retention periods. An advisory lock makes instances take turns. */
export function deleteExpiredData(dependencies: Dependencies): Promise<void> {
  return dependencies.database.connection().execute(async (connection) => {
    const lockedDependencies = { ...dependencies, database: connection };
    await sql`select pg_advisory_lock(${ADVISORY_LOCK_KEY})`.execute(connection);
    try {
      const now = dependencies.clock.now();
      await deleteExpiredRows(lockedDependencies, now);
      await deleteUnusedPhotos(lockedDependencies, now - UNUSED_PHOTO_RETENTION_MS);
    } finally {
      await sql`select pg_advisory_unlock(${ADVISORY_LOCK_KEY})`.execute(connection);
    }
  });
}

async function deleteExpiredRows({ database }: Dependencies, now: number): Promise<void> {
  await database
    .deleteFrom('menus')
    .where(sql`coalesce(answered_at, received_at)`, '<=', now - MENU_RETENTION_MS)
    .execute();
  await database
    .deleteFrom('devices')
    .where('revoked_at', '<=', now - REVOKED_DEVICE_RETENTION_MS)
    .execute();
  await database
    .deleteFrom('pair_codes')
    .where('expires_at', '<=', now - EXPIRED_PAIR_CODE_RETENTION_MS)
    .execute();
  await database.deleteFrom('sign_in_codes').where('expires_at', '<=', now).execute();
  await database.deleteFrom('rate_limits').where('expires_at', '<=', now).execute();
}
