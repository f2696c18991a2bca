import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createRectangle, createTube, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';

const GLAZE: Shades = ['#DC7440', '#AA401C', '#601C10'];
const COOKED_PORK: Shades = ['#EDB48C', '#CE865C', '#8A4426'];
const RACK =
  'M-178 44C-190 -20 -168 -74 -140 -96Q10 -112 166 -88C190 -50 186 0 176 44Q0 58 -178 44Z';
const RIB_CURVE = 'M0 44C-10 -10 0 -60 18 -92';
const RIB_OFFSETS = [-140, -70, 0, 70, 140];

export function drawFood(random: Random): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, { x: 252, y: 240, rotate: -16 });
  const ridges = transformLocal(RIB_OFFSETS.map((x) => transformPath(RIB_CURVE, { x })).join(''));
  const grooves = transformLocal(
    RIB_OFFSETS.slice(1)
      .map((x) => transformPath(RIB_CURVE, { x: x - 35, scale: 1.15 }))
      .join(''),
  );
  const highlights = transformLocal(
    RIB_OFFSETS.map((x) => transformPath('M-10 -4Q-9 -38 2 -66', { x })).join(''),
  );
  const cutFace = transformLocal(
    roughenPath(random, transformPath(createRectangle(360, 70, 28), { y: 62 }), 2.5, 12),
  );
  return drawPlate([
    RIB_OFFSETS.map((x) =>
      drawSolid(
        transformLocal(transformPath(createTube('M10 -80L22 -110', 26), { x: x * 0.94 })),
        'cream',
        { depth: 7, edge: 0.9 },
      ),
    ),
    drawSolid(cutFace, COOKED_PORK, {
      depth: 10,
      texture: 'crumb',
      shadow: 0.7,
      marks: drawStroke(cutFace, '#8A3016', 16, 0.9, 3),
    }),
    drawSolid(transformLocal(roughenPath(random, RACK, 3, 14)), GLAZE, {
      depth: 18,
      gloss: 0.4,
      texture: 'soft',
      marks: [
        drawStroke(ridges, '#DC7440', 26, 0.6, 7),
        drawStroke(grooves, '#4E160C', 13, 0.75, 4),
        drawStroke(highlights, '#FFE2C8', 6, 0.65, 2),
        drawPatch(
          transformLocal(createFlecks(random, { y: -24, radiusX: 180, radiusY: 76 }, 24, 4)),
          '#47160C',
          0.35,
          1,
        ),
      ],
    }),
    RIB_OFFSETS.map((x) =>
      drawSolid(
        transformLocal(transformPath(createTube('M-2 74Q0 92 8 106', 26, 30), { x })),
        'cream',
        { depth: 9, shadow: 0.6, edge: 0.9, shadowColor: '#5E1C10' },
      ),
    ),
  ]);
}
