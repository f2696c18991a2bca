import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useRecords } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { JOURNAL_MONTHS } from '../journal/journalTables';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { LockedState } from '../subscription/LockedState';
import { useAccess } from '../subscription/useAccess';
import { HistoryHeader } from './HistoryHeader';
import { NO_FILTER } from './plateFilter';
import { PlateResults } from './PlateResults';

export function HistoryScreen(): ReactElement {
  const navigation = useParentNavigation();
  const { isSubscribed } = useAccess();
  const hasPlates = useRecords(useParentClient().store, JOURNAL_MONTHS).length > 0;
  const [filter, setFilter] = useState(NO_FILTER);

  if (isSubscribed && hasPlates) {
    return (
      <Screen layout="list" header={<HistoryHeader filter={filter} onChange={setFilter} />}>
        <PlateResults filter={filter} onClearFilter={() => setFilter(NO_FILTER)} />
      </Screen>
    );
  }
  return (
    <Screen header={<TabHeader title="History" />}>
      {isSubscribed ? (
        <EmptyState
          title="No plates yet"
          message="Each answered menu is kept here, with what was offered and what was chosen."
        >
          <Button
            label="New menu"
            icon={Plus}
            onPress={() => navigation.navigate('MenuBuilder', {})}
          />
        </EmptyState>
      ) : (
        <LockedState feature="history" />
      )}
    </Screen>
  );
}
