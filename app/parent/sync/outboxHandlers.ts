import type { ErrorCode } from '@child-meal-menu/contracts/errors';
import type { Transaction } from '../../storage/transaction';
import type { OutboxEntry, OutboxHandlers } from '../../sync/outbox';
import type { DeviceResources } from '../../sync/syncEngine';
import { storeSentMenu } from '../menus/sentMenus';
import { applyFamilyChanges } from '../settings/family';
import { deliverMenu } from './deliverMenu';
import {
  isStaleSend,
  PARENT_OUTBOX,
  REJECTED_OPERATION,
  type ParentOperation,
} from './parentOutbox';

export function createOutboxHandlers(resources: DeviceResources): OutboxHandlers<ParentOperation> {
  return {
    table: PARENT_OUTBOX,
    isHeld: (entry) => isStaleSend(entry, resources.services.clock.now()),
    deliverEntry: (entry) => deliverEntry(resources, entry),
    recordOutcome,
  };
}

function deliverEntry(
  resources: DeviceResources,
  { operation, sequenceNumber }: OutboxEntry<ParentOperation>,
): Promise<void> {
  const { api } = resources;
  switch (operation.type) {
    case 'sendMenu':
      return deliverMenu(resources, { sequenceNumber, menu: operation.menu });
    case 'cancelMenu':
      return api.requestAcknowledgement({
        method: 'POST',
        path: `/menus/${operation.menuId}/cancel`,
        body: { sequenceNumber },
      });
    case 'updateFamily':
      return api.requestAcknowledgement({
        method: 'PATCH',
        path: '/family',
        body: { sequenceNumber, changes: operation.changes },
      });
    case 'mirrorEntitlement':
      return api.requestAcknowledgement({
        method: 'PUT',
        path: '/entitlement',
        body: operation.entitlement,
      });
  }
}

/** Stores what the server now holds, so that no screen steps back while it waits for the next sync. */
function recordOutcome(
  transaction: Transaction,
  operation: ParentOperation,
  errorCode: ErrorCode | null,
): void {
  if (errorCode) {
    transaction.setValue(REJECTED_OPERATION, { operation, errorCode });
  } else if (operation.type === 'sendMenu') {
    storeSentMenu(transaction, operation.menu, 'sent');
  } else if (operation.type === 'updateFamily') {
    applyFamilyChanges(transaction, operation.changes);
  }
}
