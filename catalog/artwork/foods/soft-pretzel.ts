import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createTube, roughenPath, samplePath } from '../kit/paths';
import { type Random } from '../kit/random';
import { PRETZEL_CENTERLINE, PRETZEL_CRUST } from '../shapes/pretzel';
import { drawSalt } from '../shapes/salt';

const PLACEMENT = { x: 256, y: 246, scale: 1.04 };
const TWIST_CREASES =
  'M0 -96C-10 -60 -16 -40 -38 -14M42 -30C30 4 16 26 0 48M-64 128L-100 162M-108 78L-146 116M64 128L100 162M108 78L146 116';
const SPLIT_CRUST = 'M-62 136Q0 122 62 136Q0 172 -62 136Z';

export function drawFood(random: Random): Drawing {
  const centerline = transformPath(PRETZEL_CENTERLINE, PLACEMENT);
  return [
    drawGroundShadow(256, 428, 180),
    drawSolid(createTube(centerline, 70), PRETZEL_CRUST, {
      depth: 22,
      gloss: 0.4,
      marks: [
        drawStroke(transformPath(TWIST_CREASES, PLACEMENT), '#F6C880', 16, 0.6, 5),
        drawStroke(transformPath(TWIST_CREASES, PLACEMENT), '#74300E', 5, 0.7, 1.5),
        drawPatch(
          roughenPath(random, transformPath(SPLIT_CRUST, PLACEMENT), 1.5),
          '#FFE9B8',
          0.95,
          1.5,
        ),
        drawSalt(random, samplePath(centerline, 27), 11),
      ],
    }),
  ];
}
