import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Notice } from '../../ui/Notice';
import { useParentClient } from '../ParentClientContext';
import { useAccess } from '../subscription/useAccess';
import { KITCHEN_ITEMS } from './kitchenItems';
import { KitchenLimitNotice } from './KitchenLimitNotice';
import { findTemplatesWithFood } from './removeKitchenFood';

/** Says before any typing that a new food will not fit, or which saved menus an edit changes. */
export function FoodFormNotice({ foodId }: { foodId: string }): ReactElement | null {
  const reader = useReader(useParentClient().store);
  const { kitchenLimit } = useAccess();
  if (!reader.getRecord(KITCHEN_ITEMS, foodId)) {
    const isKitchenFull = reader.getRecords(KITCHEN_ITEMS).length >= kitchenLimit;
    return isKitchenFull ? <KitchenLimitNotice reason="full" /> : null;
  }
  const titles = findTemplatesWithFood(reader, foodId).map(({ title }) => `“${title}”`);
  if (titles.length === 0) return null;
  return (
    <Notice
      icon={BookOpen}
      tone="neutral"
      message={`Changes also show in ${titles.join(', ')}. Past plates stay as they were.`}
    />
  );
}
