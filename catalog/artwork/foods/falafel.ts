import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';

const FRIED_CRUST: Shades = ['#D89C4C', '#A8682A', '#663812'];
const HERB_CRUMB: Shades = ['#D6DC78', '#A6BA48', '#66842A'];
const BALL_CENTERS: Point[] = [
  [196, 178],
  [326, 180],
  [122, 258],
  [392, 260],
  [258, 232],
];

export function drawFood(random: Random): Drawing {
  const drawBall = ([x, y]: Point): Drawing =>
    drawSolid(roughenPath(random, createEllipse(x, y, 68, 60), 2.6), FRIED_CRUST, {
      depth: 24,
      texture: 'crumb',
      shadow: 0.6,
      marks: [
        drawPatch(
          createFlecks(random, { x, y, radiusX: 60, radiusY: 54 }, 19, 3.4),
          '#F6D890',
          0.75,
        ),
        drawPatch(
          createFlecks(random, { x, y, radiusX: 60, radiusY: 54 }, 27, 3.6),
          '#4E6420',
          0.7,
        ),
      ],
    });
  const drawHalf = (x: number, y: number): Drawing => {
    const area = { x, y: y - 6, radiusX: 52, radiusY: 42 };
    return [
      drawBall([x, y]),
      drawSolid(roughenPath(random, createEllipse(x, y - 6, 57, 46), 2), HERB_CRUMB, {
        depth: 4,
        texture: 'crumb',
        shadow: 0,
        marks: [
          drawPatch(createFlecks(random, area, 15, 4), '#3F7A28', 0.75),
          drawPatch(createFlecks(random, area, 17, 4), '#F9EBA8', 0.85),
        ],
      }),
    ];
  };
  return drawPlate([BALL_CENTERS.map(drawBall), drawHalf(190, 326), drawHalf(326, 328)], 'lilac');
}
