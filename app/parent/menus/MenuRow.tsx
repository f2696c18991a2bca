import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReader } from '../../storage/hooks';
import { Card } from '../../ui/Card';
import { FoodStack } from '../../ui/FoodStack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatFoodCount } from '../foods/foodCount';
import { useParentClient } from '../ParentClientContext';
import { getKitchenItems } from './composeMenu';
import type { MenuContent } from './menuTemplates';
import { getOutOfStockNames } from './omittedFoods';
import { SLOT_LABELS } from './slotLabels';

/** The width of a FoodStack of three foods, so that the titles of a list line up. */
const STACK_WIDTH = 108;

interface Props {
  content: MenuContent;
  /** Starts the second line. The default is the meal slot. */
  category?: string;
  onPress(): void;
  /** The IconButtons at the end of the row. */
  children: ReactNode;
}

export function MenuRow({
  content,
  category = SLOT_LABELS[content.slot],
  onPress,
  children,
}: Props): ReactElement {
  const reader = useReader(useParentClient().store);
  const foods = getKitchenItems(reader, content.sections).map((item) => item.food);
  const outOfStockNames = getOutOfStockNames(reader, content);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <View style={styles.stack}>
          <FoodStack foods={foods} />
        </View>
        <View style={styles.texts}>
          <Text variant="rowTitle">{content.title}</Text>
          <Text variant="caption" color="textSecondary">
            {`${category} · ${formatFoodCount(foods.length)}`}
          </Text>
          {outOfStockNames.length > 0 && (
            <Text variant="caption" color="onNotice">
              {`Out for now: ${outOfStockNames.join(', ')}`}
            </Text>
          )}
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  summary: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
  },
  stack: { width: STACK_WIDTH },
  texts: { flexGrow: 1, flexBasis: 100 },
});
