import type { ErrorCode } from '@child-meal-menu/contracts/errors';
import type { Reader, Table, Value } from '../storage/definitions';
import type { Store } from '../storage/store';
import type { Transaction } from '../storage/transaction';
import { MINUTE_MS } from '../time/durations';
import { hasErrorCode } from './errors';

/** A write that the server has not yet acknowledged. */
export interface OutboxEntry<Operation> {
  id: string;
  sequenceNumber: number;
  queuedAt: number;
  operation: Operation;
}

export type OutboxTable<Operation> = Table<OutboxEntry<Operation>>;

export interface OutboxHandlers<Operation> {
  table: OutboxTable<Operation>;
  /** An entry that is held stays in the outbox, and later entries pass it. */
  isHeld?(entry: OutboxEntry<Operation>): boolean;
  deliverEntry(entry: OutboxEntry<Operation>): Promise<void>;
  /** Runs in the transaction that removes the entry. errorCode is null after a success. */
  recordOutcome(transaction: Transaction, operation: Operation, errorCode: ErrorCode | null): void;
}

const LAST_SEQUENCE_NUMBER: Value<number> = { id: 'lastSequenceNumber', defaultContent: 0 };

/** Errors that a repeat of the same request would receive again. Everything else is retried. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'invalid_request',
  'request_too_large',
  'not_found',
  'choice_exists',
  'choice_invalid',
  'image_missing',
  'image_invalid',
  'image_too_large',
  'image_limit_reached',
];

export function enqueueOperation<Operation>(
  transaction: Transaction,
  table: OutboxTable<Operation>,
  operation: NoInfer<Operation>,
  now: number,
): void {
  // Restoring a system backup rolls the counter back, and the server would take each Send for a
  // delayed one. The time in minutes is a lower bound that no restore rolls back.
  const sequenceNumber = Math.max(
    transaction.getValue(LAST_SEQUENCE_NUMBER) + 1,
    Math.floor(now / MINUTE_MS),
  );
  transaction.setValue(LAST_SEQUENCE_NUMBER, sequenceNumber);
  transaction.setRecord(table, {
    id: String(sequenceNumber),
    sequenceNumber,
    queuedAt: now,
    operation,
  });
}

/** Returns the entries, oldest first. */
export function getOutboxEntries<Operation>(
  reader: Reader,
  table: OutboxTable<Operation>,
): OutboxEntry<Operation>[] {
  return [...reader.getRecords(table)].sort(
    (left, right) => left.sequenceNumber - right.sequenceNumber,
  );
}

/** Delivers the entries one at a time. Rejects at the first temporary failure, keeping its entry. */
export async function drainOutbox<Operation>(
  store: Store,
  handlers: OutboxHandlers<Operation>,
): Promise<void> {
  const getNextEntry = (): OutboxEntry<Operation> | undefined =>
    getOutboxEntries(store, handlers.table).find((entry) => !handlers.isHeld?.(entry));

  for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
    const { id, operation } = entry;
    const errorCode = await handlers.deliverEntry(entry).then(() => null, getPermanentErrorCode);
    await store.write((transaction) => {
      // The entry is gone if it was replaced or taken back while its request was in flight.
      if (!transaction.getRecord(handlers.table, id)) return;
      transaction.deleteRecord(handlers.table, id);
      handlers.recordOutcome(transaction, operation, errorCode);
    });
  }
}

function getPermanentErrorCode(error: unknown): ErrorCode {
  if (hasErrorCode(error, ...PERMANENT_ERROR_CODES)) return error.code;
  throw error;
}
