import { createSerialQueue } from '../../storage/serialQueue';
import type { DeviceResources } from '../../sync/syncEngine';
import { MINUTE_MS } from '../../time/durations';
import { ENTITLEMENT, getEntitlementEnd } from './access';
import { applyBillingTimeout } from './billingTimeout';
import { recordFailedCheck, recordSuccessfulCheck } from './recordBillingCheck';

const CHECK_INTERVAL_MS = 15 * MINUTE_MS;

export interface BillingMonitor {
  /** Reads the subscription from the store and records it. Rejects if the store is unreachable. */
  checkBilling(): Promise<void>;
  stop(): void;
}

/** Checks at once, on each foreground, reconnection and store event, at a period's end and periodically. */
export function startBillingMonitor(
  { services, store }: DeviceResources,
  familyId: string,
): BillingMonitor {
  const { billing, clock, lifecycle, logger, networkStatus } = services;
  // Checks run one at a time, so that a slow answer cannot overwrite a newer one.
  const runSerially = createSerialQueue();
  let cancelTimer = clock.setTimeout(checkInBackground, CHECK_INTERVAL_MS);
  let isStopped = false;

  function scheduleCheck(): void {
    cancelTimer();
    if (isStopped) return;
    const remainingMs = (getEntitlementEnd(store.getValue(ENTITLEMENT)) ?? 0) - clock.now();
    const delayMs = remainingMs > 0 ? Math.min(remainingMs, CHECK_INTERVAL_MS) : CHECK_INTERVAL_MS;
    cancelTimer = clock.setTimeout(checkInBackground, delayMs);
  }

  async function handleStoreFailure(error: unknown): Promise<never> {
    await store.write((transaction) => recordFailedCheck(transaction, clock.now()));
    throw error;
  }

  async function updateEntitlement(): Promise<void> {
    const request = applyBillingTimeout(clock, billing.getSubscription(familyId));
    const subscription = await request.catch(handleStoreFailure);
    await store.write((transaction) =>
      recordSuccessfulCheck(transaction, subscription, clock.now()),
    );
  }

  function checkBilling(): Promise<void> {
    return runSerially(updateEntitlement).finally(scheduleCheck);
  }

  function checkInBackground(): void {
    checkBilling().catch((error: unknown) => {
      if (!isStopped) logger.logError('The billing check failed', error);
    });
  }

  const subscriptions = [
    billing.addChangeListener(checkInBackground),
    lifecycle.addForegroundListener((isForeground) => isForeground && checkInBackground()),
    networkStatus.addListener((isConnected) => isConnected && checkInBackground()),
  ];
  checkInBackground();

  return {
    checkBilling,
    stop() {
      isStopped = true;
      cancelTimer();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
