import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';

const OUTLINE = 'M-56 12L-38 -14Q-35 -18 -28 -18L50 -18C64 -16 46 18 30 18L-52 18Q-59 18 -56 12Z';
const RIDGES = 'M-36 -10L34 -10M-42 -1L28 -1M-48 8L22 8';

function drawPenne(random: Random, [x, y]: Point, material: Material): Drawing {
  const [, , shade] = getShades(material);
  const transform = { x, y, rotate: random(0, 360), scale: random(1, 1.1), scaleY: 0.82 };
  const opening = transformPath(createEllipse(41, 0, 16, 6.5, -56), transform);
  return drawSolid(transformPath(OUTLINE, transform), material, {
    depth: 9,
    gloss: 0.35,
    shadow: 0.8,
    marks: [
      drawStroke(transformPath(RIDGES, transform), shade, 2.6, 0.55),
      drawPatch(opening, shade),
      drawPatch(opening, '#8A4316', 0.45),
    ],
  });
}

/** Draws two layers of penne that fill `drawBowl`. */
export function drawPenneMound(random: Random, material: Material): Drawing {
  const [, , shade] = getShades(material);
  const mound = createEllipse(256, 238, 194, 98);
  const centers = [...createMoundPoints(random, 66, 160), ...createMoundPoints(random, 72, 138)];
  return [
    drawSolid(mound, material, { marks: drawPatch(mound, shade, 0.8) }),
    centers.map((center) => drawPenne(random, center, material)),
  ];
}
