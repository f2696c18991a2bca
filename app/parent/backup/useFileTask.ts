import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAction } from '../../ui/useAction';
import type { ProgressListener } from './progress';

export interface FileTask {
  run: () => void;
  isBusy: boolean;
  /** null until the running task reports its progress. */
  percent: number | null;
  /** Stays until the next run. */
  errorMessage: string | null;
}

/** Runs a long task from a press. Its failure needs reading, so it is kept and not a banner. */
export function useFileTask(
  task: (onProgress: ProgressListener) => Promise<unknown>,
  describeError: (error: unknown) => string,
): FileTask {
  const { logger } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const action = useAction(async () => {
    setPercent(null);
    setErrorMessage(null);
    try {
      await task(setPercent);
    } catch (error) {
      logger.logError('A file task failed', error);
      setErrorMessage(describeError(error));
    }
  });
  return { ...action, percent, errorMessage };
}
