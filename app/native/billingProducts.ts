import type {
  ProductSubscription,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'react-native-iap';
import type { Plan, PlanOffer } from '../services/Billing';

/** The product ids in App Store Connect (one subscription group) and in the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  annual: 'com.childmealmenu.annual',
  monthly: 'com.childmealmenu.monthly',
};

const PLANS = Object.keys(PRODUCT_IDS) as Plan[];
/** By the first letter of the unit, which StoreKit's names and ISO 8601 periods share. */
const DAYS_BY_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

export interface StoreOffer extends PlanOffer {
  /** Google Play needs it to start a purchase. */
  offerToken: string | null;
}

export function findPlan(productId: string): Plan | null {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId) ?? null;
}

/** Returns the offers, annual first. Google Play lists only those that the account is eligible for. */
export function mapOffers(
  products: ProductSubscription[],
  isEligibleForAppleTrial: boolean,
): StoreOffer[] {
  return PLANS.flatMap((plan) => {
    const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
    if (!product) return [];
    return product.platform === 'ios'
      ? mapAppleOffer(plan, product, isEligibleForAppleTrial)
      : (mapGoogleOffer(plan, product) ?? []);
  });
}

function mapAppleOffer(
  plan: Plan,
  { displayPrice, subscriptionOffers }: ProductSubscriptionIOS,
  isEligibleForTrial: boolean,
): StoreOffer {
  const period = subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  )?.period;
  const trialDayCount = period && isEligibleForTrial ? countDays(period.value, period.unit) : null;
  return { plan, displayPrice, trialDayCount, offerToken: null };
}

function mapGoogleOffer(
  plan: Plan,
  { subscriptionOffers }: ProductSubscriptionAndroid,
): StoreOffer | null {
  const offer = subscriptionOffers.find(getGoogleTrialDayCount) ?? subscriptionOffers[0];
  // The last phase is the recurring one. displayPrice is that of the first, which can be "Free".
  const recurringPhase = offer?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  if (!offer?.offerTokenAndroid || !recurringPhase) return null;
  return {
    plan,
    displayPrice: recurringPhase.formattedPrice,
    trialDayCount: getGoogleTrialDayCount(offer),
    offerToken: offer.offerTokenAndroid,
  };
}

function getGoogleTrialDayCount(offer: SubscriptionOffer): number | null {
  const phase = offer.pricingPhasesAndroid?.pricingPhaseList[0];
  if (phase?.priceAmountMicros !== '0') return null;
  const [, unitCount, unit = ''] = /^P(\d+)([DWMY])$/.exec(phase.billingPeriod) ?? [];
  return countDays(Number(unitCount), unit);
}

function countDays(unitCount: number, unit: string): number | null {
  const daysPerUnit = DAYS_BY_UNIT[unit.charAt(0).toUpperCase()];
  return daysPerUnit ? unitCount * daysPerUnit : null;
}
