import { sql } from 'kysely';
import type { Database } from '../database/Database';

/**
 * A token identifies one installation, so it is removed from any other device. Otherwise a phone
 * that signed out while offline would still get the alerts of its previous account.
 */
export async function savePushToken(
  database: Database,
  deviceId: string,
  token: string,
): Promise<void> {
  await database
    .updateTable('devices')
    .set({ push_token: sql`case when id = ${deviceId} then ${token} end` })
    .where((where) => where('id', '=', deviceId).or('push_token', '=', token))
    .where('revoked_at', 'is', null)
    .execute();
}
