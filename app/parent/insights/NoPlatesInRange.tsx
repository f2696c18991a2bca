import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRecords } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { JOURNAL_MONTHS } from '../journal/journalTables';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';

export function NoPlatesInRange(): ReactElement {
  const navigation = useParentNavigation();
  const hasOtherPlates = useRecords(useParentClient().store, JOURNAL_MONTHS).length > 0;
  const message = hasOtherPlates
    ? 'Choose other dates, or send a menu.'
    : 'Patterns appear here after a few menus have been answered.';
  return (
    <EmptyState title="No plates in this range yet" message={message}>
      <Button label="New menu" icon={Plus} onPress={() => navigation.navigate('MenuBuilder', {})} />
    </EmptyState>
  );
}
