import type { Role } from '@child-meal-menu/contracts/device';
import { sql } from 'kysely';
import type { FamilyWrite } from '../family/familyWrite';
import type { PushType } from './Notifier';

const RECIPIENT_ROLE_BY_TYPE: Record<PushType, Role> = {
  choicesReady: 'parent',
  menuSent: 'child',
};

/** Adds a push to the outbox for each recipient that has a token, and returns their number. */
export async function enqueuePushes(
  { transaction, familyId, now }: FamilyWrite,
  type: PushType,
  menuId: string,
): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into pushes (device_id, type, menu_id, next_attempt_at)
    select id, ${type}, ${menuId}, ${now} from devices
    where family_id = ${familyId} and role = ${RECIPIENT_ROLE_BY_TYPE[type]}
      and push_token is not null
  `.execute(transaction);
  return Number(numAffectedRows);
}
