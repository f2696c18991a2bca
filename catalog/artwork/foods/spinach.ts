import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createTube, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';
import { drawVeinedLeaf } from '../shapes/veinedLeaf';

const BLADE: Shades = ['#72C456', '#34923C', '#14552F'];
const OUTLINE =
  'M0 -4C-30 10 -84 -6 -84 -80C-84 -150 -44 -204 0 -204C44 -204 84 -150 84 -80C84 -6 30 10 0 -4Z';
const LEAVES = [
  { x: 256, y: 220, rotate: 2, material: 'darkGreen' },
  { x: 204, y: 250, rotate: -32, material: 'darkGreen' },
  { x: 308, y: 250, rotate: 34, material: 'darkGreen' },
  { x: 186, y: 336, rotate: -58, material: BLADE },
  { x: 326, y: 340, rotate: 60, material: BLADE },
  { x: 282, y: 310, rotate: 18, material: BLADE },
  { x: 234, y: 330, rotate: -12, material: BLADE },
] as const;

export function drawFood(random: Random): Drawing {
  const stems = LEAVES.map(({ x, y, rotate }) =>
    drawSolid(
      createTube(
        `M${x} ${y - 8}Q${256 + rotate * 0.2} 380 ${256 + rotate * 0.36} ${random(452, 466)}`,
        15,
        13,
      ),
      'pea',
      { depth: 6 },
    ),
  );
  const blades = LEAVES.map(({ material, ...placement }) => {
    const outline = roughenPath(random, OUTLINE, 4, 22);
    const puckers = createDotPattern(
      [
        [-44, -92],
        [44, -92],
        [-32, -138],
        [32, -138],
        [-50, -42],
        [50, -42],
      ],
      14,
      9,
    );
    return transformDrawing(
      [drawVeinedLeaf(outline, material, '#A6DC74', 14), drawPatch(puckers, '#A6E07C', 0.35, 5)],
      { ...placement, scale: 0.88 },
    );
  });
  return [drawGroundShadow(256, 464, 110), stems, blades];
}
