import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, transformPoint } from '../kit/geometry';
import { createRectangle, createRoundedPolygon, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawTomatoSauce } from '../shapes/tomatoSauce';

const SIDE_LENGTH = 140;
const TOOTH_COUNT = 7;
const CRIMPED_SQUARE = createRoundedPolygon(
  [0, 90, 180, 270].flatMap((rotate) =>
    mapRange(TOOTH_COUNT * 2, (index) =>
      transformPoint(
        [SIDE_LENGTH * (index / (TOOTH_COUNT * 2) - 0.5), -SIDE_LENGTH / 2 - (index % 2) * 9],
        { rotate },
      ),
    ),
  ),
  3,
);
const CRIMPS = [0, 90, 180, 270]
  .flatMap((rotate) =>
    mapRange(TOOTH_COUNT - 1, (index) =>
      transformPath(transformPath('M0 -69L0 -57', { x: index * 20 - 50 }), { rotate }),
    ),
  )
  .join('');

function drawPillow(x: number, y: number, rotate: number): Drawing {
  const transform = { x, y, rotate, scaleY: 0.76 };
  return [
    drawSolid(extrudePath(transformPath(CRIMPED_SQUARE, transform), 0, 5), 'pasta', {
      depth: 6,
      shadow: 0.6,
      shadowColor: '#A3481A',
      marks: drawStroke(transformPath(CRIMPS, transform), '#DBA443', 3, 0.6),
    }),
    drawSolid(transformPath(createRectangle(98, 106, 40), { ...transform, y: y - 7 }), 'pasta', {
      depth: 20,
      gloss: 0.5,
      edge: 0.15,
      shadow: 0.7,
    }),
  ];
}

export function drawFood(random: Random): Drawing {
  return drawPlate([
    drawTomatoSauce(random, 256, 272, 186),
    drawPillow(262, 166, 14),
    drawPillow(140, 236, -22),
    drawPillow(372, 244, 28),
    drawPillow(250, 304, -10),
  ]);
}
