import type { SentMenu } from '@child-meal-menu/contracts/sentMenu';
import { ParentSyncResponseSchema } from '@child-meal-menu/contracts/sync';
import type { Value } from '../../storage/definitions';
import type { Transaction } from '../../storage/transaction';
import { TRANSFER_TIMEOUT_MS } from '../../sync/httpClient';
import type { DeviceResources } from '../../sync/syncEngine';
import { loadJournalMonths } from '../journal/journalTables';
import { recordChoice } from '../journal/recordChoice';
import { recordUnavailableFoods } from '../journal/recordUnavailableFoods';
import { pruneSentMenus, SENT_MENUS, storeSentMenu } from '../menus/sentMenus';
import { DEVICES, FAMILY } from '../settings/family';
import { getQueuedEntries, PARENT_OUTBOX } from './parentOutbox';

const SYNC_CURSOR: Value<number> = { id: 'syncCursor', defaultContent: 0 };

/** Fetches what changed after the cursor. The Plates and the new cursor are committed together. */
export async function pullChanges({ api, store, services }: DeviceResources): Promise<void> {
  const sinceRevision = store.getValue(SYNC_CURSOR);
  // The first sync carries up to 30 days of menus.
  const timeoutMs = sinceRevision === 0 ? TRANSFER_TIMEOUT_MS : undefined;
  const response = await api.requestJson(
    { method: 'GET', path: `/sync?sinceRevision=${sinceRevision}`, timeoutMs },
    ParentSyncResponseSchema,
  );
  await loadJournalMonths(
    store,
    response.sentMenus.map(({ menu }) => menu.mealDate),
  );
  await store.write((transaction) => {
    transaction.setValue(FAMILY, response.family);
    transaction.setValue(DEVICES, response.devices);
    response.sentMenus.forEach((sentMenu) =>
      applySentMenu(transaction, sentMenu, services.clock.now()),
    );
    pruneSentMenus(transaction, services.clock.now());
    transaction.setValue(SYNC_CURSOR, response.revision);
  });
}

function applySentMenu(transaction: Transaction, sentMenu: SentMenu, now: number): void {
  const { menu, status, choice } = sentMenu;
  storeSentMenu(transaction, menu, status);
  if (choice) {
    recordChoice(
      transaction,
      { menu, choice, origin: status === 'cancelled' ? 'tabletLate' : 'tablet' },
      now,
    );
  }
  // An answer can arrive before or after the later attempt in which a food ran out.
  for (const attempt of transaction.getRecords(SENT_MENUS)) {
    if (attempt.menu.mealId === menu.mealId) recordUnavailableFoods(transaction, attempt.menu);
  }
  // The server has this menu, so its Send arrived even if the response was lost.
  const [queuedSend] = getQueuedEntries(transaction, 'sendMenu');
  if (queuedSend?.operation.menu.id === menu.id) {
    transaction.deleteRecord(PARENT_OUTBOX, queuedSend.id);
  }
}
