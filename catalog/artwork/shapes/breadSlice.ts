import { drawGroundShadow, drawPatch, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawSliceOfBread } from './slicedBread';

/** A slice of sandwich bread, centered on the origin and about 370 px tall. */
export const BREAD_OUTLINE =
  'M-146 -44C-204 -74 -184 -176 -70 -182C-30 -186 30 -186 70 -182C184 -176 204 -74 146 -44L152 150Q152 180 120 180L-120 180Q-152 180 -152 150Z';

export const BREAD_TRANSFORM = { x: 248, y: 240, rotate: -8, scaleY: 0.94 };

function createBreadPores(random: Random): Path {
  return scatterPoints(random, 250, 240, 140, 150, 30)
    .map(([x, y]) => createEllipse(x, y, random(3, 7), random(2, 3.5), -10))
    .join('');
}

/** Draws an upright slice at `BREAD_TRANSFORM`, with `marks` on its crumb. */
export function drawBreadSlice(crust: Material, crumb: Material, marks: Drawing): Drawing {
  const bread = { outline: BREAD_OUTLINE, crust, crumb, drawCrumbMarks: (): Drawing => marks };
  return [drawGroundShadow(268, 434, 170, 22, -7), drawSliceOfBread(bread, BREAD_TRANSFORM)];
}

export function drawToast(random: Random): Drawing {
  const browning = transformPath(BREAD_OUTLINE, { ...BREAD_TRANSFORM, scale: 0.8 });
  const stripes = mapRange(3, (index) =>
    transformPath('M-96 20L96 -20', {
      ...BREAD_TRANSFORM,
      x: 236 + index * 12,
      y: 150 + index * 86,
    }),
  );
  return drawBreadSlice('crust', 'dough', [
    drawPatch(browning, '#E39838', 0.92, 12),
    drawStroke(stripes.join(''), '#B8641F', 40, 0.55, 13),
    drawPatch(createBreadPores(random), '#FBDD9C', 0.5),
  ]);
}
