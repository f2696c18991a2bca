import type { DeviceCredentials } from '@child-meal-menu/contracts/device';
import type { Installation, ParentSession } from '../session/installation';
import { openResources } from '../session/openResources';
import type { Value } from '../storage/definitions';
import { getFamilyStorageName } from '../storage/familyStorage';
import type { Transaction } from '../storage/transaction';
import { startSyncEngine, type DeviceResources, type SyncEngine } from '../sync/syncEngine';
import { deleteSharedFiles } from './backup/sharedFiles';
import { HOME_ENTRIES, JOURNAL_MONTHS, loadJournalMonths } from './journal/journalTables';
import { KITCHEN_ITEMS } from './kitchen/kitchenItems';
import { MENU_TEMPLATES } from './menus/menuTemplates';
import { removeQueuedSend } from './menus/sendMenu';
import { SENT_MENUS } from './menus/sentMenus';
import { SETUP_STEP } from './onboarding/setupStep';
import { getReferencedImages } from './referencedImages';
import { FAMILY } from './settings/family';
import { startBillingMonitor, type BillingMonitor } from './subscription/billingMonitor';
import { createOutboxHandlers } from './sync/outboxHandlers';
import { PARENT_OUTBOX } from './sync/parentOutbox';
import { pullChanges } from './sync/pullChanges';

const SESSION_DEVICE_ID: Value<string | null> = { id: 'sessionDeviceId', defaultContent: null };

/** A signed-in phone without its screens. */
export interface ParentClient extends DeviceResources, SyncEngine {
  installation: Installation;
  deviceId: string;
  familyId: string;
  email: string;
  checkBilling: BillingMonitor['checkBilling'];
}

export async function openParentClient(
  installation: Installation,
  session: ParentSession,
  credentials: DeviceCredentials,
): Promise<ParentClient> {
  const resources = await openResources(installation, {
    credentials,
    storageName: getFamilyStorageName(session.family.id),
    tables: [
      KITCHEN_ITEMS,
      MENU_TEMPLATES,
      SENT_MENUS,
      PARENT_OUTBOX,
      JOURNAL_MONTHS,
      HOME_ENTRIES,
    ],
    prepare: (openedResources) => prepareStorage(openedResources, session, credentials.deviceId),
  });
  const engine = startSyncEngine(resources, {
    pullChanges: () => pullChanges(resources),
    outbox: createOutboxHandlers(resources),
    getMenus: () => resources.store.getRecords(SENT_MENUS).map(({ menu }) => menu),
  });
  const billingMonitor = startBillingMonitor(resources, session.family.id);
  return {
    ...resources,
    ...engine,
    installation,
    deviceId: credentials.deviceId,
    familyId: session.family.id,
    email: session.email,
    checkBilling: billingMonitor.checkBilling,
    close() {
      billingMonitor.stop();
      return engine.close();
    },
  };
}

async function prepareStorage(
  { store, images, services }: DeviceResources,
  session: ParentSession,
  deviceId: string,
): Promise<void> {
  await loadJournalMonths(
    store,
    store.getRecords(HOME_ENTRIES).map((entry) => entry.mealDate),
  );
  if (store.getValue(SESSION_DEVICE_ID) !== deviceId) {
    await store.write((transaction) => startSession(transaction, session, deviceId));
  }
  // Only at launch, when no form or Undo can hold a photo that no record refers to.
  await images.deleteImagesExcept(getReferencedImages(store));
  await deleteSharedFiles(services.files, session.family.id);
}

/** Runs once per sign-in. A Send that was queued before the last sign-out never goes. */
function startSession(transaction: Transaction, session: ParentSession, deviceId: string): void {
  transaction.setValue(SESSION_DEVICE_ID, deviceId);
  transaction.setValue(FAMILY, session.family);
  transaction.setValue(SETUP_STEP, session.isNewFamily ? 'pairing' : 'complete');
  removeQueuedSend(transaction);
}
