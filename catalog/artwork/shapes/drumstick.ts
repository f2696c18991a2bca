import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import { roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createFlecks } from './flecks';

const BONE =
  'M-19 60L19 60L17 156C56 164 50 216 18 212Q6 211 0 200Q-6 211 -18 212C-50 216 -56 164 -17 156Z';
const MEAT =
  'M0 -212C78 -214 126 -152 114 -80C104 -16 46 24 36 96L20 88L8 104L-8 90L-22 102L-36 92C-46 24 -108 -12 -116 -84C-122 -152 -76 -210 0 -212Z';
const SKIN_CREASES = 'M-50 -10Q-22 30 -14 76M44 -14Q22 30 14 72';

/** Draws a roasted leg. Before `transform`, it is 424 px long and its bone points down. */
export function drawDrumstick(random: Random, transform: Transform): Drawing {
  const { scale = 1 } = transform;
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  const skinArea = { y: -86, radiusX: 104, radiusY: 130 };
  return [
    drawSolid(transformLocal(BONE), 'cream', { depth: 12 * scale, shadow: 0.3, edge: 0.9 }),
    drawSolid(transformLocal(roughenPath(random, MEAT, 1.8, 10)), 'roast', {
      depth: 36 * scale,
      texture: 'baked',
      gloss: 0.35,
      shadow: 0.7,
      marks: [
        drawPatch(
          transformLocal(createFlecks(random, skinArea, 56, 26)),
          '#A84C14',
          0.45,
          7 * scale,
        ),
        drawPatch(transformLocal(createFlecks(random, skinArea, 26, 4)), '#7C330A', 0.35, 1),
        drawStroke(transformLocal(SKIN_CREASES), '#8E4116', 6 * scale, 0.5, 2),
      ],
    }),
  ];
}
