import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { useParentClient } from '../ParentClientContext';
import { KITCHEN_ITEMS, type KitchenItem } from './kitchenItems';
import {
  findTemplatesWithFood,
  removeKitchenFood,
  restoreKitchenFood,
  type RemovedFood,
} from './removeKitchenFood';

interface FoodRemoval {
  /** The warning, for the screen to render. */
  sheet: ReactElement;
  /** Removes the food and offers Undo. Warns first if a saved menu holds it. */
  requestRemoval: (foodId: string) => void;
}

export function useFoodRemoval(): FoodRemoval {
  const { store } = useParentClient();
  const showBanner = useBanner();
  const [pendingItem, setPendingItem] = useState<KitchenItem | null>(null);
  const templates = pendingItem ? findTemplatesWithFood(store, pendingItem.id) : [];

  const restore = useAction(
    (removedFood: RemovedFood) => restoreKitchenFood(store, removedFood),
    'That food couldn’t be put back.',
  );
  const remove = useAction(async (item: KitchenItem) => {
    const removedFood = await removeKitchenFood(store, item);
    setPendingItem(null);
    showBanner({ message: `${item.food.name} removed`, onUndo: () => restore.run(removedFood) });
  }, 'That food couldn’t be removed. Please try again.');

  return {
    sheet: (
      <ConfirmSheet
        isOpen={pendingItem !== null}
        title={`Remove ${pendingItem?.food.name ?? 'this food'}?`}
        message={`It also comes off ${templates.length === 1 ? 'this saved menu' : 'these saved menus'}. Past plates stay as they were.`}
        confirmLabel="Remove"
        isDestructive
        isBusy={remove.isBusy}
        onConfirm={() => pendingItem && remove.run(pendingItem)}
        onClose={() => setPendingItem(null)}
      >
        <Card isList>
          {templates.map(({ id, title }) => (
            <ListRow key={id} icon={BookOpen} title={title} />
          ))}
        </Card>
      </ConfirmSheet>
    ),
    requestRemoval: (foodId) => {
      const item = store.getRecord(KITCHEN_ITEMS, foodId);
      if (!item) return;
      if (findTemplatesWithFood(store, foodId).length > 0) setPendingItem(item);
      else remove.run(item);
    },
  };
}
