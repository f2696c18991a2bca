import { drawPatch, drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createBlob, createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawDipSwirl } from '../shapes/dipSwirl';

const HUMMUS: Shades = ['#FCEBC0', '#EFD094', '#C2924A'];
const CHICKPEA = 'M0 -20Q10 -21 18 -23Q19 -14 22 -4C26 26 -22 30 -23 2Q-22 -18 0 -20Z';
const CHICKPEA_CENTERS: Point[] = [
  [252, 190],
  [212, 208],
  [294, 206],
  [234, 234],
  [276, 234],
];

export function drawFood(random: Random): Drawing {
  const paprika = scatterPoints(random, 256, 204, 156, 62, 20).map((point) =>
    createEllipse(...point, random(1, 3)),
  );
  const dip = drawDipSwirl(HUMMUS, {
    texture: 'baked',
    marks: [
      drawPatch(createBlob(random, 254, 196, 84, 40), '#E8BE2C', 0.8, 1.5),
      drawPatch(paprika.join(''), '#D0502A', 0.75),
    ],
  });
  return drawBowl('coral', [
    scaleDrawing(dip, { x: 256, y: 286, scale: 1.13 }),
    CHICKPEA_CENTERS.map(([x, y]) =>
      drawSolid(transformPath(CHICKPEA, { x, y, rotate: random(0, 360) }), 'golden', {
        depth: 9,
        shadow: 0.6,
      }),
    ),
  ]);
}
