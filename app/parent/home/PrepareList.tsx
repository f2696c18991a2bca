import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { editPlate } from '../journal/editPlates';
import { getPlateKey, type Plate } from '../journal/plate';
import { useParentClient } from '../ParentClientContext';
import { FoodCheckbox } from './FoodCheckbox';
import { getUnpreparedFoods } from './homeView';

interface PlateProps {
  plate: Plate;
  /** Whether the last check removes the card from Home. That check gets an Undo. */
  isHiddenOncePrepared: boolean;
}

export function PrepareList({
  foods,
  ...plateProps
}: PlateProps & { foods: Food[] }): ReactElement {
  return (
    <View role="group" aria-label="Prepare" style={styles.list}>
      {foods.map((food) => (
        <PrepareCheckbox key={food.id} food={food} {...plateProps} />
      ))}
      <Text variant="caption" color="textSecondary">
        {getUnpreparedFoods(plateProps.plate).length > 0
          ? 'Check off each food as you prepare it.'
          : 'Everything is prepared.'}
      </Text>
    </View>
  );
}

function PrepareCheckbox({
  plate,
  food,
  isHiddenOncePrepared,
}: PlateProps & { food: Food }): ReactElement {
  const { store } = useParentClient();
  const showBanner = useBanner();
  const isPrepared = plate.preparedFoodIds.includes(food.id);

  function setIsPrepared(nextIsPrepared: boolean): Promise<void> {
    return editPlate(store, getPlateKey(plate), ({ preparedFoodIds }) => {
      const otherIds = preparedFoodIds.filter((foodId) => foodId !== food.id);
      return { preparedFoodIds: nextIsPrepared ? [...otherIds, food.id] : otherIds };
    });
  }

  const uncheckAction = useAction(() => setIsPrepared(false));
  const checkAction = useAction(async () => {
    await setIsPrepared(true);
    if (isHiddenOncePrepared && getUnpreparedFoods(plate).length === 1) {
      showBanner({ message: `“${plate.menu.title}” is prepared`, onUndo: uncheckAction.run });
    }
  });

  return (
    <FoodCheckbox
      food={food}
      isChecked={isPrepared}
      onPress={isPrepared ? uncheckAction.run : checkAction.run}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -SPACING.sm },
});
