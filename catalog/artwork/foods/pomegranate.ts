import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPoint, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { drawHighlight } from '../shapes/highlight';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#FA7A72', '#D42C42', '#8A1230'];
const CHAMBER_ARILS: Point[] = [
  [32, 0],
  [55, -11],
  [56, 12],
  [76, -27],
  [79, 0],
  [76, 27],
  [95, -36],
  [100, -12],
  [100, 12],
  [95, 36],
];

export function drawFood(random: Random): Drawing {
  const arilCenters = mapRange(5, (index) =>
    CHAMBER_ARILS.map((point) => transformPoint(point, { rotate: index * 72 })),
  ).flat();
  const half = [
    drawFruitHalf({
      outline: createEllipse(0, 0, 130),
      skin: SKIN,
      flesh: 'cream',
      fleshMarks: drawPatch(createDotPattern(arilCenters, 15), '#8A1230'),
    }),
    arilCenters.map(([x, y]) =>
      drawSolid(createEllipse(x, y, 14, 12.5, random(0, 180)), 'crimson', {
        depth: 6,
        marks: drawPatch(createEllipse(x, y - 6, 4, 2.6), '#fff', 0.75),
      }),
    ),
  ];
  return [
    drawGroundShadow(180, 378, 120),
    drawGroundShadow(340, 460, 118),
    drawSolid(createEllipse(188, 80, 34, 20), 'crimson', { shadow: 0 }),
    drawSolid(
      'M158 108Q160 84 138 52L172 68L190 36L208 68L242 52Q220 84 222 108C296 118 346 170 346 244C346 330 276 384 190 384C104 384 32 330 32 244C32 170 84 118 158 108Z',
      SKIN,
      {
        depth: 32,
        shadow: 0,
        marks: [
          drawStroke('M160 110Q190 124 220 110', '#8A1230', 5, 0.45, 2),
          drawHighlight(104, 180, 36),
        ],
      },
    ),
    transformDrawing(half, { x: 332, y: 326, scale: 1.04, scaleY: 0.88, tilt: -48 }),
  ];
}
