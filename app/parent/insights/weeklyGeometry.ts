import { area, curveMonotoneX } from 'd3-shape';
import type { WeekRate } from './tagRates';

interface PlotBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface WeeklyGeometry {
  /** SVG path data. Both paths have a gap at each week without a rate. */
  linePath: string;
  areaPath: string;
  points: { x: number; y: number }[];
}

/** Spreads two or more weeks across bounds. The scale is always 0% at the bottom to 100% at the top. */
export function computeWeeklyGeometry(
  weeks: WeekRate[],
  { left, right, top, bottom }: PlotBounds,
): WeeklyGeometry {
  const points = weeks.map(({ percent }, index) => ({
    x: left + ((right - left) * index) / (weeks.length - 1),
    y: bottom - ((bottom - top) * (percent ?? 0)) / 100,
    hasRate: percent !== null,
  }));
  const areaGenerator = area<(typeof points)[number]>()
    .defined((point) => point.hasRate)
    .x((point) => point.x)
    .y0(bottom)
    .y1((point) => point.y)
    .curve(curveMonotoneX);
  return {
    linePath: areaGenerator.lineY1()(points) ?? '',
    areaPath: areaGenerator(points) ?? '',
    points: points.filter((point) => point.hasRate),
  };
}
