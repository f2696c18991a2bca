import Archive from 'lucide-react-native/icons/archive';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { formatCount } from '../formatCount';
import { countPlates } from '../journal/journalTables';
import type { ScreenProps } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { getStoreName } from '../subscription/storeName';
import { useManagementPage } from '../subscription/useManagementPage';
import { deleteAccount } from './account';
import { SettingsSection } from './SettingsSection';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const client = useParentClient();
  const plateCount = countPlates(useReader(client.store));
  const history = plateCount > 0 ? formatCount(plateCount, 'plate') : 'history';
  const openManagementPage = useManagementPage();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(
    () => deleteAccount(client),
    'Couldn’t confirm the deletion, so nothing on this phone was erased. Check your connection.',
  );
  return (
    <Screen
      header={<NavigationHeader title="Delete account" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Notice
        icon={CreditCard}
        title="Cancel any subscription first"
        message={`Deleting your account does not stop its charges. Cancel it in ${getStoreName(client.services.deviceInfo)}.`}
      >
        <Button label="Manage subscription" variant="text" isCompact onPress={openManagementPage} />
      </Notice>
      <SettingsSection title="What is deleted">
        <ListRow
          icon={Cloud}
          title="On our server"
          subtitle="Your email, the nickname, devices, menus, choices and photos."
        />
        <ListRow
          icon={Tablet}
          title="On the tablet"
          subtitle="Its menu and pictures. It is unpaired."
        />
        <ListRow
          icon={Smartphone}
          title="On this phone"
          subtitle={`Your kitchen, saved menus and ${history}. Other phones are signed out, and keep theirs until the app is deleted.`}
        />
      </SettingsSection>
      <Card isList>
        <ListRow
          icon={Archive}
          title="Save a backup first"
          subtitle="You can restore it to a new account"
          onPress={() => navigation.navigate('Backup')}
        />
      </Card>
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message={`This deletes the account for ${client.email}, and erases your kitchen, saved menus and ${history} from this phone. It can’t be undone.`}
        confirmLabel="Delete and erase"
        isDestructive
        isBusy={deletion.isBusy}
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
