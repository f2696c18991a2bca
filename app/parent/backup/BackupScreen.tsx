import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { useBanner } from '../../ui/useBanner';
import type { ScreenProps } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { describeSaveError, STORAGE_FAILURE_MESSAGE } from './backupText';
import { CsvCard } from './CsvCard';
import { exportBackup } from './exportBackup';
import { exportCsv } from './exportCsv';
import { RestoreCard } from './RestoreCard';
import { SaveCard } from './SaveCard';
import { shareExport } from './shareExport';
import { useFileTask } from './useFileTask';
import { useRestore } from './useRestore';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const client = useParentClient();
  const showBanner = useBanner();
  const save = useFileTask(
    (onProgress) => shareExport(client, 'backup', (path) => exportBackup(client, path, onProgress)),
    describeSaveError,
  );
  const restore = useRestore();
  const csv = useFileTask(
    (onProgress) => shareExport(client, 'csv', (path) => exportCsv(client, path, onProgress)),
    () => STORAGE_FAILURE_MESSAGE,
  );
  const isBusy = save.isBusy || restore.isBusy || csv.isBusy;
  // Only this screen reports the outcome of a task.
  usePreventRemove(isBusy, () => showBanner({ message: 'One moment. This is still working.' }));

  return (
    <Screen header={<NavigationHeader title="Backup" onBack={navigation.goBack} />}>
      <SaveCard task={save} isDisabled={isBusy && !save.isBusy} />
      <RestoreCard task={restore} isDisabled={isBusy && !restore.isBusy} />
      <CsvCard task={csv} isDisabled={isBusy && !csv.isBusy} />
    </Screen>
  );
}
