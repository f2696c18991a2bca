import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { useParentClient } from '../ParentClientContext';
import { signOut } from './account';
import { describeUnsentChanges } from './unsentChanges';

export function SignOutRow(): ReactElement {
  const client = useParentClient();
  const unsentChanges = describeUnsentChanges(useReader(client.store));
  const hasUnsentChanges = unsentChanges.length > 0;
  const [isOpen, setIsOpen] = useState(false);
  const { run, isBusy } = useAction(() => signOut(client), 'Couldn’t sign out. Please try again.');
  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        subtitle={client.email}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title="Sign out?"
        message={`Your kitchen, menus and plates stay on this phone. Sign in as ${client.email} to see them again.`}
        confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out'}
        isDestructive={hasUnsentChanges}
        isBusy={isBusy}
        onConfirm={run}
        onClose={() => setIsOpen(false)}
      >
        {hasUnsentChanges && (
          <Notice icon={CloudOff} title="Not sent yet" message={unsentChanges.join(' ')} />
        )}
      </ConfirmSheet>
    </>
  );
}
