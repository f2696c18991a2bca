import { sql } from 'kysely';
import type { Database } from '../database/Database';
import type { Dependencies } from '../Dependencies';
import { DEVICE_REVOKED_CHANNEL } from '../events/channels';
import type { FamilyWrite } from '../family/familyWrite';

/** Changes nothing if deviceId is already revoked or is not in the family. */
export async function revokeDevice(
  { transaction, familyId, now }: FamilyWrite,
  deviceId: string,
): Promise<void> {
  await transaction
    .updateTable('devices')
    .set({ revoked_at: now, push_token: null })
    .where('family_id', '=', familyId)
    .where('id', '=', deviceId)
    .where('revoked_at', 'is', null)
    .execute();
  // A removed phone must not rejoin as the tablet with a code that it has seen.
  await transaction
    .updateTable('pair_codes')
    .set({ is_redeemable: false })
    .where('family_id', '=', familyId)
    .where('creator_device_id', '=', deviceId)
    .execute();
  await notifyRevocation(transaction, familyId);
}

export async function revokeDeviceWithoutFamily(
  { database, clock }: Dependencies,
  deviceId: string,
): Promise<void> {
  await database
    .updateTable('devices')
    .set({ revoked_at: clock.now(), push_token: null })
    .where('id', '=', deviceId)
    .execute();
}

/** On commit, makes every instance close the sockets of the family's revoked devices. */
export async function notifyRevocation(transaction: Database, familyId: string): Promise<void> {
  await sql`select pg_notify(${DEVICE_REVOKED_CHANNEL}, ${familyId})`.execute(transaction);
}
