import { getSelectedFoodIds, type Section } from '@child-meal-menu/contracts/menu';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { FoodPicture } from '../../ui/FoodPicture';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { Plate } from '../journal/plate';
import { ChosenFood } from './ChosenFood';

interface Props {
  plate: Plate;
  section: Section;
}

export function PlateSection({ plate, section }: Props): ReactElement {
  const chosenIds = getSelectedFoodIds(plate.choice.selections, section.id).filter(
    (foodId) => !plate.menu.unavailableFoodIds.includes(foodId),
  );
  const chosenFoods = section.foods.filter((food) => chosenIds.includes(food.id));
  const otherFoods = section.foods.filter((food) => !chosenIds.includes(food.id));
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
      {otherFoods.map((food) => (
        <View key={food.id} accessible style={styles.row}>
          <FoodPicture food={food} size={36} isMuted />
          <View style={styles.texts}>
            <Text color="textSecondary">{food.name}</Text>
            <Text variant="caption" color="textSecondary">
              {plate.menu.unavailableFoodIds.includes(food.id) ? 'Ran out' : 'Not chosen'}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
