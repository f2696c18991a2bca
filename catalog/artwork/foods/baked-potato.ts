import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, transformPoint, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createBlob, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';
import { drawButterPat } from '../shapes/butterPat';

const POTATO_SKIN: Shades = ['#D8A262', '#B0733A', '#70401C'];

export function drawFood(random: Random): Drawing {
  const center = { x: 256, y: 246, rotate: -12 };
  const opening = roughenPath(
    random,
    transformPath('M-164 -16C-90 -110 90 -110 164 -16C90 52 -90 52 -164 -16Z', center),
    5,
    14,
  );
  const drawFlesh = (point: Point): Drawing => {
    const [x, y] = transformPoint(point, center);
    return drawSolid(
      roughenPath(random, createBlob(random, x, y, 34, 26, { jitter: 0.3 })),
      'cream',
      { depth: 9, texture: 'soft', edge: 0.15, shadow: 0.6 },
    );
  };
  return drawPlate([
    drawSolid(
      createBlob(random, 256, 250, 208, 130, { count: 11, jitter: 0.04, rotate: -12 }),
      POTATO_SKIN,
      {
        depth: 38,
        texture: 'baked',
        marks: drawPatch(
          createSpots(random, center, { radiusX: 196, radiusY: 126, spacing: 34, size: 4.5 }),
          '#70401C',
          0.55,
          1,
        ),
      },
    ),
    drawStroke(opening, '#70401C', 12, 0.8, 2),
    drawSolid(opening, 'pasta', { depth: 8, texture: 'soft' }),
    scatterPoints(random, 0, -32, 116, 44, 30).map(drawFlesh),
    drawButterPat(250, 188, 1.1),
  ]);
}
