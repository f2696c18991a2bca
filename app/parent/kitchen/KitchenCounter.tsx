import type { ReactElement } from 'react';
import { useRecords } from '../../storage/hooks';
import { formatCount } from '../formatCount';
import { useParentClient } from '../ParentClientContext';
import { useAccess } from '../subscription/useAccess';
import { HeaderCounter } from './HeaderCounter';
import { KITCHEN_ITEMS } from './kitchenItems';

export function KitchenCounter(): ReactElement {
  const itemCount = useRecords(useParentClient().store, KITCHEN_ITEMS).length;
  const { isSubscribed, kitchenLimit } = useAccess();
  const count = isSubscribed
    ? formatCount(itemCount, 'food')
    : `${itemCount} of ${kitchenLimit} foods`;
  return (
    <HeaderCounter
      aria-label={`${count} in your kitchen`}
      label={isSubscribed ? count : `${itemCount}/${kitchenLimit}`}
      tone={itemCount > kitchenLimit ? 'notice' : 'accent'}
    />
  );
}
