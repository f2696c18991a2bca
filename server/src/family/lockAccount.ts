import type { Family } from '@child-meal-menu/contracts/family';
import { createRevokedError } from '../auth/authenticate';
import type { Database } from '../database/Database';

/** Selects a row of families as a Family. */
export const FAMILY_COLUMNS = [
  'id',
  'child_nickname as childNickname',
  'is_speech_enabled as isSpeechEnabled',
] as const;

export interface Account {
  parentId: string;
  email: string;
  family: Family | null;
}

/**
 * Reads a parent's account and locks it until the transaction ends. This orders sign-ins with the
 * creation and deletion of the family. Take this lock before the family's.
 */
export async function lockAccount(
  transaction: Database,
  parentId: string | null,
): Promise<Account> {
  const parent = await transaction
    .selectFrom('parents')
    .select(['id as parentId', 'email'])
    .where('id', '=', parentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createRevokedError());
  const family = await transaction
    .selectFrom('families')
    .select(FAMILY_COLUMNS)
    .where('parent_id', '=', parentId)
    .executeTakeFirst();
  return { ...parent, family: family ?? null };
}
