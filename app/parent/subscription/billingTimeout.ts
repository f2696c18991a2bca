import type { Clock } from '../../services/Clock';

const BILLING_TIMEOUT_MS = 15_000;

/** Rejects if request is still pending after the timeout. Not for a call that waits for the user. */
export function applyBillingTimeout<Result>(
  clock: Clock,
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.setTimeout(
      () => reject(new Error(`The billing request timed out after ${BILLING_TIMEOUT_MS} ms`)),
      BILLING_TIMEOUT_MS,
    );
    request.finally(cancelTimeout).then(resolve, reject);
  });
}
