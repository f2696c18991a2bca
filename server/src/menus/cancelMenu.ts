import type { CancelMenuRequest } from '@child-meal-menu/contracts/sentMenu';
import type { FamilyWrite } from '../family/familyWrite';
import { IS_ACTIVE_MENU } from './activeMenu';
import { findSentMenu } from './findSentMenu';

export async function cancelMenu(
  write: FamilyWrite,
  deviceId: string,
  menuId: string,
  { sequenceNumber }: CancelMenuRequest,
): Promise<void> {
  const { transaction, familyId, revision } = write;
  await transaction
    .updateTable('devices')
    .set({ menu_sequence_number: sequenceNumber })
    .where('id', '=', deviceId)
    .where('menu_sequence_number', '<', sequenceNumber)
    .execute();

  const cancellation = transaction
    .updateTable('menus')
    .set({ status: 'cancelled', revision })
    .where('family_id', '=', familyId)
    .where(IS_ACTIVE_MENU);
  if (await findSentMenu(write, menuId)) {
    await cancellation.where('id', '=', menuId).execute();
  } else {
    // The Send has not arrived, so this cancels the menu that it would have replaced.
    await cancellation
      .where('sender_device_id', '=', deviceId)
      .where('sequence_number', '<', sequenceNumber)
      .execute();
  }
}
