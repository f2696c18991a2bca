import type { Device } from '@child-meal-menu/contracts/device';
import type { Family, UpdateFamilyRequest } from '@child-meal-menu/contracts/family';
import type { Reader, Value } from '../../storage/definitions';
import type { Transaction } from '../../storage/transaction';
import { enqueueOperation } from '../../sync/outbox';
import type { DeviceResources } from '../../sync/syncEngine';
import { getQueuedEntries, PARENT_OUTBOX } from '../sync/parentOutbox';

type FamilyChanges = UpdateFamilyRequest['changes'];

/** The server's copy. It is first written at sign-in. */
export const FAMILY: Value<Family | null> = { id: 'family', defaultContent: null };

/** The family's phones and its tablet, at the last sync. */
export const DEVICES: Value<Device[]> = { id: 'devices', defaultContent: [] };

/** Returns the family with the changes that are still in the outbox. */
export function getFamily(reader: Reader): Family {
  return getQueuedEntries(reader, 'updateFamily').reduce(
    (family, { operation }) => ({ ...family, ...operation.changes }),
    getStoredFamily(reader),
  );
}

export function getTablet(reader: Reader): Device | null {
  return reader.getValue(DEVICES).find((device) => device.role === 'child') ?? null;
}

export function updateFamily(
  { store, services }: DeviceResources,
  changes: FamilyChanges,
): Promise<void> {
  return store.write((transaction) =>
    enqueueOperation(
      transaction,
      PARENT_OUTBOX,
      { type: 'updateFamily', changes },
      services.clock.now(),
    ),
  );
}

export function applyFamilyChanges(transaction: Transaction, changes: FamilyChanges): void {
  transaction.setValue(FAMILY, { ...getStoredFamily(transaction), ...changes });
}

function getStoredFamily(reader: Reader): Family {
  const family = reader.getValue(FAMILY);
  if (!family) throw new Error('The store has no family; open it with openParentClient');
  return family;
}
