import type { Plan } from '../../services/Billing';
import type { ParentClient } from '../parentClient';
import { readAccess } from './access';

/** unconfirmed: the store reported a purchase, and does not list the subscription yet. */
export type BillingOutcome =
  | 'subscribed'
  | 'restored'
  | 'cancelled'
  | 'pending'
  | 'unconfirmed'
  | 'purchaseFailed'
  | 'nothingToRestore'
  | 'restoreFailed';

export async function purchasePlan(client: ParentClient, plan: Plan): Promise<BillingOutcome> {
  const { billing, logger } = client.services;
  try {
    const result = await billing.purchasePlan(client.familyId, plan);
    if (result === 'alreadyOwned') return await restoreSubscription(client);
    return result === 'purchased' ? await confirmPurchase(client) : result;
  } catch (error) {
    logger.logError(`Purchasing plan ${plan} failed`, error);
    return 'purchaseFailed';
  }
}

export async function restoreSubscription(client: ParentClient): Promise<BillingOutcome> {
  const { billing, logger } = client.services;
  try {
    await billing.restorePurchases(client.familyId);
    return (await checkIsSubscribed(client)) ? 'restored' : 'nothingToRestore';
  } catch (error) {
    logger.logError('Restoring purchases failed', error);
    return 'restoreFailed';
  }
}

/** The parent has paid by now, so a failed check must not be reported as a failed purchase. */
async function confirmPurchase(client: ParentClient): Promise<BillingOutcome> {
  try {
    return (await checkIsSubscribed(client)) ? 'subscribed' : 'unconfirmed';
  } catch (error) {
    client.services.logger.logError('The billing check after a purchase failed', error);
    return 'unconfirmed';
  }
}

async function checkIsSubscribed(client: ParentClient): Promise<boolean> {
  await client.checkBilling();
  return readAccess(client.store, client.services.clock.now()).isSubscribed;
}
