import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle, extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';

const SAUSAGE_MEAT: Shades = ['#DC9C74', '#B86E48', '#7E3E26'];
const SLASH = 'M-26 -52Q16 -58 50 -18Q10 -40 -26 -52Z';
const PASTRY_LAYERS = 'M70 22L240 -106M66 38L236 -92';

export function drawFood(random: Random): Drawing {
  const drawRoll = (x: number, y: number): Drawing => {
    const transformLocal = (path: Path): Path => transformPath(path, { x, y });
    const face = transformPath(createRectangle(142, 108, 54), { rotate: 16 });
    const slashes = mapRange(4, (index) =>
      transformPath(SLASH, { x: x + 36 + index * 40, y: y - 27 - index * 30 }),
    ).join('');
    return [
      drawSolid(
        roughenPath(random, extrudePath(transformLocal(face), 176, -132), 1.4, 14),
        'golden',
        {
          depth: 26,
          texture: 'baked',
          gloss: 0.35,
          shadow: 0.7,
          marks: [
            drawStroke(transformLocal('M20 -50L186 -170'), '#D27A1E', 62, 0.65, 12),
            drawStroke(slashes, '#9C4E10', 9, 0.6, 2),
            drawPatch(slashes, '#FFF0C4'),
            drawStroke(slashes, '#FFF0C4', 4),
            drawStroke(transformLocal(PASTRY_LAYERS), '#FFE9B0', 4, 0.6, 1),
          ],
        },
      ),
      drawSolid(roughenPath(random, transformLocal(face), 2), 'dough', {
        depth: 5,
        texture: 'baked',
        shadow: 0,
        marks: [0.9, 0.78].map((scale) =>
          drawStroke(
            roughenPath(random, transformPath(face, { x, y, scale }), 2),
            '#C98A3A',
            2.5,
            0.7,
          ),
        ),
      }),
      drawSolid(roughenPath(random, createEllipse(x, y, 47, 35, 16), 1.5), SAUSAGE_MEAT, {
        depth: 8,
        texture: 'crumb',
        edge: 0.9,
      }),
    ];
  };
  return [
    drawGroundShadow(196, 268, 160, 44, -32),
    drawGroundShadow(340, 340, 160, 40, -36),
    drawRoll(108, 284),
    drawRoll(240, 358),
  ];
}
