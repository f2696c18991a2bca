import type {
  ErrorCode,
  Purchase,
  PurchaseAndroid,
  PurchaseIOS,
  RequestPurchaseProps,
} from 'react-native-iap';
import { NO_SUBSCRIPTION, type PurchaseResult, type Subscription } from '../services/Billing';
import { DAY_MS } from '../time/durations';
import { findPlan, PRODUCT_IDS, type StoreOffer } from './billingProducts';

// Google Play tells a device neither the offer of a purchase nor its end. The length of the trial
// therefore travels in obfuscatedProfileId, which the store returns with the purchase.
const TRIAL_SEPARATOR = ':trial-days=';
const MIN_PAID_PERIOD_DAYS = 28;

const RESULTS_BY_ERROR_CODE: Partial<Record<`${ErrorCode}`, PurchaseResult>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'alreadyOwned',
  'duplicate-purchase': 'alreadyOwned',
};

export function buildPurchaseRequest(familyId: string, offer: StoreOffer): RequestPurchaseProps {
  const { plan, offerToken, trialDayCount } = offer;
  const sku = PRODUCT_IDS[plan];
  return {
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: familyId },
      google: {
        skus: [sku],
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        obfuscatedAccountId: familyId,
        obfuscatedProfileId: trialDayCount ? familyId + TRIAL_SEPARATOR + trialDayCount : null,
      },
    },
  };
}

/** Returns null if code is a failure. */
export function mapPurchaseError(code: `${ErrorCode}` = 'unknown'): PurchaseResult | null {
  return RESULTS_BY_ERROR_CODE[code] ?? null;
}

export function mapPurchaseUpdate({ purchaseState }: Purchase): PurchaseResult {
  return purchaseState === 'purchased' ? 'purchased' : 'pending';
}

/** A purchase that was made outside the app, such as with an offer code, names no family. */
export function isFamilyPurchase(purchase: Purchase, familyId: string): boolean {
  const ownerId = isApplePurchase(purchase)
    ? purchase.appAccountToken
    : purchase.obfuscatedAccountIdAndroid;
  // StoreKit returns the UUID in upper case.
  return !ownerId || ownerId.toLowerCase() === familyId;
}

/** Google Play refunds a paid purchase that is not acknowledged within 3 days. */
export function needsAcknowledgement(purchase: PurchaseAndroid): boolean {
  return purchase.purchaseState === 'purchased' && !purchase.isAcknowledgedAndroid;
}

export function isCurrentSubscription({ status }: Subscription): boolean {
  return status === 'trial' || status === 'active';
}

/** Returns the newest current subscription in purchases, or else the newest expired one. */
export function mapSubscription(purchases: Purchase[], now: number): Subscription {
  const subscriptions = purchases
    .filter(({ productId, purchaseState }) => findPlan(productId) && purchaseState === 'purchased')
    .sort((left, right) => right.transactionDate - left.transactionDate)
    .map((purchase) =>
      isApplePurchase(purchase)
        ? mapApplePurchase(purchase, now)
        : mapGooglePurchase(purchase, now),
    );
  return subscriptions.find(isCurrentSubscription) ?? subscriptions[0] ?? NO_SUBSCRIPTION;
}

function isApplePurchase(purchase: Purchase): purchase is PurchaseIOS {
  return purchase.store === 'apple';
}

function mapApplePurchase(purchase: PurchaseIOS, now: number): Subscription {
  const plan = findPlan(purchase.productId);
  const expiresAt = Math.round(
    purchase.revocationDateIOS ??
      Math.max(
        purchase.expirationDateIOS ?? 0,
        purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
      ),
  );
  const trialEndsAt = isAppleTrial(purchase) ? expiresAt : null;
  if (now >= expiresAt) return { status: 'expired', plan, trialEndsAt, expiresAt };
  return { status: trialEndsAt === null ? 'active' : 'trial', plan, trialEndsAt, expiresAt };
}

/** offerIOS is null before iOS 17.2, where only the length of its period identifies a trial. */
function isAppleTrial({ offerIOS, expirationDateIOS, transactionDate }: PurchaseIOS): boolean {
  if (offerIOS) return offerIOS.paymentMode === 'free-trial';
  const dayCount = Math.round(((expirationDateIOS ?? 0) - transactionDate) / DAY_MS);
  // A paid period in the sandbox lasts less than a day.
  return dayCount > 1 && dayCount < MIN_PAID_PERIOD_DAYS;
}

/** Google Play lists a subscription until it expires. A renewal keeps its transactionDate. */
function mapGooglePurchase(purchase: PurchaseAndroid, now: number): Subscription {
  const subscription = { plan: findPlan(purchase.productId), trialEndsAt: null, expiresAt: null };
  if (purchase.isSuspendedAndroid) return { ...subscription, status: 'expired' };
  const trialDays = purchase.obfuscatedProfileIdAndroid?.split(TRIAL_SEPARATOR)[1];
  const trialEndsAt = trialDays ? purchase.transactionDate + Number(trialDays) * DAY_MS : 0;
  return now < trialEndsAt
    ? { ...subscription, status: 'trial', trialEndsAt }
    : { ...subscription, status: 'active' };
}
