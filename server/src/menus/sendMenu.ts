import { getPhotoIds } from '@child-meal-menu/contracts/food';
import { getMenuFoods, type Menu } from '@child-meal-menu/contracts/menu';
import { MAX_TIMESTAMP_MS } from '@child-meal-menu/contracts/primitives';
import type { SendMenuRequest } from '@child-meal-menu/contracts/sentMenu';
import { sql } from 'kysely';
import type { FamilyWrite } from '../family/familyWrite';
import { requirePhotos } from '../images/photos';
import { enqueuePushes } from '../push/enqueuePushes';
import { IS_ACTIVE_MENU } from './activeMenu';

/**
 * Makes menu the family's active menu. A repeat changes nothing, and a Send that a later Send or
 * cancel has overtaken is stored as cancelled. Returns the number of pushes enqueued.
 */
export async function sendMenu(
  write: FamilyWrite,
  deviceId: string,
  request: SendMenuRequest,
): Promise<number> {
  const { sequenceNumber, menu } = request;
  const photoIds = getPhotoIds(getMenuFoods(menu));
  const isNewest = await cancelReplacedMenu(write, deviceId, request);
  const insertedRow = await write.transaction
    .insertInto('menus')
    .values({
      family_id: write.familyId,
      id: menu.id,
      sender_device_id: deviceId,
      sequence_number: sequenceNumber,
      content: isNewest ? await orderAfterStoredAttempts(write, menu) : menu,
      photo_ids: photoIds,
      status: isNewest ? 'sent' : 'cancelled',
      revision: write.revision,
      received_at: write.now,
    })
    .onConflict((conflict) => conflict.columns(['id', 'family_id']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) {
    await requirePhotos(write, photoIds);
  }
  return isNewest ? enqueuePushes(write, 'menuSent', menu.id) : 0;
}

/**
 * If the Send is neither a repeat nor overtaken, records its sequenceNumber, cancels the active
 * menu and returns true. It is one statement, because every Send waits for it.
 */
async function cancelReplacedMenu(
  { transaction, familyId, revision }: FamilyWrite,
  deviceId: string,
  { sequenceNumber, menu }: SendMenuRequest,
): Promise<boolean> {
  const { rows } = await sql`
    with newest_send as (
      update devices set menu_sequence_number = ${sequenceNumber}
      where id = ${deviceId} and menu_sequence_number < ${sequenceNumber}
        and not exists (select from menus where family_id = ${familyId} and id = ${menu.id})
      returning id
    ), replaced_menu as (
      update menus set status = 'cancelled', revision = ${revision}
      where family_id = ${familyId} and ${IS_ACTIVE_MENU} and exists (select from newest_send)
    )
    select id from newest_send
  `.execute(transaction);
  return rows.length > 0;
}

/**
 * A Plate holds the answer to the attempt with the latest sentAt. A Send that waited in an outbox
 * while another phone reopened the same meal is answered last, so its sentAt must be the latest.
 */
async function orderAfterStoredAttempts(
  { transaction, familyId }: FamilyWrite,
  menu: Menu,
): Promise<Menu> {
  if (menu.attemptNumber === 1) {
    return menu;
  }
  const attempts = await transaction
    .selectFrom('menus')
    .select(sql<number>`(content ->> 'sentAt')::bigint`.as('sentAt'))
    .where('family_id', '=', familyId)
    .where(sql`content ->> 'mealId'`, '=', menu.mealId)
    .execute();
  const latestSentAt = Math.max(...attempts.map(({ sentAt }) => sentAt));
  return latestSentAt > menu.sentAt
    ? { ...menu, sentAt: Math.min(latestSentAt + 1, MAX_TIMESTAMP_MS) }
    : menu;
}
