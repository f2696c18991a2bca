import type { DeviceIdentity } from '../auth/accessTokens';
import { createRevokedError } from '../auth/authenticate';
import { hashSecret } from '../auth/secrets';
import type { Database } from '../database/Database';

/**
 * Stores a device that has redeemed a code. Its row already exists if it missed the response to
 * an earlier code, and then the latest code decides its account. A revoked device stays revoked.
 */
export async function saveDevice(
  transaction: Database,
  device: DeviceIdentity,
  { deviceName, deviceSecret }: { deviceName: string; deviceSecret: string },
  now: number,
): Promise<void> {
  const secretHash = hashSecret(deviceSecret);
  const values = {
    role: device.role,
    parent_id: device.parentId,
    family_id: device.familyId,
    name: deviceName,
    paired_at: now,
    last_seen_at: now,
  };
  await transaction
    .insertInto('devices')
    .values({ id: device.id, secret_hash: secretHash, ...values })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(values)
        .where('devices.secret_hash', '=', secretHash)
        .where('devices.revoked_at', 'is', null),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createRevokedError());
}
