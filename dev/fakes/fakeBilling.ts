import {
  NO_SUBSCRIPTION,
  type Billing,
  type Plan,
  type PurchaseResult,
  type Subscription,
} from '../../app/services/Billing';
import type { Clock } from '../../app/services/Clock';
import type { SecureStorage } from '../../app/services/SecureStorage';
import {
  buildPurchase,
  getSubscriptionAt,
  TRIAL_DAY_COUNT,
  type FakePurchase,
} from './fakePurchase';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createListenerSet } from './listenerSet';

/** unresponsive: calls never settle. */
type Connection = 'reachable' | 'unreachable' | 'unresponsive';
type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface FakeBilling extends Billing {
  /** Replaces the store account's subscription, and notifies the app. A trial starts now. */
  setStatus(status: Subscription['status']): Promise<void>;
  getStatus(): Promise<Subscription['status']>;
  /** Gives the store account a paid plan that counts only after restorePurchases. */
  addRestorablePurchase(): Promise<void>;
  setConnection(connection: Connection): void;
  /** Sets how the store's payment sheet ends. The default is "purchased". */
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  getRequestCount(): number;
  getManagementPageCount(): number;
}

const PURCHASE_KEY = 'fake-purchase';

/** One store account, with at most one purchase. storage keeps it through a restart. */
export function createFakeBilling(
  clock: Clock,
  storage: SecureStorage = createFakeSecureStorage(),
): FakeBilling {
  const listeners = createListenerSet();
  let connection: Connection = 'reachable';
  let purchaseOutcome: PurchaseOutcome = 'purchased';
  let requestCount = 0;
  let managementPageCount = 0;

  async function readPurchase(): Promise<FakePurchase | null> {
    return JSON.parse((await storage.readSecret(PURCHASE_KEY)) ?? 'null') as FakePurchase | null;
  }

  async function writePurchase(purchase: FakePurchase | null): Promise<void> {
    await storage.writeSecret(PURCHASE_KEY, JSON.stringify(purchase));
    listeners.notifyListeners();
  }

  async function fetchPurchase(): Promise<FakePurchase | null> {
    requestCount += 1;
    if (connection === 'unreachable') throw new Error('The fake store is unreachable');
    return connection === 'unresponsive' ? new Promise(() => undefined) : readPurchase();
  }

  function getPurchaseStatus(purchase: FakePurchase | null): Subscription['status'] {
    return purchase ? getSubscriptionAt(purchase, clock.now()).status : 'none';
  }

  async function purchasePlan(familyId: string, plan: Plan): Promise<PurchaseResult> {
    const status = getPurchaseStatus(await fetchPurchase());
    if (status === 'trial' || status === 'active') return 'alreadyOwned';
    if (purchaseOutcome === 'failed') throw new Error(`The fake store declined plan ${plan}`);
    if (purchaseOutcome === 'purchased') {
      await writePurchase({ familyId, plan, isTrial: status === 'none', purchasedAt: clock.now() });
    }
    return purchaseOutcome;
  }

  return {
    async getOffers() {
      const trialDayCount = (await fetchPurchase()) ? null : TRIAL_DAY_COUNT;
      return [
        { plan: 'annual', displayPrice: '$39.99', trialDayCount },
        { plan: 'monthly', displayPrice: '$4.99', trialDayCount },
      ];
    },
    async getSubscription(familyId) {
      const purchase = await fetchPurchase();
      if (!purchase || (purchase.familyId ?? familyId) !== familyId) return NO_SUBSCRIPTION;
      return getSubscriptionAt(purchase, clock.now());
    },
    purchasePlan,
    async restorePurchases(familyId) {
      const purchase = await fetchPurchase();
      if (purchase) await writePurchase({ ...purchase, familyId });
    },
    async openManagementPage() {
      managementPageCount += 1;
    },
    addChangeListener: listeners.addListener,
    setStatus: (status) => writePurchase(buildPurchase(status, clock.now())),
    getStatus: async () => getPurchaseStatus(await readPurchase()),
    addRestorablePurchase: () =>
      writePurchase({
        familyId: 'earlier-family',
        plan: 'monthly',
        isTrial: false,
        purchasedAt: clock.now(),
      }),
    setConnection(nextConnection) {
      connection = nextConnection;
      listeners.notifyListeners();
    },
    setPurchaseOutcome(nextOutcome) {
      purchaseOutcome = nextOutcome;
    },
    getRequestCount: () => requestCount,
    getManagementPageCount: () => managementPageCount,
  };
}
