import type { Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { Subscription } from '../../services/Billing';
import type { Transaction } from '../../storage/transaction';
import { enqueueOperation } from '../../sync/outbox';
import { PARENT_OUTBOX } from '../sync/parentOutbox';
import { ENTITLEMENT, getGraceEnd, IS_GRACE_EXHAUSTED } from './access';

const MIRRORED_FIELDS = ['status', 'plan', 'trialEndsAt', 'expiresAt'] as const;

/** Stores the answer of the store, and queues it for the server if it differs from the last one. */
export function recordSuccessfulCheck(
  transaction: Transaction,
  subscription: Subscription,
  now: number,
): void {
  const previous = transaction.getValue(ENTITLEMENT);
  // A store lists current subscriptions only, so one that it no longer lists has expired.
  const hasExpired = subscription.status === 'none' && previous.status !== 'none';
  const entitlement: Entitlement = hasExpired
    ? { ...previous, status: 'expired', checkedAt: now }
    : { ...subscription, checkedAt: now };
  transaction.setValue(ENTITLEMENT, entitlement);
  transaction.setValue(IS_GRACE_EXHAUSTED, false);
  if (MIRRORED_FIELDS.some((field) => entitlement[field] !== previous[field])) {
    enqueueOperation(transaction, PARENT_OUTBOX, { type: 'mirrorEntitlement', entitlement }, now);
  }
}

export function recordFailedCheck(transaction: Transaction, now: number): void {
  transaction.setValue(IS_GRACE_EXHAUSTED, now > getGraceEnd(transaction.getValue(ENTITLEMENT)));
}
