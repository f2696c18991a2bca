import type { Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { PlanOffer } from '../../services/Billing';
import { getLocalDate } from '../../time/calendarDate';
import { formatDate } from '../../time/format';
import { FREE_KITCHEN_LIMIT, getEntitlementEnd, type Tier } from './access';

export const PLAN_LABELS = {
  annual: { name: 'Annual', period: 'year', frequency: 'yearly' },
  monthly: { name: 'Monthly', period: 'month', frequency: 'monthly' },
};

interface SubscriptionSummary {
  title: string;
  subtitle: string;
}

export function describeSubscription(entitlement: Entitlement, tier: Tier): SubscriptionSummary {
  const endsAt = getEntitlementEnd(entitlement);
  const endDate = endsAt === null ? null : formatDate(getLocalDate(endsAt));
  const planName = entitlement.plan ? `${PLAN_LABELS[entitlement.plan].name} plan` : 'Subscribed';
  switch (tier) {
    case 'trial':
      return { title: 'Free trial', subtitle: endDate ? `Ends on ${endDate}` : 'Active' };
    case 'active':
      return { title: planName, subtitle: endDate ? `Paid through ${endDate}` : 'Active' };
    case 'grace':
      return { title: planName, subtitle: 'Waiting for the store to confirm the renewal' };
    case 'expired':
      return { title: 'Free plan', subtitle: 'Your subscription has ended' };
    case 'free':
      return entitlement.status === 'none'
        ? { title: 'Free plan', subtitle: `Menus and up to ${FREE_KITCHEN_LIMIT} kitchen foods` }
        : { title: 'Free plan', subtitle: 'Couldn’t check your subscription' };
  }
}

export function describeRenewalTerms(offer: PlanOffer, storeName: string): string {
  const price = `${offer.displayPrice} a ${PLAN_LABELS[offer.plan].period}`;
  const deadline = offer.trialDayCount === null ? 'it renews' : 'the trial ends';
  return `Covers phone and tablet. Renews at ${price} until you cancel in ${storeName}. To avoid a charge, cancel at least 24 hours before ${deadline}.`;
}
