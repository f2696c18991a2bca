import type { PushTokenRequest } from '@child-meal-menu/contracts/device';
import type { Menu } from '@child-meal-menu/contracts/menu';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { ImageStore } from '../storage/imageStore';
import type { Store } from '../storage/store';
import type { ApiClient } from './apiClient';
import { createImageDownloader } from './imageDownloader';
import { drainOutbox, type OutboxHandlers } from './outbox';
import { createRetryingTask } from './retryingTask';
import { watchServer } from './watchServer';

/** What a signed-in phone and a paired tablet both hold. */
export interface DeviceResources {
  services: Services;
  store: Store;
  images: ImageStore;
  api: ApiClient;
}

/** The part of syncing that differs between the phone and the tablet. */
interface SyncRole<Operation> {
  /** Calls GET /sync and commits its result. */
  pullChanges(): Promise<void>;
  outbox: OutboxHandlers<Operation>;
  /** Returns the menus whose images must be on this device. */
  getMenus(): Menu[];
}

export interface SyncEngine {
  /** Starts all pending work. Resolves when the pull has succeeded or failed. */
  syncNow(): Promise<void>;
  /** Aborts the requests, waits for the background work and closes the store. */
  close(): Promise<void>;
}

export function startSyncEngine<Operation>(
  { services, store, images, api }: DeviceResources,
  role: SyncRole<Operation>,
): SyncEngine {
  const { lifecycle, networkStatus, push } = services;
  const downloadImages = createImageDownloader(api, images);
  let knownEntries = store.getRecords(role.outbox.table);
  let registeredPushToken: string | null = null;
  let stopWatching: Unsubscribe | null = null;

  const imageTask = createRetryingTask(services, 'images', () => downloadImages(role.getMenus()));
  const outboxTask = createRetryingTask(services, 'outbox', () => drainOutbox(store, role.outbox));
  const pullTask = createRetryingTask(services, 'pull', async () => {
    await role.pullChanges();
    void imageTask.trigger();
  });
  const pushTokenTask = createRetryingTask(services, 'pushToken', async () => {
    const token = await push.getToken();
    if (token === registeredPushToken) return;
    const body: PushTokenRequest = { token };
    await api.requestAcknowledgement({ method: 'PUT', path: '/push-token', body });
    registeredPushToken = token;
  });

  function syncNow(): Promise<void> {
    void outboxTask.trigger();
    return pullTask.trigger();
  }

  function drainOutboxIfChanged(): void {
    const entries = store.getRecords(role.outbox.table);
    if (entries === knownEntries) return;
    knownEntries = entries;
    void outboxTask.trigger();
  }

  /** A socket from before a suspension or a network change is presumed dead. */
  function restartWatching(): void {
    stopWatching?.();
    stopWatching = lifecycle.isForeground() ? watchServer(services, api, syncNow) : null;
  }

  const subscriptions = [
    store.addListener(drainOutboxIfChanged),
    lifecycle.addForegroundListener(restartWatching),
    networkStatus.addListener(restartWatching),
    push.addTokenListener(() => void pushTokenTask.trigger()),
    push.addMessageListener(() => syncNow().then(() => imageTask.trigger())),
  ];
  restartWatching();
  void pushTokenTask.trigger();

  return {
    syncNow,
    async close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopWatching?.();
      // Not awaited: push.getToken cannot be aborted, and this task never writes to the store.
      void pushTokenTask.stop();
      const stoppedTasks = [imageTask, outboxTask, pullTask].map((task) => task.stop());
      api.close();
      await Promise.all(stoppedTasks);
      await store.close();
    },
  };
}
