import { useScrollToTop } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { getRangeEndingOn } from '../../time/dateRange';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { SPACING } from '../../ui/theme';
import { JournalError } from '../journal/JournalError';
import { LoadingOverlay } from '../journal/LoadingOverlay';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useToday } from '../journal/useToday';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { LockedState } from '../subscription/LockedState';
import { useAccess } from '../subscription/useAccess';
import { InsightsSections } from './InsightsSections';
import { loadInsights } from './loadInsights';
import { NoPlatesInRange } from './NoPlatesInRange';
import { RangePicker, type RangeSelection } from './RangePicker';

const DEFAULT_DAY_COUNT = 30;
const LOADING_MESSAGE = 'Counting plates…';

export function InsightsScreen(): ReactElement {
  const { isSubscribed } = useAccess();
  if (isSubscribed) return <UnlockedInsights />;
  return (
    <Screen header={<TabHeader title="Insights" />}>
      <LockedState feature="insights" />
    </Screen>
  );
}

function UnlockedInsights(): ReactElement {
  const { store } = useParentClient();
  const navigation = useParentNavigation();
  const today = useToday();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [selection, setSelection] = useState<RangeSelection>(DEFAULT_DAY_COUNT);
  const range = useMemo(
    () => (typeof selection === 'number' ? getRangeEndingOn(today, selection) : selection),
    [selection, today],
  );
  const query = useJournalQuery(useCallback(() => loadInsights(store, range), [store, range]));
  const insights = query.result;
  const hasPlates = !query.hasFailed && insights !== undefined && insights.plateCount > 0;
  useScrollToTop(scrollRef);

  function openSnapshot(): void {
    navigation.navigate('Snapshot', range);
  }

  function renderContent(): ReactElement {
    if (query.hasFailed) return <JournalError onRetry={query.retry} />;
    if (!insights) return <LoadingState message={LOADING_MESSAGE} />;
    return (
      <View style={styles.results}>
        {hasPlates ? (
          <InsightsSections insights={insights} onCreateSnapshot={openSnapshot} />
        ) : (
          <NoPlatesInRange />
        )}
        {insights.range !== range && <LoadingOverlay message={LOADING_MESSAGE} />}
      </View>
    );
  }

  const shareButton = hasPlates && (
    <IconButton icon={Share} label="Share as a Snapshot" onPress={openSnapshot} />
  );
  return (
    <Screen header={<TabHeader title="Insights" trailing={shareButton} />} scrollRef={scrollRef}>
      <RangePicker selection={selection} range={range} onChange={setSelection} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As wide as the screen, so that the overlay also covers shadows and scrolling chips.
  results: {
    flexGrow: 1,
    gap: SPACING.md,
    marginHorizontal: -SPACING.screen,
    paddingHorizontal: SPACING.screen,
  },
});
