import type { Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { UpdateFamilyRequest } from '@child-meal-menu/contracts/family';
import { sql } from 'kysely';
import type { FamilyWrite } from './familyWrite';

/** Ignores a request whose sequenceNumber is not above the device's last update. */
export async function updateFamily(
  { transaction, familyId }: FamilyWrite,
  deviceId: string,
  { sequenceNumber, changes }: UpdateFamilyRequest,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('devices')
    .set({ family_sequence_number: sequenceNumber })
    .where('id', '=', deviceId)
    .where('family_sequence_number', '<', sequenceNumber)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0 && Object.keys(changes).length > 0) {
    await transaction
      .updateTable('families')
      .set({ child_nickname: changes.childNickname, is_speech_enabled: changes.isSpeechEnabled })
      .where('id', '=', familyId)
      .execute();
  }
}

/** Ignores an entitlement that was checked before the stored one. */
export async function updateEntitlement(
  { transaction, familyId }: FamilyWrite,
  entitlement: Entitlement,
): Promise<void> {
  await transaction
    .updateTable('families')
    .set({ entitlement })
    .where('id', '=', familyId)
    .where(sql`(entitlement ->> 'checkedAt')::bigint`, '<=', entitlement.checkedAt)
    .execute();
}
