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

/** Returns what the parent will be charged, and when. */
export function describeCharge({ plan, displayPrice, trialDayCount }: PlanOffer): string {
  const price = `${displayPrice} a ${PLAN_LABELS[plan].period}`;
  const charge = trialDayCount === null ? price : `${trialDayCount} days free, then ${price}`;
  return `${charge}. Renews until you cancel.`;
}

export function describeCancellation({ trialDayCount }: PlanOffer, storeName: string): string {
  const deadline = trialDayCount === null ? 'it renews' : 'the trial ends or the plan renews';
  return `One subscription covers phone and tablet. To avoid a charge, cancel in ${storeName} at least 24 hours before ${deadline}.`;
}
