import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { useRecords } from '../../storage/hooks';
import { FoodTile } from '../../ui/FoodTile';
import { useAction } from '../../ui/useAction';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { addKitchenFood } from './addKitchenFood';
import { KITCHEN_ITEMS } from './kitchenItems';

interface Props {
  food: Food;
  size: number;
  onRemove(foodId: string): void;
}

/** A checkbox for whether a library food is in the kitchen. */
export function LibraryTile({ food, size, onRemove }: Props): ReactElement {
  const client = useParentClient();
  const navigation = useParentNavigation();
  const isInKitchen = useRecords(client.store, KITCHEN_ITEMS).some((item) => item.id === food.id);
  const add = useAction(async () => {
    const result = await addKitchenFood(client, food);
    if (result === 'limitReached') navigation.navigate('Subscription');
  }, 'That food couldn’t be added. Please try again.');
  return (
    <FoodTile
      food={food}
      size={size}
      isSelected={isInKitchen}
      onPress={isInKitchen ? () => onRemove(food.id) : add.run}
    />
  );
}
