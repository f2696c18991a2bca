import { drawSolid, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import { createEllipse, createScallop } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawCucumberRound } from '../shapes/cucumberRound';
import { drawTomatoRound } from '../shapes/tomatoRound';
import { transformDrawing } from '../shapes/transformDrawing';
import { drawVeinedLeaf } from '../shapes/veinedLeaf';

const LEAF_PLACEMENTS: Transform[] = [
  { x: 246, y: 226, rotate: -8 },
  { x: 204, y: 238, rotate: -42 },
  { x: 300, y: 230, rotate: 34 },
  { x: 196, y: 256, rotate: -76 },
  { x: 318, y: 256, rotate: 72 },
  { x: 246, y: 320, rotate: -50 },
  { x: 270, y: 326, rotate: 56 },
  { x: 256, y: 356, rotate: 4 },
];

export function drawFood(random: Random): Drawing {
  const leaves = LEAF_PLACEMENTS.map((placement, index) => {
    const outline = createScallop(random, 0, -100, 78, 98, {
      count: 15,
      jitter: 0.09,
      bulge: 0.42,
    });
    return transformDrawing(
      drawVeinedLeaf(outline, index % 3 === 0 ? 'lime' : 'pea', '#F0FAC8', 18),
      { ...placement, scale: 0.76 },
    );
  });
  return drawBowl('wood', [
    drawSolid(createEllipse(256, 240, 192, 86), 'leaf'),
    leaves,
    drawCucumberRound({ x: 304, y: 172, scale: 0.48, scaleY: 0.86, tilt: 20 }),
    drawTomatoRound({ x: 196, y: 176, scale: 0.52, scaleY: 0.82, tilt: -18 }),
    drawCucumberRound({ x: 146, y: 248, scale: 0.48, scaleY: 0.78, tilt: 12 }),
    drawTomatoRound({ x: 358, y: 238, scale: 0.52, scaleY: 0.78, tilt: -14 }),
    drawTomatoRound({ x: 226, y: 286, scale: 0.48, scaleY: 0.76, tilt: 8 }),
    drawCucumberRound({ x: 278, y: 254, scale: 0.44, scaleY: 0.8, tilt: -10 }),
  ]);
}
