import { NO_ENTITLEMENT, type Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { Value } from '../../storage/definitions';
import { DAY_MS } from '../../time/durations';

export const FREE_KITCHEN_LIMIT = 20;
const GRACE_PERIOD_MS = 3 * DAY_MS;

/** grace: the paid or trial period has ended by the clock, and the store has not confirmed it. */
export type Tier = 'free' | 'trial' | 'active' | 'grace' | 'expired';

export interface Access {
  tier: Tier;
  /** Whether History, Insights, Snapshots and the CSV export are shown. */
  isSubscribed: boolean;
  kitchenLimit: number;
}

export const ENTITLEMENT: Value<Entitlement> = {
  id: 'entitlement',
  defaultContent: NO_ENTITLEMENT,
};

export function getAccess(entitlement: Entitlement, now: number): Access {
  const tier = getTier(entitlement, now);
  const isSubscribed = tier !== 'free' && tier !== 'expired';
  return { tier, isSubscribed, kitchenLimit: isSubscribed ? Infinity : FREE_KITCHEN_LIMIT };
}

function getTier({ status, trialEndsAt, expiresAt, checkedAt }: Entitlement, now: number): Tier {
  if (status === 'expired') return 'expired';
  if (status === 'none' || now - checkedAt > GRACE_PERIOD_MS) return 'free';
  const endsAt = status === 'trial' ? trialEndsAt : expiresAt;
  return endsAt !== null && now >= endsAt ? 'grace' : status;
}
