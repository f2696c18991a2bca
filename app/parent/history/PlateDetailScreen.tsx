import { useCallback, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { JournalError } from '../journal/JournalError';
import { getPlate, loadJournalMonths } from '../journal/journalTables';
import { useJournalQuery } from '../journal/useJournalQuery';
import type { ScreenProps } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { LockedState } from '../subscription/LockedState';
import { useAccess } from '../subscription/useAccess';
import { PlateDetail } from './PlateDetail';

export function PlateDetailScreen({ navigation, route }: ScreenProps<'PlateDetail'>): ReactElement {
  const { id, mealDate } = route.params;
  const { store } = useParentClient();
  const { isSubscribed } = useAccess();
  const loadPlate = useCallback(async () => {
    await loadJournalMonths(store, [mealDate]);
    return getPlate(store, { id, mealDate }) ?? null;
  }, [store, id, mealDate]);
  const { result: plate, hasFailed, retry } = useJournalQuery(loadPlate);

  function renderMessage(): ReactElement {
    if (!isSubscribed) return <LockedState feature="history" />;
    if (hasFailed) return <JournalError onRetry={retry} />;
    if (plate === undefined) return <LoadingState />;
    return (
      <EmptyState title="This plate was deleted" message="Your other plates are still in History.">
        <Button label="Back to History" onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  if (isSubscribed && plate) return <PlateDetail key={plate.id} plate={plate} />;
  return (
    <Screen header={<NavigationHeader onBack={navigation.goBack} />}>{renderMessage()}</Screen>
  );
}
