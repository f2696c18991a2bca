import type { Value } from '../../storage/definitions';
import { getLocalDate } from '../../time/calendarDate';
import type { ParentClient } from '../parentClient';
import { exportBackup } from './exportBackup';
import type { ProgressListener } from './progress';
import { shareExport } from './shareExport';

/** The date on which a backup last left this phone through the share sheet. */
export const LAST_BACKUP_DATE: Value<string | null> = {
  id: 'lastBackupDate',
  defaultContent: null,
};

export async function saveBackup(
  client: ParentClient,
  onProgress?: ProgressListener,
): Promise<void> {
  const result = await shareExport(client, 'backup', (path) =>
    exportBackup(client, path, onProgress),
  );
  if (result === 'cancelled') return;
  const today = getLocalDate(client.services.clock.now());
  await client.store.write((transaction) => transaction.setValue(LAST_BACKUP_DATE, today));
}
