import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { getRangeEndingOn } from '../../time/dateRange';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { JournalError } from '../journal/JournalError';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useToday } from '../journal/useToday';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { LockedState } from '../subscription/LockedState';
import { useAccess } from '../subscription/useAccess';
import { ChangesSection } from './ChangesSection';
import { formatCoverage } from './insightsText';
import { loadInsights } from './loadInsights';
import { MostChosenSection } from './MostChosenSection';
import { NoPlatesInRange } from './NoPlatesInRange';
import { RangePicker, type RangeSelection } from './RangePicker';
import { RatesSection } from './RatesSection';
import { WeeklySection } from './WeeklySection';

const DEFAULT_DAY_COUNT = 30;
/** In a shorter window, a fixed button would leave too little room for the charts. */
const MIN_HEIGHT_WITH_FOOTER = 640;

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
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = height / fontScale >= MIN_HEIGHT_WITH_FOOTER;
  const [selection, setSelection] = useState<RangeSelection>(DEFAULT_DAY_COUNT);
  const range = useMemo(
    () => (typeof selection === 'number' ? getRangeEndingOn(today, selection) : selection),
    [selection, today],
  );
  const query = useJournalQuery(useCallback(() => loadInsights(store, range), [store, range]));
  const insights = query.result;
  const hasPlates = !query.hasFailed && insights !== undefined && insights.plateCount > 0;
  const snapshotButton = hasPlates && (
    <Button
      label="Create Snapshot"
      icon={FileText}
      onPress={() => navigation.navigate('Snapshot', range)}
    />
  );

  function renderContent(): ReactElement {
    if (query.hasFailed) return <JournalError onRetry={query.retry} />;
    if (!insights) return <LoadingState />;
    if (insights.plateCount === 0) return <NoPlatesInRange />;
    return (
      <>
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {insights.range === range ? formatCoverage(insights) : 'Counting plates…'}
        </Text>
        <RatesSection rates={insights.rates} />
        <MostChosenSection foods={insights.foods} />
        {!hasFooter && snapshotButton}
        <WeeklySection rates={insights.rates} />
        <ChangesSection changes={insights} />
        <Text variant="caption" color="textSecondary" align="center">
          Chosen does not mean eaten.
        </Text>
      </>
    );
  }

  return (
    <Screen header={<TabHeader title="Insights" />} footer={hasFooter && snapshotButton}>
      <RangePicker selection={selection} range={range} today={today} onChange={setSelection} />
      {renderContent()}
    </Screen>
  );
}
