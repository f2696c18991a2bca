import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { MenuList } from './MenuList';
import { getSavedMenus } from './savedMenus';
import { useMenuSender } from './useMenuSender';

export function MenusScreen(): ReactElement {
  const navigation = useParentNavigation();
  const savedMenus = getSavedMenus(useReader(useParentClient().store));
  const sender = useMenuSender(() => navigation.navigate('Tabs', { screen: 'Home' }));
  const openBuilder = (): void => navigation.navigate('MenuBuilder', {});

  if (savedMenus.length === 0) {
    return (
      <Screen header={<TabHeader title="Menus" />}>
        <EmptyState
          title="No saved menus yet"
          message="Save a menu for mornings, school or dinner, and send it again on any day with one tap."
        >
          <Button label="New menu" icon={Plus} onPress={openBuilder} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={<TabHeader title="Menus" />}>
      <Button label="New menu" icon={Plus} isCompact onPress={openBuilder} />
      <MenuList menus={savedMenus} sender={sender} isExpanded />
      <Text variant="caption" color="textSecondary" align="center">
        Tap a menu to edit it or see more options.
      </Text>
      {sender.confirmationSheet}
    </Screen>
  );
}
