import { sql } from 'kysely';
import { createRevokedError, type FamilyDevice } from '../auth/authenticate';
import type { Database } from '../database/Database';
import type { Dependencies } from '../Dependencies';
import { FAMILY_CHANGED_CHANNEL } from '../events/channels';

/** A transaction that holds the lock of one family. */
export interface FamilyWrite {
  transaction: Database;
  familyId: string;
  /** The family's revision once the transaction commits. */
  revision: number;
  now: number;
}

/** Runs applyChanges under the family's lock. If it throws, nothing changes and no one is notified. */
export function writeToFamily<Result>(
  { database, clock }: Dependencies,
  familyId: string,
  applyChanges: (write: FamilyWrite) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const revision = await incrementRevision(transaction, familyId);
    if (revision === undefined) {
      throw createRevokedError();
    }
    return applyChanges({ transaction, familyId, revision, now: clock.now() });
  });
}

/** Like writeToFamily, but refuses a device that was revoked after its request was authorized. */
export function writeAsDevice<Result>(
  dependencies: Dependencies,
  device: FamilyDevice,
  applyChanges: (write: FamilyWrite) => Promise<Result>,
): Promise<Result> {
  return writeToFamily(dependencies, device.familyId, async (write) => {
    await write.transaction
      .selectFrom('devices')
      .select('id')
      .where('id', '=', device.id)
      .where('revoked_at', 'is', null)
      .executeTakeFirstOrThrow(() => createRevokedError());
    return applyChanges(write);
  });
}

/**
 * Locks the family until the transaction ends, so that revisions commit in order, and notifies
 * every instance on commit. Returns the new revision, or undefined if the family was deleted.
 */
export async function incrementRevision(
  transaction: Database,
  familyId: string,
): Promise<number | undefined> {
  const { rows } = await sql<{ revision: number }>`
    update families set revision = revision + 1 where id = ${familyId}
    returning revision, pg_notify(${FAMILY_CHANGED_CHANNEL}, id::text)
  `.execute(transaction);
  return rows[0]?.revision;
}
