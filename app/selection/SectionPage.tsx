import type { Food } from '@child-meal-menu/contracts/food';
import type { Section, Selections } from '@child-meal-menu/contracts/menu';
import { memo, useCallback, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import type { Observable } from '../storage/observable';
import { useTimedFlag } from '../time/useTimedFlag';
import { useTheme } from '../ui/theme';
import type { Size } from '../ui/useLayoutSize';
import { Grid } from './Grid';
import { getGridLayout } from './gridLayout';
import { MenuTile } from './MenuTile';
import { describePickLimit } from './pickLimit';
import type { ToggleStatus } from './toggleFood';
import { useChildMetrics } from './useChildMetrics';
import type { ToggleSelection } from './useSelections';
import { useTileLayouts } from './useTileLayouts';

const OUTLINE_DURATION_MS = 1500;

interface Props extends Size {
  section: Section;
  selections: Observable<Selections>;
  unavailableFoodIds: string[];
  isMotionReduced: boolean;
  onToggle: ToggleSelection;
  onHoldChange(isHeld: boolean): void;
}

function Page({
  section,
  width,
  height,
  selections,
  unavailableFoodIds,
  isMotionReduced,
  onToggle,
  onHoldChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { margin, gap, radius } = useChildMetrics();
  const grid = getGridLayout(
    section.foods.length,
    { width: width - 2 * margin, height: height - gap - margin },
    gap,
  );
  const tileLayouts = useTileLayouts(section.foods, grid.tile);
  const [isOutlined, setIsOutlined] = useTimedFlag(OUTLINE_DURATION_MS);

  const toggleTile = useCallback(
    (food: Food): ToggleStatus => {
      const status = onToggle(section, food);
      setIsOutlined(status === 'limitReached' && isMotionReduced);
      if (status === 'limitReached') {
        AccessibilityInfo.announceForAccessibility(describePickLimit(section.pickLimit));
      }
      return status;
    },
    [section, isMotionReduced, onToggle, setIsOutlined],
  );

  const outlineOffset = gap * 0.8;
  const outline = {
    inset: -outlineOffset,
    borderWidth: gap / 4,
    borderRadius: radius + outlineOffset,
    borderColor: colors.chartBar,
  };
  return (
    <ScrollView
      scrollEnabled={grid.isScrollable}
      contentContainerStyle={[styles.content, { paddingTop: gap, paddingBottom: margin }]}
    >
      <View role="group" aria-label={section.name}>
        {isOutlined && <View testID="full-section-outline" style={[styles.outline, outline]} />}
        <Grid
          items={tileLayouts}
          columnCount={grid.columnCount}
          gap={gap}
          renderItem={(layout) => (
            <MenuTile
              key={layout.food.id}
              layout={layout}
              sectionId={section.id}
              selections={selections}
              isUnavailable={unavailableFoodIds.includes(layout.food.id)}
              isShakeEnabled={!isMotionReduced}
              onToggle={toggleTile}
              onHoldChange={onHoldChange}
            />
          )}
        />
      </View>
    </ScrollView>
  );
}

export const SectionPage = memo(Page);

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  outline: { position: 'absolute' },
});
