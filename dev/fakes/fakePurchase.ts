import type { Plan, Subscription } from '../../app/services/Billing';
import { DAY_MS } from '../../app/time/durations';

export const TRIAL_DAY_COUNT = 14;
const PERIOD_MS = { monthly: 30 * DAY_MS, annual: 365 * DAY_MS };

export interface FakePurchase {
  /** null for a purchase that was made outside the app. It counts for any family. */
  familyId: string | null;
  plan: Plan;
  isTrial: boolean;
  purchasedAt: number;
}

/** A trial expires, as if the parent had cancelled it. A paid plan renews indefinitely. */
export function getSubscriptionAt(
  { plan, isTrial, purchasedAt }: FakePurchase,
  now: number,
): Subscription {
  if (isTrial) {
    const trialEndsAt = purchasedAt + TRIAL_DAY_COUNT * DAY_MS;
    const status = now < trialEndsAt ? 'trial' : 'expired';
    return { status, plan, trialEndsAt, expiresAt: trialEndsAt };
  }
  const periodCount = Math.floor((now - purchasedAt) / PERIOD_MS[plan]) + 1;
  const expiresAt = purchasedAt + periodCount * PERIOD_MS[plan];
  return { status: 'active', plan, trialEndsAt: null, expiresAt };
}

/** Returns a purchase whose subscription has status at now. */
export function buildPurchase(status: Subscription['status'], now: number): FakePurchase | null {
  if (status === 'none') return null;
  const purchasedAt = status === 'expired' ? now - TRIAL_DAY_COUNT * DAY_MS : now;
  return { familyId: null, plan: 'annual', isTrial: status !== 'active', purchasedAt };
}
