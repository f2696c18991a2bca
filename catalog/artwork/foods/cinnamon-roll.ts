import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { formatPoint, mapRange, transformPath, transformPoint } from '../kit/geometry';
import { createBlob, createTube, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';

const TOP_FACE = { x: 256, y: 212, scaleY: 0.7 };
const SPIRAL_POINT_COUNT = 140;
const ICING_LINE =
  'M112 222Q150 120 190 112C224 112 150 280 186 298C222 306 250 104 290 106C326 112 250 304 290 312C326 312 346 140 378 150C404 164 370 240 392 262';

export function drawFood(random: Random): Drawing {
  const spiralPoints = mapRange(SPIRAL_POINT_COUNT, (index) =>
    formatPoint(transformPoint([8 + index * 1.36, 0], { ...TOP_FACE, rotate: index * 8 + 10 })),
  );
  const spiral = `M${spiralPoints.join('L')}`;
  const top = transformPath(
    createBlob(random, 0, 0, 212, 208, { count: 14, jitter: 0.02 }),
    TOP_FACE,
  );
  return [
    drawGroundShadow(256, 398, 198, 52),
    drawSolid(extrudePath(top, 0, 84), 'golden', {
      depth: 34,
      texture: 'baked',
      marks: drawStroke('M402 304Q410 350 396 394', '#7C330A', 11, 0.8, 2),
    }),
    drawSolid(top, 'cracker', {
      depth: 14,
      texture: 'baked',
      edge: 0.15,
      shadow: 0.3,
      marks: [
        drawStroke(spiral, '#C4701F', 36, 0.7, 6),
        drawStroke(spiral, '#74300E', 16, 0.95, 1.2),
      ],
    }),
    drawSolid(createTube(ICING_LINE, 12), 'white', {
      depth: 4,
      gloss: 0.6,
      shadowColor: '#9C4E10',
    }),
  ];
}
