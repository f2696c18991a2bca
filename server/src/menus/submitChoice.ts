import { findSelectionError, type Choice } from '@child-meal-menu/contracts/choice';
import type { FamilyWrite } from '../family/familyWrite';
import { ApiError } from '../http/ApiError';
import { enqueuePushes } from '../push/enqueuePushes';
import { requireSentMenu } from './findSentMenu';

/**
 * Stores the menu's one Choice. A cancelled menu accepts it too, because the child was told that
 * it was sent. Returns the number of pushes enqueued.
 */
export async function submitChoice(
  write: FamilyWrite,
  menuId: string,
  choice: Choice,
): Promise<number> {
  const { menu, status, choice: storedChoice } = await requireSentMenu(write, menuId);
  if (storedChoice?.id === choice.id) {
    return 0;
  }
  if (storedChoice) {
    throw new ApiError('choice_exists', `Menu ${menuId} already has choice ${storedChoice.id}`);
  }
  const selectionError = findSelectionError(menu, choice.selections);
  if (selectionError) {
    throw new ApiError('choice_invalid', selectionError, { field: 'selections' });
  }
  await write.transaction
    .updateTable('menus')
    .set({
      choice,
      status: status === 'cancelled' ? 'cancelled' : 'done',
      revision: write.revision,
      answered_at: write.now,
    })
    .where('family_id', '=', write.familyId)
    .where('id', '=', menuId)
    .execute();
  return enqueuePushes(write, 'choicesReady', menuId);
}
