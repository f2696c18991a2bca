import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { FoodPicture } from '../ui/FoodPicture';
import type { Size } from '../ui/useLayoutSize';
import { FittedText } from './FittedText';
import { FoodGrid } from './FoodGrid';
import { getGridLayout } from './gridLayout';
import { Tray, Well } from './Tray';
import { useChildMetrics } from './useChildMetrics';
import { useTileLayout } from './useTileLayout';

const MAX_WELL_WIDTH = 260;
/** With more foods than this the rims are thinner, to leave the space to the pictures. */
const MAX_WIDE_RIM_FOOD_COUNT = 8;

interface Props {
  /** At least one food. */
  foods: Food[];
  /** On a phone many foods exceed its height, so the parent scrolls. */
  maxSize: Size;
}

/** The chosen foods on a plate, each in its own well. */
export function ChoiceSummary({ foods, maxSize }: Props): ReactElement {
  const { gap } = useChildMetrics();
  const rimWidth = foods.length > MAX_WIDE_RIM_FOOD_COUNT ? gap / 2 : gap;
  const area = { width: maxSize.width - 2 * gap, height: maxSize.height - 2 * gap };
  const grid = getGridLayout(foods.length, area, rimWidth, MAX_WELL_WIDTH);
  const { tile, padding, radius, picture, name } = useTileLayout(foods, grid.tile);
  return (
    <Tray style={{ padding: gap, borderRadius: radius + gap }}>
      <FoodGrid
        foods={foods}
        columnCount={grid.columnCount}
        gap={rimWidth}
        renderFood={(food) => (
          <Well key={food.id} style={[tile, { gap: padding, borderRadius: radius }]}>
            <FoodPicture
              food={food}
              size={picture.width}
              height={picture.height}
              radius={radius - padding}
              shape="plain"
            />
            <FittedText text={food.name} {...name} />
          </Well>
        )}
      />
    </Tray>
  );
}
