import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useParentClient } from '../ParentClientContext';
import { JOURNAL_MONTHS, type JournalMonth } from './journalTables';

type LoadResult<Result> = (signal: AbortSignal) => Promise<Result>;

interface JournalQuery<Result> {
  /** undefined until the first load ends. After that, the last result stays while another loads. */
  result: Result | undefined;
  hasFailed: boolean;
  retry(): void;
}

/**
 * Calls loadResult, which must be memoized, and again after each change to the journal. A screen
 * that is not focused sees the change when it is focused again.
 */
export function useJournalQuery<Result>(loadResult: LoadResult<Result>): JournalQuery<Result> {
  const { services } = useParentClient();
  const months = useMonthsWhileFocused();
  const [result, setResult] = useState<Result>();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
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
  }, [loadResult, months, retryCount, services]);

  return {
    result,
    hasFailed,
    retry: () => setRetryCount((count) => count + 1),
  };
}

/** Returns the journal's months as they were when the screen was last focused. */
function useMonthsWhileFocused(): readonly JournalMonth[] {
  const { store } = useParentClient();
  const [months, setMonths] = useState(() => store.getRecords(JOURNAL_MONTHS));
  useFocusEffect(
    useCallback(() => {
      const updateMonths = (): void => setMonths(store.getRecords(JOURNAL_MONTHS));
      updateMonths();
      return store.addListener(updateMonths);
    }, [store]),
  );
  return months;
}
