import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useFamily } from '../settings/useFamily';
import { FileTaskButton } from './FileTaskButton';
import type { RestoreTask } from './useRestore';

interface Props {
  task: RestoreTask;
  isPrimary: boolean;
  isDisabled: boolean;
}

export function RestoreCard({ task, isPrimary, isDisabled }: Props): ReactElement {
  const { childNickname } = useFamily();
  const { resultMessage, question } = task;
  useAnnouncement(resultMessage);
  return (
    <Card>
      <ListRow
        icon={ArchiveRestore}
        title="Restore a backup"
        subtitle="Adds what is missing. Nothing on this phone is replaced."
      />
      {resultMessage !== null && (
        <Notice tone="accent" icon={Check} title="Restored" message={resultMessage} />
      )}
      <FileTaskButton
        task={task}
        label="Restore"
        busyLabel="Restoring…"
        errorTitle="Nothing was restored"
        variant={isPrimary ? 'primary' : 'secondary'}
        isDisabled={isDisabled}
      />
      {question && (
        <ConfirmSheet
          isOpen={question.isOpen}
          title="Is this the same child?"
          message={`This backup was saved for ${question.backupNickname}. Its foods, menus and plates will be added to ${childNickname}’s.`}
          confirmLabel="Yes, restore"
          onConfirm={() => question.submitAnswer(true)}
          onClose={() => question.submitAnswer(false)}
        />
      )}
    </Card>
  );
}
