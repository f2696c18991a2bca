import type { ProgressListener } from '../backup/progress';
import { shareExport } from '../backup/shareExport';
import type { ParentClient } from '../parentClient';
import { getFamily } from '../settings/family';
import { getPaperSize } from './paperSize';
import type { SnapshotContent } from './snapshotContent';

export function shareSnapshot(
  client: ParentClient,
  options: Pick<SnapshotContent, 'insights' | 'questions' | 'includesNotes'>,
  onProgress?: ProgressListener,
): Promise<void> {
  const content: SnapshotContent = {
    ...options,
    nickname: getFamily(client.store).childNickname,
    paperSize: getPaperSize(new Intl.DateTimeFormat().resolvedOptions().locale),
    createdAt: client.services.clock.now(),
  };
  return shareExport(client, 'snapshot', async (path) => {
    // The PDF libraries decode large tables when they are evaluated, which would slow every launch.
    const { createSnapshotPdf } = await import('./pdf/createSnapshotPdf');
    await client.services.files.writeFile(
      path,
      await createSnapshotPdf(client, content, onProgress),
    );
  });
}
