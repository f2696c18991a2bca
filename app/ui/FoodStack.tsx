import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FoodPicture, type PicturedFood } from './FoodPicture';
import { RADII, useTheme } from './theme';

const MAX_FOOD_COUNT = 3;
const OVERLAP_RATIO = 0.3;

interface Props {
  foods: PicturedFood[];
  size?: number;
}

/** The first three of foods as overlapping circles, for a row on a Card. */
export function FoodStack({ foods, size = 40 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {foods.slice(0, MAX_FOOD_COUNT).map((food, index) => (
        <View
          key={index}
          style={[
            styles.ring,
            { backgroundColor: colors.surface },
            index > 0 && { marginLeft: -size * OVERLAP_RATIO },
          ]}
        >
          <FoodPicture food={food} size={size} shape="circle" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: RADII.pill },
});
