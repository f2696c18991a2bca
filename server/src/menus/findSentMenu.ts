import type { SentMenu } from '@child-meal-menu/contracts/sentMenu';
import type { FamilyWrite } from '../family/familyWrite';
import { ApiError } from '../http/ApiError';

/** Selects a row of menus as a SentMenu. */
export const SENT_MENU_COLUMNS = ['content as menu', 'status', 'choice'] as const;

export function findSentMenu(
  { transaction, familyId }: FamilyWrite,
  menuId: string,
): Promise<SentMenu | undefined> {
  return transaction
    .selectFrom('menus')
    .select(SENT_MENU_COLUMNS)
    .where('family_id', '=', familyId)
    .where('id', '=', menuId)
    .executeTakeFirst();
}

/** Throws not_found. */
export async function requireSentMenu(write: FamilyWrite, menuId: string): Promise<SentMenu> {
  const sentMenu = await findSentMenu(write, menuId);
  if (!sentMenu) {
    throw new ApiError('not_found', `Menu ${menuId} does not exist`);
  }
  return sentMenu;
}
