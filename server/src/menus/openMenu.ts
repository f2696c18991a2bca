import type { FamilyWrite } from '../family/familyWrite';
import { requireSentMenu } from './findSentMenu';

/** Status moves forward only, so a menu that is opened, done or cancelled stays unchanged. */
export async function openMenu(write: FamilyWrite, menuId: string): Promise<void> {
  const { status } = await requireSentMenu(write, menuId);
  if (status === 'sent') {
    await write.transaction
      .updateTable('menus')
      .set({ status: 'opened', revision: write.revision })
      .where('family_id', '=', write.familyId)
      .where('id', '=', menuId)
      .execute();
  }
}
