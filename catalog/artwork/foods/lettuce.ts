import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import type { Point, Transform } from '../kit/geometry';
import type { Material, Shades } from '../kit/materials';
import { createEllipse, createSmoothPath, samplePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { transformDrawing } from '../shapes/transformDrawing';
import { drawVeinedLeaf } from '../shapes/veinedLeaf';

const HEART_LEAF: Shades = ['#F6FCC8', '#D4EE86', '#7CB83E'];
const MIDDLE_LEAF: Shades = ['#CCF080', '#92D44A', '#3F9234'];
const OUTER_LEAF: Shades = ['#9CDA5C', '#5CB43C', '#267434'];
const OUTLINE =
  'M0 6C-40 0 -84 -60 -82 -116C-80 -180 -40 -204 0 -204C40 -204 80 -180 82 -116C84 -60 40 0 0 6Z';

export function drawFood(random: Random): Drawing {
  const drawLeaf = (material: Material, transform: Transform): Drawing => {
    const frill = samplePath(OUTLINE, 17).map(([x, y], index): Point => {
      const ripple = (index % 2 === 0 ? 1 : -1) * random(0.04, 0.17);
      const stretch = y < -70 ? 1 + ripple : 1;
      return [x * stretch, (y + 100) * stretch - 100];
    });
    return transformDrawing(
      drawVeinedLeaf(createSmoothPath(frill), material, '#F4FCD2', 26),
      transform,
    );
  };
  return [
    drawGroundShadow(256, 452, 130),
    drawLeaf(OUTER_LEAF, { x: 256, y: 330, scale: 1.36 }),
    drawLeaf(OUTER_LEAF, { x: 240, y: 370, rotate: -30, scale: 1.4 }),
    drawLeaf(OUTER_LEAF, { x: 272, y: 370, rotate: 30, scale: 1.4 }),
    drawLeaf(MIDDLE_LEAF, { x: 246, y: 370, rotate: -14, scale: 1.2 }),
    drawLeaf(MIDDLE_LEAF, { x: 266, y: 380, rotate: 16, scale: 1.2 }),
    drawLeaf(HEART_LEAF, { x: 256, y: 400, scale: 1.1 }),
    drawSolid(createEllipse(256, 440, 40, 24), 'stalk', { depth: 10 }),
    drawLeaf(MIDDLE_LEAF, { x: 266, y: 442, rotate: 42, scale: 1.16 }),
    drawLeaf(MIDDLE_LEAF, { x: 252, y: 444, rotate: -40, scale: 1.16 }),
  ];
}
