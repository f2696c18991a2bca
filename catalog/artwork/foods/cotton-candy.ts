import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Point } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createScallop, roughenPath } from '../kit/paths';
import { type Random } from '../kit/random';

const SPUN_SUGAR: Shades = ['#FFDCEE', '#FDB6D6', '#EC86BA'];
const PUFF_CENTERS: Point[] = [
  [286, 94],
  [202, 118],
  [354, 148],
  [156, 196],
  [362, 228],
  [196, 268],
  [296, 280],
  [262, 186],
];

export function drawFood(random: Random): Drawing {
  const drawPuff = ([x, y]: Point): Drawing => {
    const threads = mapRange(9, () =>
      transformPath('M-54 -4Q0 24 54 -8', {
        x: x + random(-24, 24),
        y: y + random(-56, 56),
        rotate: random(-10, 30),
      }),
    );
    const outline = createScallop(random, x, y, 70, 60, { count: 8, jitter: 0.05, bulge: 0.3 });
    return drawSolid(roughenPath(random, outline, 1.4, 5), SPUN_SUGAR, {
      depth: 24,
      edge: 0,
      shadow: 0.15,
      marks: drawStroke(threads.join(''), '#fff', 2, 0.45, 1.2),
    });
  };
  const stripes = mapRange(4, (index) => `M170 ${344 + index * 38}L290 ${324 + index * 38}`).join(
    '',
  );
  return [
    drawGroundShadow(220, 478, 64, 9),
    drawSolid('M204 290L284 304L216 480Q206 490 202 478Z', 'milk', {
      depth: 12,
      marks: drawStroke(stripes, '#5CA8EA', 15),
    }),
    PUFF_CENTERS.map(drawPuff),
  ];
}
