import type { Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { Unsubscribe } from './Unsubscribe';

export type Plan = NonNullable<Entitlement['plan']>;

export type Subscription = Omit<Entitlement, 'checkedAt'>;

export const NO_SUBSCRIPTION: Subscription = {
  status: 'none',
  plan: null,
  trialEndsAt: null,
  expiresAt: null,
};

export interface PlanOffer {
  plan: Plan;
  /** The price of one period, formatted by the store. */
  displayPrice: string;
  /** null if the store account is not eligible for a free trial. */
  trialDayCount: number | null;
}

/** pending: the store waits for an approval or a payment, and reports the outcome as a change. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'alreadyOwned';

/** The App Store or Google Play. Each method rejects if the store is unreachable. */
export interface Billing {
  getOffers(): Promise<PlanOffer[]>;
  /** Also finishes the purchases that completed while the app was closed. */
  getSubscription(familyId: string): Promise<Subscription>;
  purchasePlan(familyId: string, plan: Plan): Promise<PurchaseResult>;
  /** Assigns the store account's subscription, if any, to familyId. May ask for a password. */
  restorePurchases(familyId: string): Promise<void>;
  /** Opens the store's page for changing or cancelling a subscription. */
  openManagementPage(): Promise<void>;
  /** listener is called when the store reports a purchase, a renewal or a refund. */
  addChangeListener(listener: () => void): Unsubscribe;
}
