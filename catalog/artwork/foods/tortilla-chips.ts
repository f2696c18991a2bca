import { drawPatch, drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createEllipse, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';

const CHIP =
  'M-6 -84Q0 -92 6 -84Q36 -16 84 48Q88 58 76 58Q0 46 -76 60Q-88 60 -84 50Q-52 -20 -6 -84Z';
const PLACEMENTS: Transform[] = [
  { x: 250, y: 146, rotate: 4 },
  { x: 152, y: 190, rotate: -26 },
  { x: 356, y: 186, rotate: 24 },
  { x: 138, y: 266, rotate: -8 },
  { x: 372, y: 272, rotate: 14 },
  { x: 256, y: 250, rotate: -12, scale: 1.08 },
];

export function drawFood(random: Random): Drawing {
  const drawChip = (transform: Transform): Drawing => {
    const specks = scatterPoints(random, 0, 0, 76, 76, 19).map(([x, y]) =>
      createEllipse(x, y, random(1, 4), random(1, 2.6), random(0, 180)),
    );
    return drawSlab(roughenPath(random, transformPath(CHIP, transform), 1), 'fry', 'golden', {
      thickness: 6,
      offsetX: 3,
      texture: 'baked',
      shadow: 0.8,
      marks: drawPatch(transformPath(specks.join(''), transform), '#A55E1E', 0.6),
    });
  };
  return drawBowl('teal', [
    drawSolid(createEllipse(256, 250, 176, 76), 'caramel'),
    PLACEMENTS.map(drawChip),
  ]);
}
