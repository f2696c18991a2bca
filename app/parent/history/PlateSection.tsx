import { getSelectedFoodIds, type Section } from '@child-meal-menu/contracts/menu';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import type { Plate } from '../journal/plate';
import { ChosenFood } from './ChosenFood';
import { getOfferedLabel } from './historyText';
import { OtherFoods } from './OtherFoods';

interface Props {
  plate: Plate;
  section: Section;
}

export function PlateSection({ plate, section }: Props): ReactElement {
  const chosenIds = getSelectedFoodIds(plate.choice.selections, section.id);
  const { unavailableFoodIds } = plate.menu;
  const unavailableFoods = section.foods.filter((food) => unavailableFoodIds.includes(food.id));
  const offeredFoods = section.foods.filter((food) => !unavailableFoodIds.includes(food.id));
  const chosenFoods = offeredFoods.filter((food) => chosenIds.includes(food.id));
  const otherFoods = offeredFoods.filter((food) => !chosenIds.includes(food.id));
  return (
    <Card>
      <SectionHeading
        isSubtle
        title={section.name}
        trailing={
          <Text variant="caption" color="textSecondary">{`Could choose ${section.pickLimit}`}</Text>
        }
      />
      {chosenFoods.map((food) => (
        <ChosenFood key={food.id} plate={plate} food={food} />
      ))}
      <OtherFoods label={getOfferedLabel(chosenFoods.length > 0)} foods={otherFoods} />
      <OtherFoods label="Ran out" foods={unavailableFoods} />
    </Card>
  );
}
