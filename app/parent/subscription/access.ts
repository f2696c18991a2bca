import { NO_ENTITLEMENT, type Entitlement } from '@child-meal-menu/contracts/entitlement';
import type { Reader, Value } from '../../storage/definitions';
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

/** true from a failed billing check after the grace period until the next successful check. */
export const IS_GRACE_EXHAUSTED: Value<boolean> = { id: 'isGraceExhausted', defaultContent: false };

export function getGraceEnd({ checkedAt }: Entitlement): number {
  return checkedAt + GRACE_PERIOD_MS;
}

/** Returns the end of the trial or of the paid period, or null if the store reports none. */
export function getEntitlementEnd({ status, trialEndsAt, expiresAt }: Entitlement): number | null {
  return status === 'trial' ? trialEndsAt : expiresAt;
}

/**
 * Returns the access of the stored entitlement. Only a failed check ends the grace period, so a
 * subscriber who returns after a week sees no lock while the store answers.
 */
export function readAccess(reader: Reader, now: number): Access {
  const entitlement = reader.getValue(ENTITLEMENT);
  const maxTime = reader.getValue(IS_GRACE_EXHAUSTED) ? Infinity : getGraceEnd(entitlement);
  return getAccess(entitlement, Math.min(now, maxTime));
}

export function getAccess(entitlement: Entitlement, now: number): Access {
  const tier = getTier(entitlement, now);
  const isSubscribed = tier !== 'free' && tier !== 'expired';
  return { tier, isSubscribed, kitchenLimit: isSubscribed ? Infinity : FREE_KITCHEN_LIMIT };
}

function getTier(entitlement: Entitlement, now: number): Tier {
  const { status } = entitlement;
  if (status === 'expired') return 'expired';
  if (status === 'none' || now > getGraceEnd(entitlement)) return 'free';
  const endsAt = getEntitlementEnd(entitlement);
  return endsAt !== null && now >= endsAt ? 'grace' : status;
}
