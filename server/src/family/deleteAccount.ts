import type { DeviceIdentity } from '../auth/accessTokens';
import type { Dependencies } from '../Dependencies';
import { notifyRevocation } from '../devices/revokeDevice';
import { deletePhotoDirectory } from '../images/photoFiles';
import { resetEmailLimit } from '../rateLimits/rateLimits';
import type { ServerContext } from '../ServerContext';
import { incrementRevision } from './familyWrite';
import { lockAccount } from './lockAccount';

/** Deletes the device's parent. Foreign keys cascade to the family and all of its rows. */
export async function deleteAccount(
  dependencies: Dependencies,
  { parentId }: DeviceIdentity,
): Promise<void> {
  const { database, config } = dependencies;
  const { family } = await database.transaction().execute(async (transaction) => {
    // A sign-in locks its codes before the account. The same order here prevents a deadlock.
    const email = transaction.selectFrom('parents').select('email').where('id', '=', parentId);
    await transaction.deleteFrom('sign_in_codes').where('email', '=', email).execute();

    const account = await lockAccount(transaction, parentId);
    if (account.family) {
      await incrementRevision(transaction, account.family.id);
      await notifyRevocation(transaction, account.family.id);
    }
    await transaction.deleteFrom('parents').where('id', '=', parentId).execute();
    await resetEmailLimit({ ...dependencies, database: transaction }, account.email);
    return account;
  });
  // If the process ends before this, the next cleanup deletes the directory.
  if (family) {
    await deletePhotoDirectory(config, family.id);
  }
}

/** Returns true if accessToken was issued for a family that no longer exists. */
export async function isFamilyDeleted(
  { accessTokens, database }: ServerContext,
  accessToken: string,
): Promise<boolean> {
  const { family_id: familyId } = await accessTokens.verifyToken(accessToken);
  const query = database.selectFrom('families').select('id').where('id', '=', familyId);
  return familyId !== null && (await query.executeTakeFirst()) === undefined;
}
