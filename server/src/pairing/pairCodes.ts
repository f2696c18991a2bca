import { CODE_LIFETIME_MS } from '@child-meal-menu/contracts/codes';
import { PAIR_CODE_LENGTH, type PairCodeResponse } from '@child-meal-menu/contracts/pairing';
import { generateCode } from '../auth/secrets';
import type { Dependencies } from '../Dependencies';
import type { FamilyWrite } from '../family/familyWrite';

/** A repeat of id returns the first code with its remaining lifetime. */
export async function createPairCode(
  write: FamilyWrite,
  deviceId: string,
  id: string,
): Promise<PairCodeResponse> {
  const { transaction, familyId, now } = write;
  const existing = await transaction
    .selectFrom('pair_codes')
    .select(['code', 'is_redeemable', 'expires_at'])
    .where('family_id', '=', familyId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing) {
    const expiresInMs = existing.is_redeemable ? Math.max(0, existing.expires_at - now) : 0;
    return { code: existing.code, expiresInMs };
  }
  await transaction
    .updateTable('pair_codes')
    .set({ is_redeemable: false })
    .where('family_id', '=', familyId)
    .where('is_redeemable', '=', true)
    .execute();
  return { code: await insertUniqueCode(write, deviceId, id), expiresInMs: CODE_LIFETIME_MS };
}

/** Returns undefined if code is wrong, expired or used. */
export async function findFamilyIdByCode(
  { database, clock }: Dependencies,
  code: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('pair_codes')
    .select('family_id')
    .where('code', '=', code)
    .where('is_redeemable', '=', true)
    .where('expires_at', '>', clock.now())
    .executeTakeFirst();
  return row?.family_id;
}

/** Returns false if another request has redeemed or replaced code since it was found. */
export async function redeemPairCode(
  { transaction, familyId }: FamilyWrite,
  code: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('pair_codes')
    .set({ is_redeemable: false })
    .where('family_id', '=', familyId)
    .where('code', '=', code)
    .where('is_redeemable', '=', true)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function insertUniqueCode(write: FamilyWrite, deviceId: string, id: string): Promise<string> {
  const row = await write.transaction
    .insertInto('pair_codes')
    .values({
      family_id: write.familyId,
      id,
      code: generateCode(PAIR_CODE_LENGTH),
      creator_device_id: deviceId,
      expires_at: write.now + CODE_LIFETIME_MS,
    })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  return row ? row.code : insertUniqueCode(write, deviceId, id);
}
