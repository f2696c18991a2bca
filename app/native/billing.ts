import { Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  isEligibleForIntroOfferIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type EventSubscription,
  type ProductSubscription,
  type Purchase,
} from 'react-native-iap';
import type { Billing, Plan, PurchaseResult, Subscription } from '../services/Billing';
import type { Services } from '../services/Services';
import { mapOffers, PRODUCT_IDS, type StoreOffer } from './billingProducts';
import {
  buildPurchaseRequest,
  isCurrentSubscription,
  isFamilyPurchase,
  mapPurchaseError,
  mapPurchaseUpdate,
  mapSubscription,
  needsAcknowledgement,
} from './billingPurchases';

/** Holds the id of the family that may use purchases made for another, such as a deleted one. */
const RESTORED_FAMILY_KEY = 'billing-restored-family';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
/** For a plan that is already owned, StoreKit repeats a transaction that it has delivered. */
const INCLUDE_REPEATED_TRANSACTIONS = { dedupeTransactionIOS: false };

type Dependencies = Pick<Services, 'clock' | 'links' | 'logger' | 'secureStorage'>;

/** Connects to the store on first use, so a child's tablet never does. */
export function createBilling({ clock, links, logger, secureStorage }: Dependencies): Billing {
  let isFirstConnection = true;

  /** Called before each request, because Google Play can close the connection at any time. */
  async function connectToStore(): Promise<void> {
    if (isFirstConnection) disableEventReplay();
    isFirstConnection = false;
    if (!(await initConnection())) throw new Error('initConnection returned false');
  }

  async function getSubscription(familyId: string): Promise<Subscription> {
    await connectToStore();
    const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
    // A paid purchase counts even if finishing it fails. The next check tries again.
    finishPurchases(purchases).catch((error: unknown) =>
      logger.logError('Finishing a purchase failed', error),
    );
    const isRestored = (await secureStorage.readSecret(RESTORED_FAMILY_KEY)) === familyId;
    const subscription = mapSubscription(
      purchases.filter((purchase) => isRestored || isFamilyPurchase(purchase, familyId)),
      clock.now(),
    );
    // Offline, a store lists purchases from a cache that can lack a renewal. This call then rejects.
    if (!isCurrentSubscription(subscription)) await fetchOffers();
    return subscription;
  }

  return {
    getOffers: () => connectToStore().then(fetchOffers),
    getSubscription,
    purchasePlan: (familyId, plan) => connectToStore().then(() => purchasePlan(familyId, plan)),
    async restorePurchases(familyId) {
      await connectToStore();
      await restorePurchases();
      await secureStorage.writeSecret(RESTORED_FAMILY_KEY, familyId);
    },
    async openManagementPage() {
      // On Android, deepLinkToSubscriptions needs the id of one product.
      if (Platform.OS === 'android') return links.openUrl(PLAY_SUBSCRIPTIONS_URL);
      await connectToStore();
      await deepLinkToSubscriptions();
    },
    addChangeListener: (listener) => purchaseUpdatedListener(() => listener()).remove,
  };
}

/**
 * The library buffers events that have no listener, such as the error of an offline price query,
 * and replays them to the next listener. A purchase would take one of them for its own outcome.
 */
function disableEventReplay(): void {
  purchaseUpdatedListener(() => {}, INCLUDE_REPEATED_TRANSACTIONS);
  purchaseErrorListener(() => {});
}

async function fetchOffers(): Promise<StoreOffer[]> {
  const skus = Object.values(PRODUCT_IDS);
  const products = ((await fetchProducts({ skus, type: 'subs' })) ?? []) as ProductSubscription[];
  const groupId = products.find((product) => product.platform === 'ios')?.subscriptionGroupIdIOS;
  const offers = mapOffers(products, groupId ? await isEligibleForIntroOfferIOS(groupId) : false);
  if (offers.length === 0) throw new Error(`The store has no offer for skus ${skus.join(', ')}`);
  return offers;
}

async function finishPurchases(purchases: Purchase[]): Promise<void> {
  const unfinishedPurchases =
    Platform.OS === 'ios'
      ? await getPendingTransactionsIOS()
      : purchases.filter(needsAcknowledgement);
  for (const purchase of unfinishedPurchases) {
    await finishTransaction({ purchase, isConsumable: false });
  }
}

/** requestPurchase only opens the store's payment sheet. Its outcome arrives as an event. */
async function purchasePlan(familyId: string, plan: Plan): Promise<PurchaseResult> {
  const offer = (await fetchOffers()).find((candidate) => candidate.plan === plan);
  if (!offer) throw new Error(`The store has no offer for plan ${plan}`);
  const listeners: EventSubscription[] = [];
  return new Promise<PurchaseResult>((resolve, reject) => {
    listeners.push(
      purchaseUpdatedListener(
        (purchase) => resolve(mapPurchaseUpdate(purchase)),
        INCLUDE_REPEATED_TRANSACTIONS,
      ),
      purchaseErrorListener(({ code, message }) => {
        const result = mapPurchaseError(code);
        if (result) resolve(result);
        else reject(new Error(`Purchasing plan ${plan} failed with code ${code}: ${message}`));
      }),
    );
    requestPurchase(buildPurchaseRequest(familyId, offer)).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}
