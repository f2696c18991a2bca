import { PAIR_LOCKOUT } from '@child-meal-menu/contracts/pairing';
import type { Dependencies } from '../Dependencies';
import { ApiError } from '../http/ApiError';
import {
  getRemainingWindowMs,
  incrementCounter,
  resetCounter,
  type Counter,
} from '../rateLimits/counters';

const FAILURE_COUNTER: Counter = { name: 'pairFailure', windowMs: PAIR_LOCKOUT.windowMs };
/** A device is locked out while this counter's window is open. */
const LOCKOUT_COUNTER: Counter = { name: 'pairLockout', windowMs: PAIR_LOCKOUT.durationMs };

/** Throws pairing_locked. */
export async function enforceLockout(dependencies: Dependencies, deviceId: string): Promise<void> {
  const retryAfterMs = await getRemainingWindowMs(dependencies, LOCKOUT_COUNTER, deviceId);
  if (retryAfterMs > 0) {
    const message = `Pairing is locked after ${PAIR_LOCKOUT.maxFailureCount} wrong codes`;
    throw new ApiError('pairing_locked', message, { retryAfterMs });
  }
}

export async function recordFailure(dependencies: Dependencies, deviceId: string): Promise<void> {
  const { count } = await incrementCounter(dependencies, FAILURE_COUNTER, deviceId);
  if (count >= PAIR_LOCKOUT.maxFailureCount) {
    await incrementCounter(dependencies, LOCKOUT_COUNTER, deviceId);
    await resetCounter(dependencies, FAILURE_COUNTER, deviceId);
  }
}

export async function clearFailures(dependencies: Dependencies, deviceId: string): Promise<void> {
  await resetCounter(dependencies, FAILURE_COUNTER, deviceId);
  await resetCounter(dependencies, LOCKOUT_COUNTER, deviceId);
}
