import type { ChildSyncResponse, ParentSyncResponse } from '@child-meal-menu/contracts/sync';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { createRevokedError } from '../auth/authenticate';
import type { Database } from '../database/Database';
import { FAMILY_COLUMNS } from '../family/lockAccount';
import { IS_ACTIVE_MENU } from '../menus/activeMenu';
import { SENT_MENU_COLUMNS } from '../menus/findSentMenu';

// Each state is read by one statement, so its revision and its rows come from one snapshot.

export async function readParentState(
  database: Database,
  familyId: string,
  sinceRevision: number,
): Promise<ParentSyncResponse> {
  // A cursor above the family's revision means that the database was restored from a backup.
  const cursor = sql<number>`
    case when ${sinceRevision} > families.revision then 0 else ${sinceRevision} end`;
  const { revision, entitlement, devices, sentMenus, ...family } = await database
    .selectFrom('families')
    .select([...FAMILY_COLUMNS, 'revision', 'entitlement'])
    .select((query) => [
      jsonArrayFrom(
        query
          .selectFrom('devices')
          .select(['id', 'role', 'name', 'paired_at as pairedAt', 'last_seen_at as lastSeenAt'])
          .where('family_id', '=', familyId)
          .where('revoked_at', 'is', null)
          .orderBy('paired_at')
          .orderBy('id'),
      ).as('devices'),
      jsonArrayFrom(
        query
          .selectFrom('menus')
          .select(SENT_MENU_COLUMNS)
          .where('family_id', '=', familyId)
          .where('menus.revision', '>', cursor)
          .orderBy('menus.revision')
          .orderBy(IS_ACTIVE_MENU),
      ).as('sentMenus'),
    ])
    .where('id', '=', familyId)
    .executeTakeFirstOrThrow(() => createRevokedError());
  return { revision, family, devices, entitlement, sentMenus };
}

export async function readChildState(
  database: Database,
  familyId: string,
): Promise<ChildSyncResponse> {
  const { entitlement, ...state } = await database
    .selectFrom('families')
    .leftJoin('menus', (join) => join.on('menus.family_id', '=', familyId).on(IS_ACTIVE_MENU))
    .select([
      'families.revision',
      'menus.content as activeMenu',
      'is_speech_enabled as isSpeechEnabled',
      'entitlement',
    ])
    .where('families.id', '=', familyId)
    .executeTakeFirstOrThrow(() => createRevokedError());
  return { ...state, entitlementStatus: entitlement.status };
}
