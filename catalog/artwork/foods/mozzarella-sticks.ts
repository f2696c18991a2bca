import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, transformPoint, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createRectangle, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';

const MELTED_CHEESE: Shades = ['#FFFFFA', '#FFF6D6', '#E4C478'];
const CHEESE_PULL =
  'M-72 -30C-44 -28 -34 -10 0 -10C34 -10 44 -28 72 -30C84 -16 84 16 72 30C44 28 34 18 0 18C-34 18 -44 28 -72 30C-84 16 -84 -16 -72 -30Z';
const CHEESE_STRANDS = 'M-68 -14Q0 14 68 -14M-66 14Q0 6 66 14';
const BROKEN_STICK = { x: 272, y: 304, rotate: -20 };

export function drawFood(random: Random): Drawing {
  const drawStick = (length: number, [x, y]: Point): Drawing => {
    const transform = { ...BROKEN_STICK, x, y };
    return drawSolid(
      roughenPath(random, transformPath(createRectangle(length, 78, 36), transform), 2),
      'breading',
      {
        depth: 22,
        texture: 'crumb',
        shadow: 0.7,
        marks: drawPatch(
          createSpots(random, transform, {
            radiusX: length / 2,
            radiusY: 32,
            spacing: 30,
            size: 10,
          }),
          '#C96A16',
          0.35,
          3,
        ),
      },
    );
  };
  return drawPlate(
    [
      drawStick(270, [204, 154]),
      drawStick(330, [238, 224]),
      drawStick(146, transformPoint([-134, 0], BROKEN_STICK)),
      drawStick(146, transformPoint([134, 0], BROKEN_STICK)),
      drawSolid(transformPath(CHEESE_PULL, BROKEN_STICK), MELTED_CHEESE, {
        depth: 9,
        gloss: 0.7,
        marks: drawStroke(transformPath(CHEESE_STRANDS, BROKEN_STICK), '#E4C478', 3, 0.7, 1),
      }),
    ],
    'lilac',
  );
}
