import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useValue } from '../../storage/hooks';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { ENTITLEMENT } from '../subscription/access';
import { getStoreName } from '../subscription/storeName';
import { describeSubscription } from '../subscription/subscriptionText';
import { useAccess } from '../subscription/useAccess';
import { useManagementPage } from '../subscription/useManagementPage';
import { SettingsSection } from './SettingsSection';

export function SubscriptionSection(): ReactElement {
  const { store, services } = useParentClient();
  const navigation = useParentNavigation();
  const entitlement = useValue(store, ENTITLEMENT);
  const summary = describeSubscription(entitlement, useAccess().tier);
  const openManagementPage = useManagementPage();
  return (
    <SettingsSection title="Subscription">
      <ListRow icon={BadgeCheck} {...summary} onPress={() => navigation.navigate('Subscription')} />
      {entitlement.status !== 'none' && (
        <ListRow
          role="link"
          icon={CreditCard}
          title="Manage subscription"
          subtitle={`Change or cancel in ${getStoreName(services.deviceInfo)}`}
          trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
          onPress={openManagementPage}
        />
      )}
    </SettingsSection>
  );
}
