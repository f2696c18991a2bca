import { PAIR_LOCKOUT } from '@child-meal-menu/contracts/pairing';
import type { Value } from '../storage/definitions';

export interface PairAttempts {
  failureTimes: number[];
  lockedUntil: number;
}

export const PAIR_ATTEMPTS: Value<PairAttempts> = {
  id: 'pairAttempts',
  defaultContent: { failureTimes: [], lockedUntil: 0 },
};

export function lockPairing(now: number): PairAttempts {
  return { failureTimes: [], lockedUntil: now + PAIR_LOCKOUT.durationMs };
}

export function addPairFailure(attempts: PairAttempts, now: number): PairAttempts {
  const recentTimes = attempts.failureTimes.filter((time) => now - time < PAIR_LOCKOUT.windowMs);
  const failureTimes = [...recentTimes, now];
  return failureTimes.length >= PAIR_LOCKOUT.maxFailureCount
    ? lockPairing(now)
    : { ...attempts, failureTimes };
}

/** A lock that ends more than its duration from now was set before the clock was corrected. */
export function isPairingLocked({ lockedUntil }: PairAttempts, now: number): boolean {
  return now < lockedUntil && lockedUntil - now <= PAIR_LOCKOUT.durationMs;
}
