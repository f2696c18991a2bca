import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FoodPicture } from '../../ui/FoodPicture';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';

interface Props {
  label: string;
  foods: Food[];
}

/** The foods of a section that are not on the plate. Renders nothing if foods is empty. */
export function OtherFoods({ label, foods }: Props): ReactElement | null {
  const { colors } = useTheme();
  if (foods.length === 0) return null;
  return (
    <View accessible style={[styles.group, { borderColor: colors.border }]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.foods}>
        {foods.map((food) => (
          <View key={food.id} style={styles.food}>
            <FoodPicture food={food} size={32} isMuted />
            <Text variant="tileLabel" color="textSecondary">
              {food.name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
  foods: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
  food: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
