import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReader } from '../../storage/hooks';
import { Card } from '../../ui/Card';
import { FoodStack } from '../../ui/FoodStack';
import { estimateTextWidth } from '../../ui/textWidth';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useContentWidth } from '../../ui/useContentWidth';
import { useParentClient } from '../ParentClientContext';
import { getKitchenItems } from './composeMenu';
import { FoodStrip } from './FoodStrip';
import { MenuSummary, type MenuSummaryProps } from './MenuSummary';

/** In less width than this, at the default text size, a title beside the pictures would break. */
const MIN_COLLAPSED_WIDTH = 300;
/** Two lines beside the pictures. */
const MAX_COLLAPSED_TITLE_EM = 13;

interface Props extends MenuSummaryProps {
  /** Shows a line of large pictures below the title, as every row does when its title needs the width. */
  isExpanded?: boolean;
  onPress(): void;
  /** The IconButton at the end of the row. */
  children: ReactNode;
}

export function MenuRow({
  isExpanded = false,
  onPress,
  children,
  ...summaryProps
}: Props): ReactElement {
  const reader = useReader(useParentClient().store);
  const foods = getKitchenItems(reader, summaryProps.content.sections).map((item) => item.food);
  const isNarrow = useContentWidth() < MIN_COLLAPSED_WIDTH * useWindowDimensions().fontScale;
  const hasLongTitle = estimateTextWidth(summaryProps.content.title) > MAX_COLLAPSED_TITLE_EM;

  if (isExpanded || isNarrow || hasLongTitle) {
    return (
      <View>
        <Card onPress={onPress} style={styles.expandedCard}>
          <View style={styles.expandedTexts}>
            <MenuSummary {...summaryProps} />
          </View>
          <FoodStrip foods={foods} />
        </Card>
        <View style={styles.cornerButton}>{children}</View>
      </View>
    );
  }
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <FoodStack foods={foods} />
        <View style={styles.texts}>
          <MenuSummary {...summaryProps} />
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
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  expandedCard: { paddingTop: SPACING.md },
  expandedTexts: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginRight: MIN_TARGET_SIZE + SPACING.xs,
  },
  cornerButton: { position: 'absolute', top: SPACING.md, right: SPACING.lg },
});
