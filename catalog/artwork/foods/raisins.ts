import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { drawLabelPicture } from '../kit/packages';
import { createBlob } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawDriedFruit } from '../shapes/driedFruit';
import { drawGrapeBunch } from '../shapes/grapeBunch';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#A26068', '#5C2A3A', '#301224'];
const RAISIN_CENTERS: Point[] = [
  [344, 290],
  [310, 320],
  [374, 320],
  [282, 352],
  [344, 350],
  [406, 354],
  [252, 384],
  [314, 384],
  [376, 386],
  [438, 388],
  [218, 418],
  [282, 420],
  [346, 420],
  [410, 422],
  [120, 434],
  [448, 450],
  [310, 454],
];
const BOXED_RAISIN_CENTERS: Point[] = [
  [130, 98],
  [184, 90],
  [240, 96],
  [272, 110],
  [100, 122],
  [156, 122],
  [216, 126],
];

export function drawFood(random: Random): Drawing {
  const drawRaisin = ([x, y]: Point): Drawing =>
    transformDrawing(
      drawDriedFruit(random, createBlob(random, 0, 0, 102, 72, { jitter: 0.14 }), SKIN),
      { x, y, scale: random(0.37, 0.42), rotate: random(-45, 45) },
    );
  const grapes = drawGrapeBunch(random, { skin: 'purple', radiusX: 44, radiusY: 47, rotate: -12 });
  return [
    drawGroundShadow(180, 396, 140, 24),
    drawGroundShadow(300, 446, 180, 30),
    drawSolid('M102 90L112 34L322 44L316 104Z', 'red', { depth: 5, shadow: 0 }),
    drawSolid('M54 124L102 88L316 102L270 140Z', 'crimson', { depth: 5, shadow: 0 }),
    BOXED_RAISIN_CENTERS.map(drawRaisin),
    drawSolid('M270 138L316 102L316 366L270 406Z', 'crimson', { depth: 6, shadow: 0 }),
    drawSolid('M54 124L272 138L272 406L54 390Z', 'red', {
      depth: 8,
      shadow: 0,
      marks: drawLabelPicture(grapes, 162, 258, 88),
    }),
    drawSolid('M344 290L432 404L226 416Z', SKIN),
    RAISIN_CENTERS.map(drawRaisin),
  ];
}
