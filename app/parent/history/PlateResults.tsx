import Search from 'lucide-react-native/icons/search';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { SPACING } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { JournalError } from '../journal/JournalError';
import { LoadingOverlay } from '../journal/LoadingOverlay';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useParentClient } from '../ParentClientContext';
import type { PlateFilter } from './plateFilter';
import { PlateList } from './PlateList';
import { createPlateSearch } from './plateSearch';

const PAGE_PLATE_COUNT = 20;
const NO_MATCH_TITLE = 'No matching plates';

interface Props {
  filter: PlateFilter;
  onClearFilter(): void;
}

/** The plates that match filter, or the state that explains why there are none. */
export function PlateResults({ filter, onClearFilter }: Props): ReactElement {
  const { store } = useParentClient();
  const [page, setPage] = useState({ filter, minPlateCount: PAGE_PLATE_COUNT });
  if (page.filter !== filter) setPage({ filter, minPlateCount: PAGE_PLATE_COUNT });
  const { minPlateCount } = page;
  const searchPlates = useMemo(() => createPlateSearch(store, filter), [store, filter]);
  const { result, hasFailed, retry } = useJournalQuery(
    useCallback(
      (signal: AbortSignal) => searchPlates(minPlateCount, signal),
      [searchPlates, minPlateCount],
    ),
  );
  useAnnouncement(result?.plates.length === 0 ? NO_MATCH_TITLE : null);

  function loadNextPage(): void {
    if (result?.filter === filter && result.hasUnreadMonths) {
      setPage({ filter, minPlateCount: result.plates.length + PAGE_PLATE_COUNT });
    }
  }

  if (hasFailed || !result) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        {hasFailed ? <JournalError onRetry={retry} /> : <LoadingState />}
      </ScrollView>
    );
  }
  return (
    <>
      {result.plates.length > 0 ? (
        <PlateList matches={result} onEndReached={loadNextPage} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
          <EmptyState
            icon={Search}
            title={NO_MATCH_TITLE}
            message="Try another word or another meal."
          >
            <Button label="Show all plates" onPress={onClearFilter} />
          </EmptyState>
        </ScrollView>
      )}
      {result.filter !== filter && <LoadingOverlay message="Searching…" />}
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
