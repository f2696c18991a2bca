import { NO_ENTITLEMENT } from '@child-meal-menu/contracts/entitlement';
import type { CreateFamilyRequest, Family } from '@child-meal-menu/contracts/family';
import type { DeviceIdentity } from '../auth/accessTokens';
import type { Dependencies } from '../Dependencies';
import { createFieldError } from '../http/ApiError';
import { FAMILY_COLUMNS, lockAccount } from './lockAccount';

/** Returns the parent's existing family unchanged, if there is one. */
export function createFamily(
  { database, clock }: Dependencies,
  device: DeviceIdentity,
  { id, childNickname }: CreateFamilyRequest,
): Promise<Family> {
  return database.transaction().execute(async (transaction) => {
    const { parentId, family: existingFamily } = await lockAccount(transaction, device.parentId);
    if (existingFamily) {
      return existingFamily;
    }
    const family = await transaction
      .insertInto('families')
      .values({
        id,
        parent_id: parentId,
        child_nickname: childNickname,
        entitlement: NO_ENTITLEMENT,
        created_at: clock.now(),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(FAMILY_COLUMNS)
      .executeTakeFirst();
    if (!family) {
      throw createFieldError('id', `${id} is already in use`);
    }
    await transaction
      .updateTable('devices')
      .set({ family_id: id })
      .where('parent_id', '=', parentId)
      .execute();
    return family;
  });
}
