import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Identified, Reader, Table } from '../../storage/definitions';
import { useReader } from '../../storage/hooks';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { useBanner } from '../../ui/useBanner';
import { JOURNAL_MONTHS } from '../journal/journalTables';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { MENU_TEMPLATES } from '../menus/menuTemplates';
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

const BACKUP_TABLES: Table<Identified>[] = [KITCHEN_ITEMS, MENU_TEMPLATES, JOURNAL_MONTHS];

function hasBackupContent(reader: Reader): boolean {
  return BACKUP_TABLES.some((table) => reader.getRecords(table).length > 0);
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const client = useParentClient();
  const showBanner = useBanner();
  const hasContent = hasBackupContent(useReader(client.store));
  // A new phone shows Restore first. The order then stays, so that the result does not move.
  const [isRestoreFirst] = useState(!hasContent);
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

  const saveCard = (
    <SaveCard task={save} hasContent={hasContent} isDisabled={isBusy && !save.isBusy} />
  );
  return (
    <Screen header={<NavigationHeader title="Backup" onBack={navigation.goBack} />}>
      {!isRestoreFirst && saveCard}
      <RestoreCard task={restore} isPrimary={!hasContent} isDisabled={isBusy && !restore.isBusy} />
      {isRestoreFirst && saveCard}
      <CsvCard task={csv} isDisabled={isBusy && !csv.isBusy} />
    </Screen>
  );
}
