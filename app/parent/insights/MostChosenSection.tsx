import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/Button';
import { FoodTile } from '../../ui/FoodTile';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { FoodCounts } from './counts';
import { FoodCountsSheet } from './FoodCountsSheet';

const MAX_TILE_COUNT = 8;
const TILE_SIZE = 88;
const MAX_TILE_SCALE = 2;

/** foods must be ordered most chosen first. */
export function MostChosenSection({ foods }: { foods: FoodCounts[] }): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  // Tiles grow with the text, so that no word of a name breaks.
  const tileSize = TILE_SIZE * Math.min(useWindowDimensions().fontScale, MAX_TILE_SCALE);
  const topFoods = foods.filter(({ chosenCount }) => chosenCount > 0).slice(0, MAX_TILE_COUNT);
  return (
    <View>
      <SectionHeading
        title="Chosen most often"
        trailing={
          <Button label="All foods" variant="text" isCompact onPress={() => setIsListOpen(true)} />
        }
      />
      {topFoods.length === 0 ? (
        <Text color="textSecondary">Nothing was chosen in this range.</Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.tiles}
        >
          {topFoods.map(({ food, chosenCount }) => (
            <FoodTile
              key={food.id}
              food={food}
              size={tileSize}
              caption={chosenCount === 1 ? '1 time' : `${chosenCount} times`}
            />
          ))}
        </ScrollView>
      )}
      <FoodCountsSheet
        isOpen={isListOpen}
        title="All foods"
        message="Every food that was offered in this range."
        foods={foods}
        onClose={() => setIsListOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.screen },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
