import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { deleteSharedFiles } from '../backup/sharedFiles';
import { formatCount } from '../formatCount';
import { deleteAllPlates } from '../journal/editPlates';
import { countPlates } from '../journal/journalTables';
import { useParentClient } from '../ParentClientContext';

export function DeleteHistoryRow(): ReactElement {
  const { store, services, familyId } = useParentClient();
  const showBanner = useBanner();
  const plateCount = countPlates(useReader(store));
  const hasPlates = plateCount > 0;
  const [isOpen, setIsOpen] = useState(false);
  const deleteHistory = useAction(async () => {
    await deleteSharedFiles(services.files, familyId);
    await deleteAllPlates(store);
    setIsOpen(false);
    showBanner({ message: 'History deleted' });
  }, 'Couldn’t delete the history. Please try again.');
  return (
    <>
      <ListRow
        icon={Trash}
        title="Delete all history"
        subtitle={`${hasPlates ? formatCount(plateCount, 'plate') : 'No plates'} on this phone`}
        isDestructive={hasPlates}
        onPress={hasPlates ? () => setIsOpen(true) : undefined}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title="Delete all history?"
        message="Every plate and note on this phone is erased. Your kitchen and saved menus stay. This can’t be undone."
        confirmLabel={`Delete ${formatCount(plateCount, 'plate')}`}
        isDestructive
        isBusy={deleteHistory.isBusy}
        onConfirm={deleteHistory.run}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
