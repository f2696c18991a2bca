import type { Food } from '@child-meal-menu/contracts/food';
import { getOfferedFoods, type Menu } from '@child-meal-menu/contracts/menu';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { markFoodUnavailable } from '../menus/reopenMenu';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { useFamily } from '../settings/useFamily';
import { FoodCheckbox } from './FoodCheckbox';

interface Props {
  isOpen: boolean;
  menu: Menu;
  chosenFoods: Food[];
  onConfirm(foodIds: string[]): void;
  /** Also called before onConfirm. */
  onClose(): void;
}

export function RanOutSheet({
  isOpen,
  menu,
  chosenFoods,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const client = useParentClient();
  const navigation = useParentNavigation();
  const { childNickname } = useFamily();
  const [foodIds, setFoodIds] = useState<string[]>([]);
  const isMenuEmptied = getOfferedFoods(menu).every((food) => foodIds.includes(food.id));
  const startNewMenu = useAction(async () => {
    await markFoodUnavailable(client, menu, ...foodIds);
    navigation.navigate('MenuBuilder', {});
  });

  function toggleFoodId(foodId: string): void {
    setFoodIds(
      foodIds.includes(foodId) ? foodIds.filter((id) => id !== foodId) : [...foodIds, foodId],
    );
  }

  function closeSheet(): void {
    setFoodIds([]);
    onClose();
  }

  function confirmFoods(): void {
    closeSheet();
    if (isMenuEmptied) startNewMenu.run();
    else onConfirm(foodIds);
  }

  const footer = (
    <Button
      label={isMenuEmptied ? 'New menu' : 'Reopen the menu'}
      isDisabled={foodIds.length === 0}
      onPress={confirmFoods}
    />
  );
  return (
    <Sheet isOpen={isOpen} title="What ran out?" footer={footer} onClose={closeSheet}>
      <Text color="textSecondary">
        {`${childNickname} will see it as “No more today” and can choose something else. The other choices stay.`}
      </Text>
      <Card isList>
        {chosenFoods.map((food) => (
          <FoodCheckbox
            key={food.id}
            food={food}
            isChecked={foodIds.includes(food.id)}
            onPress={() => toggleFoodId(food.id)}
          />
        ))}
      </Card>
      {isMenuEmptied && <Notice message="That leaves nothing to choose on this menu." />}
    </Sheet>
  );
}
