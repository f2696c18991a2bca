import type { Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { ErrorCode } from '@child-meal-menu/contracts/errors';
import type { UpdateFamilyRequest } from '@child-meal-menu/contracts/family';
import type { Menu } from '@child-meal-menu/contracts/menu';
import type { Reader, Value } from '../../storage/definitions';
import { getOutboxEntries, type OutboxEntry, type OutboxTable } from '../../sync/outbox';
import { HOUR_MS } from '../../time/durations';

const STALE_SEND_AGE_MS = 2 * HOUR_MS;

export type ParentOperation =
  | { type: 'sendMenu'; menu: Menu }
  | { type: 'cancelMenu'; menuId: string }
  | { type: 'updateFamily'; changes: UpdateFamilyRequest['changes'] }
  | { type: 'mirrorEntitlement'; entitlement: Entitlement };

type EntryOfType<Type> = OutboxEntry<Extract<ParentOperation, { type: Type }>>;

export interface RejectedOperation {
  operation: ParentOperation;
  errorCode: ErrorCode;
}

export const PARENT_OUTBOX: OutboxTable<ParentOperation> = { id: 'outbox' };

/** The last operation that the server rejected for good. Home shows it until it is dismissed. */
export const REJECTED_OPERATION: Value<RejectedOperation | null> = {
  id: 'rejectedOperation',
  defaultContent: null,
};

/** Returns the queued entries of one type, oldest first. */
export function getQueuedEntries<Type extends ParentOperation['type']>(
  reader: Reader,
  type: Type,
): EntryOfType<Type>[] {
  return getOutboxEntries(reader, PARENT_OUTBOX).filter(
    (entry): entry is EntryOfType<Type> => entry.operation.type === type,
  );
}

/** A stale Send waits for the parent's confirmation. */
export function isStaleSend(entry: OutboxEntry<ParentOperation>, now: number): boolean {
  return entry.operation.type === 'sendMenu' && now - entry.queuedAt > STALE_SEND_AGE_MS;
}
