import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { countPlates } from '../journal/journalTables';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { useAccess } from '../subscription/useAccess';
import { FileTaskButton } from './FileTaskButton';
import type { FileTask } from './useFileTask';

const TITLE = 'Plates as a spreadsheet';

interface Props {
  task: FileTask;
  isDisabled: boolean;
}

export function CsvCard({ task, isDisabled }: Props): ReactElement {
  const navigation = useParentNavigation();
  const hasPlates = countPlates(useReader(useParentClient().store)) > 0;
  const { isSubscribed } = useAccess();
  if (!isSubscribed) {
    return (
      <Card isList>
        <ListRow
          icon={LockKeyhole}
          title={TITLE}
          subtitle="Comes with a subscription"
          onPress={() => navigation.navigate('Subscription')}
        />
      </Card>
    );
  }
  if (!hasPlates) {
    return (
      <Card isList>
        <ListRow icon={Table} title={TITLE} subtitle="Available after the first plate" />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow icon={Table} title={TITLE} subtitle="One row for each plate, with your notes." />
      <FileTaskButton
        task={task}
        label="Export CSV"
        busyLabel="Exporting…"
        errorTitle="Couldn’t export the plates"
        variant="secondary"
        isDisabled={isDisabled}
      />
    </Card>
  );
}
