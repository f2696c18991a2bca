import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useParentNavigation } from '../navigation/routes';
import { FREE_KITCHEN_LIMIT } from '../subscription/access';

const MESSAGES = {
  full: `The free kitchen holds ${FREE_KITCHEN_LIMIT} foods. To add this one, subscribe or remove a food first.`,
  overLimit: `Your first ${FREE_KITCHEN_LIMIT} foods can go on new menus. To use the others, subscribe or remove some. Saved menus still send in full.`,
};

export function KitchenLimitNotice({ reason }: { reason: keyof typeof MESSAGES }): ReactElement {
  const navigation = useParentNavigation();
  return (
    <Notice icon={Lock} message={MESSAGES[reason]}>
      <Button
        label="See plans"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Subscription')}
      />
    </Notice>
  );
}
