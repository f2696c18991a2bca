import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { FoodTile } from '../../ui/FoodTile';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { TILE_GAP, useTileColumns } from '../foods/useTileColumns';
import { formatCount } from '../formatCount';
import type { FoodCounts } from './counts';
import { FoodCountsSheet } from './FoodCountsSheet';

/** Gives most phones four tiles at the default text size, and the smallest three. */
const MAX_TILE_SIZE = 100;

/** foods must be ordered most chosen first. */
export function MostChosenSection({ foods }: { foods: FoodCounts[] }): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const { columnCount, tileSize } = useTileColumns(MAX_TILE_SIZE);
  const topFoods = foods.filter(({ chosenCount }) => chosenCount > 0).slice(0, columnCount);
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
        <View style={styles.tiles}>
          {topFoods.map(({ food, chosenCount }) => (
            <FoodTile
              key={food.id}
              food={food}
              size={tileSize}
              caption={formatCount(chosenCount, 'time')}
            />
          ))}
        </View>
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
  tiles: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: SPACING.xs },
});
