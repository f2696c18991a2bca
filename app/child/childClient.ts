import type { DeviceCredentials } from '@child-meal-menu/contracts/device';
import { ChildSyncResponseSchema } from '@child-meal-menu/contracts/sync';
import type { ChildSession, Installation } from '../session/installation';
import { openResources } from '../session/openResources';
import { getTabletStorageName } from '../storage/familyStorage';
import { getUnbundledImages } from '../sync/imageDownloader';
import type { OutboxHandlers } from '../sync/outbox';
import { createRetryingTask } from '../sync/retryingTask';
import { startSyncEngine, type DeviceResources, type SyncEngine } from '../sync/syncEngine';
import {
  CHILD_OUTBOX,
  getStoredMenus,
  IS_SPEECH_ENABLED,
  RECEIVED_MENU,
  type ChildOperation,
} from './childState';
import { closeExpiredMenu, presentReceivedMenu } from './presentMenu';

/** A paired tablet without its screens. */
export type ChildClient = DeviceResources & SyncEngine;

export async function openChildClient(
  installation: Installation,
  session: ChildSession,
  credentials: DeviceCredentials,
): Promise<ChildClient> {
  const { services } = installation;
  const { clock, lifecycle } = services;
  const resources = await openResources(installation, {
    credentials,
    storageName: getTabletStorageName(session.familyId),
    tables: [CHILD_OUTBOX],
    async prepare({ store, images }) {
      await store.write((transaction) => closeExpiredMenu(transaction, clock.now()));
      await images.deleteImagesExcept(getUnbundledImages(getStoredMenus(store)));
    },
  });
  const { store } = resources;
  const engine = startSyncEngine(resources, {
    pullChanges: () => pullActiveMenu(resources),
    outbox: createOutboxHandlers(resources),
    getMenus: () => getStoredMenus(store),
  });

  // A menu that arrived in the background may have been replaced since, so the server is asked
  // first. With no network, that menu is shown.
  const resumeTask = createRetryingTask(services, 'resume', async () => {
    await store.write((transaction) => closeExpiredMenu(transaction, clock.now()));
    await engine.syncNow();
    if (!lifecycle.isForeground()) return;
    await store.write((transaction) => presentReceivedMenu(transaction, clock.now()));
  });
  const removeListener = lifecycle.addForegroundListener((isForeground) => {
    if (isForeground) void resumeTask.trigger();
  });
  void resumeTask.trigger();

  return {
    ...resources,
    ...engine,
    async close() {
      removeListener();
      await Promise.all([resumeTask.stop(), engine.close()]);
    },
  };
}

async function pullActiveMenu({ api, store, services }: DeviceResources): Promise<void> {
  const { clock, lifecycle } = services;
  // The response to a background request can arrive after a suspension, when it is outdated.
  const wasForeground = lifecycle.isForeground();
  const response = await api.requestJson(
    { method: 'GET', path: '/sync?sinceRevision=0' },
    ChildSyncResponseSchema,
  );
  await store.write((transaction) => {
    transaction.setValue(RECEIVED_MENU, response.activeMenu);
    transaction.setValue(IS_SPEECH_ENABLED, response.isSpeechEnabled);
    if (wasForeground && lifecycle.isForeground()) presentReceivedMenu(transaction, clock.now());
  });
}

function createOutboxHandlers({ api, services }: DeviceResources): OutboxHandlers<ChildOperation> {
  return {
    table: CHILD_OUTBOX,
    deliverEntry: ({ operation }) =>
      api.requestAcknowledgement(
        operation.type === 'openMenu'
          ? { method: 'POST', path: `/menus/${operation.menuId}/open` }
          : { method: 'PUT', path: `/menus/${operation.menuId}/choice`, body: operation.choice },
      ),
    recordOutcome(_transaction, operation, errorCode) {
      if (errorCode) services.logger.logError(`The server rejected ${operation.type}`, errorCode);
    },
  };
}
