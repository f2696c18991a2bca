import Archive from 'lucide-react-native/icons/archive';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { ListRow } from '../../ui/ListRow';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../navigation/routes';
import { LegalLinks } from '../subscription/LegalLinks';
import { ChildSection } from './ChildSection';
import { DeleteHistoryRow } from './DeleteHistoryRow';
import { NotificationsRow } from './NotificationsRow';
import { OtherPhonesSection } from './OtherPhonesSection';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';
import { StorageInfoRow } from './StorageInfoRow';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { deviceInfo } = useServices();
  return (
    <Screen header={<NavigationHeader title="Settings" onBack={navigation.goBack} />}>
      <ChildSection />
      <SubscriptionSection />
      <SettingsSection title="This phone">
        <NotificationsRow />
        <ListRow
          icon={Archive}
          title="Backup"
          subtitle="Save or restore your kitchen and plates"
          onPress={() => navigation.navigate('Backup')}
        />
        <DeleteHistoryRow />
      </SettingsSection>
      <OtherPhonesSection />
      <SettingsSection title="Account">
        <StorageInfoRow />
        <SignOutRow />
        <ListRow
          icon={UserRoundX}
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsSection>
      <Notice
        tone="neutral"
        message="Child Meal Menu is not therapy or medical advice. If you are worried about your child’s eating, talk to their doctor."
      />
      <Text variant="caption" color="textSecondary" align="center">
        {`Version ${deviceInfo.appVersion}`}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
