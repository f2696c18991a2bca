import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTheme } from '../../ui/theme';
import type { Size } from '../../ui/useLayoutSize';
import type { WeekRate } from './tagRates';
import { computeWeeklyGeometry } from './weeklyGeometry';

/** Half of a caption's line height, which centers each grid line on its label. */
const INSET = 9;
const MAX_DOT_RADIUS = 5;
const MIN_DOT_RADIUS = 1.5;

/** The grid, line and dots of WeeklyChart. */
export function WeeklyPlot({ weeks, size }: { weeks: WeekRate[]; size: Size }): ReactElement {
  const { colors } = useTheme();
  const bounds = {
    left: INSET,
    right: size.width - INSET,
    top: INSET,
    bottom: size.height - INSET,
  };
  const { linePath, areaPath, points } = computeWeeklyGeometry(weeks, bounds);
  const dotRadius = Math.max(
    MIN_DOT_RADIUS,
    Math.min(MAX_DOT_RADIUS, size.width / weeks.length / 4),
  );
  return (
    <Canvas style={size}>
      <Path path={areaPath} color={colors.chartBar} opacity={0.16} />
      <Group color={colors.border}>
        {[bounds.top, size.height / 2, bounds.bottom].map((y) => (
          <Line key={y} p1={{ x: 0, y }} p2={{ x: size.width, y }} strokeWidth={1} />
        ))}
      </Group>
      <Path
        path={linePath}
        color={colors.chartBar}
        style="stroke"
        strokeWidth={0.6 * dotRadius}
        strokeJoin="round"
        strokeCap="round"
      />
      {points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={dotRadius} color={colors.accent} />
      ))}
    </Canvas>
  );
}
