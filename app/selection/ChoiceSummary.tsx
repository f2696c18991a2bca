import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { FoodPicture } from '../ui/FoodPicture';
import { FittedText } from './FittedText';
import { Grid } from './Grid';
import { getGridLayout } from './gridLayout';
import { LINE_HEIGHT_RATIO } from './textFit';
import { Tray, Well } from './Tray';
import { useChildMetrics } from './useChildMetrics';
import { useSafeAreaSize } from './useSafeAreaSize';
import { useTileLayouts, type TileLayout } from './useTileLayouts';

const MAX_WELL_WIDTH = 260;
/** With more foods than this the rims are thinner, to leave the space to the pictures. */
const MAX_WIDE_RIM_FOOD_COUNT = 8;

interface Props {
  foods: Food[];
  /** Whether the screen also has the parent's exit control. */
  hasExitControl?: boolean;
}

/** One or more chosen foods on a plate. It leaves room on a MessageScreen for a title and an icon. */
export function ChoiceSummary({ foods, hasExitControl = false }: Props): ReactElement {
  const { margin, gap, radius, button, iconSize, fontSizes } = useChildMetrics();
  const screen = useSafeAreaSize();
  const exitHeight = hasExitControl ? button.height : 0;
  const reservedHeight =
    exitHeight + 2 * iconSize + fontSizes.title * LINE_HEIGHT_RATIO + 5 * margin;
  const rimWidth = foods.length > MAX_WIDE_RIM_FOOD_COUNT ? gap / 2 : gap;
  const area = {
    width: screen.width - 2 * margin - 2 * gap,
    height: screen.height - reservedHeight - 2 * gap,
  };
  // At least two wells share a row, or the plate would be a column on a phone.
  const maxWellWidth = Math.min(MAX_WELL_WIDTH, Math.floor((area.width - rimWidth) / 2));
  const grid = getGridLayout(foods.length, area, rimWidth, maxWellWidth);
  const wellHeight = Math.min(
    grid.tile.height,
    grid.tile.width + fontSizes.name * LINE_HEIGHT_RATIO,
  );
  const tileLayouts = useTileLayouts(foods, { width: grid.tile.width, height: wellHeight });
  return (
    <Tray style={{ padding: gap, borderRadius: radius + rimWidth }}>
      <Grid
        items={tileLayouts}
        columnCount={grid.columnCount}
        gap={rimWidth}
        renderItem={(layout) => <FoodWell key={layout.food.id} {...layout} />}
      />
    </Tray>
  );
}

function FoodWell({ food, tile, padding, radius, picture, name }: TileLayout): ReactElement {
  return (
    <Well style={[tile, { gap: padding, borderRadius: radius }]}>
      <FoodPicture
        food={food}
        size={picture.width}
        height={picture.height}
        radius={radius - padding}
        shape="plain"
      />
      <FittedText text={food.name} {...name} />
    </Well>
  );
}
