import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRecords } from '../../storage/hooks';
import { useParentClient } from '../ParentClientContext';
import { JOURNAL_MONTHS } from './journalTables';

type LoadResult<Result> = (signal: AbortSignal) => Promise<Result>;

interface JournalQuery<Result> {
  /** undefined until the first load ends. After that, the last result stays while another loads. */
  result: Result | undefined;
  hasFailed: boolean;
  retry(): void;
}

/**
 * Calls loadResult, which must be memoized, and again after each change to the journal. A screen
 * that is not focused waits until it is.
 */
export function useJournalQuery<Result>(loadResult: LoadResult<Result>): JournalQuery<Result> {
  const { store, services } = useParentClient();
  const months = useRecords(store, JOURNAL_MONTHS);
  const isFocused = useIsFocused();
  const [result, setResult] = useState<Result>();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    loadResult(controller.signal).then(
      (loadedResult) => {
        if (controller.signal.aborted) return;
        setResult(loadedResult);
        setHasFailed(false);
      },
      (error: unknown) => {
        if (controller.signal.aborted) return;
        services.logger.logError('Reading the journal failed', error);
        setHasFailed(true);
      },
    );
    return () => controller.abort();
  }, [loadResult, months, isFocused, retryCount, services]);

  return {
    result,
    hasFailed,
    retry: () => setRetryCount((count) => count + 1),
  };
}
