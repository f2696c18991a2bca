import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { CheckMark } from '../../ui/CheckMark';
import { FoodPicture } from '../../ui/FoodPicture';
import { ListRow } from '../../ui/ListRow';

const PICTURE_SIZE = 60;

interface Props {
  food: Food;
  isChecked: boolean;
  onPress(): void;
}

export function FoodCheckbox({ food, isChecked, onPress }: Props): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={food.name}
      subtitle={food.servingNote}
      leading={<FoodPicture food={food} size={PICTURE_SIZE} />}
      trailing={<CheckMark isChecked={isChecked} />}
      onPress={onPress}
    />
  );
}
