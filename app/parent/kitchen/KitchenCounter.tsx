import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRecords } from '../../storage/hooks';
import { Badge } from '../../ui/Badge';
import { formatCount } from '../formatCount';
import { useParentClient } from '../ParentClientContext';
import { useAccess } from '../subscription/useAccess';
import { KITCHEN_ITEMS } from './kitchenItems';

export function KitchenCounter(): ReactElement {
  const itemCount = useRecords(useParentClient().store, KITCHEN_ITEMS).length;
  const { isSubscribed, kitchenLimit } = useAccess();
  const count = isSubscribed
    ? formatCount(itemCount, 'food')
    : `${itemCount} of ${kitchenLimit} foods`;
  return (
    <View accessible role="group" aria-label={`${count} in your kitchen`}>
      <Badge
        label={isSubscribed ? count : `${itemCount}/${kitchenLimit}`}
        tone={itemCount > kitchenLimit ? 'notice' : 'accent'}
      />
    </View>
  );
}
