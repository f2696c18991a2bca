import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useValue } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useParentClient } from '../ParentClientContext';
import { ENTITLEMENT, FREE_KITCHEN_LIMIT } from './access';
import { Benefits } from './Benefits';
import { LegalLinks } from './LegalLinks';
import { getStoreName } from './storeName';
import { describeSubscription } from './subscriptionText';
import { useAccess } from './useAccess';
import { useManagementPage } from './useManagementPage';

export function SubscribedView({ onClose }: { onClose(): void }): ReactElement {
  const { store, services } = useParentClient();
  const summary = describeSubscription(useValue(store, ENTITLEMENT), useAccess().tier);
  const openManagementPage = useManagementPage();
  return (
    <Screen header={<NavigationHeader onClose={onClose} />}>
      <Benefits title="Everything is included" />
      <Card isList>
        <ListRow icon={BadgeCheck} {...summary} />
      </Card>
      <Button
        label="Manage subscription"
        icon={ExternalLink}
        variant="secondary"
        onPress={openManagementPage}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {`Covers phone and tablet, and renews until you cancel in ${getStoreName(services.deviceInfo)}. If it ends, your plates are kept, and menus and ${FREE_KITCHEN_LIMIT} kitchen foods stay free.`}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
