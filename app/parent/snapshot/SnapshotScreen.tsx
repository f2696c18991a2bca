import { useCallback, useState, type ReactElement } from 'react';
import type { DateRange } from '../../time/dateRange';
import { LoadingState } from '../../ui/LoadingState';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { DateRangeFields } from '../insights/DateRangeFields';
import { loadInsights } from '../insights/loadInsights';
import { NoPlatesInRange } from '../insights/NoPlatesInRange';
import { JournalError } from '../journal/JournalError';
import { useJournalQuery } from '../journal/useJournalQuery';
import type { ScreenProps } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { LockedState } from '../subscription/LockedState';
import { useAccess } from '../subscription/useAccess';
import { SnapshotForm } from './SnapshotForm';

export function SnapshotScreen({ navigation, route }: ScreenProps<'Snapshot'>): ReactElement {
  const { store } = useParentClient();
  const { isSubscribed } = useAccess();
  const [range, setRange] = useState<DateRange>(route.params);
  const query = useJournalQuery(useCallback(() => loadInsights(store, range), [store, range]));
  const header = <NavigationHeader title="Snapshot" onBack={navigation.goBack} />;
  const rangeFields = <DateRangeFields range={range} onChange={setRange} />;

  function renderState(content: ReactElement): ReactElement {
    return <Screen header={header}>{content}</Screen>;
  }

  if (!isSubscribed) return renderState(<LockedState feature="snapshot" />);
  if (query.hasFailed) return renderState(<JournalError onRetry={query.retry} />);
  if (!query.result) return renderState(<LoadingState />);
  if (query.result.plateCount === 0) {
    return renderState(
      <>
        {rangeFields}
        <NoPlatesInRange />
      </>,
    );
  }
  return (
    <SnapshotForm
      header={header}
      rangeFields={rangeFields}
      insights={query.result}
      isStale={query.result.range !== range}
    />
  );
}
