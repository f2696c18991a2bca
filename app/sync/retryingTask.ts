import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { getRetryDelayMs } from './backoff';
import { hasErrorCode, NetworkError } from './errors';

/** Idempotent background work that runs one at a time and retries with backoff until it succeeds. */
export interface RetryingTask {
  /** Runs now, or once more after the current run. Resolves after that run, whatever its outcome. */
  trigger(): Promise<void>;
  /** Cancels the retries and waits for the current run. */
  stop(): Promise<void>;
}

export function createRetryingTask(
  { clock, logger }: Pick<Services, 'clock' | 'logger'>,
  name: string,
  run: () => Promise<void>,
): RetryingTask {
  let currentRun: Promise<void> | null = null;
  let cancelRetry: Unsubscribe | null = null;
  let failureCount = 0;
  let isRequested = false;
  let isStopped = false;

  function handleFailure(error: unknown): void {
    if (isStopped) return;
    const isExpected = error instanceof NetworkError || hasErrorCode(error, 'device_revoked');
    if (!isExpected) logger.logError(`Task ${name} failed`, error);
    failureCount += 1;
    cancelRetry = clock.setTimeout(() => void trigger(), getRetryDelayMs(failureCount));
  }

  async function runWhileRequested(): Promise<void> {
    while (isRequested && !isStopped) {
      isRequested = false;
      cancelRetry?.();
      await run().then(() => (failureCount = 0), handleFailure);
    }
    currentRun = null;
  }

  async function trigger(): Promise<void> {
    if (isStopped) return;
    isRequested = true;
    currentRun ??= runWhileRequested();
    await currentRun;
  }

  return {
    trigger,
    async stop() {
      isStopped = true;
      cancelRetry?.();
      await currentRun;
    },
  };
}
