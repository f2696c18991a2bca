import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import { createEllipse, extrudePath, samplePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawRiceGrains } from '../shapes/riceGrains';

const AVOCADO = 'M4 -30Q40 -32 48 -4Q48 22 22 28L0 0Z';
const SALMON = 'M-44 -14Q-30 -34 6 -30Q18 0 20 28Q-20 38 -42 18Q-50 2 -44 -14Z';
const SALMON_FAT_LINES = 'M-38 6L-14 -26M-24 22L4 -16M-2 28L14 6';

export function drawFood(random: Random): Drawing {
  const drawPiece = (x: number, y: number): Drawing => {
    const top = createEllipse(x, y, 104, 70);
    const transformLocal = (path: Path): Path => transformPath(path, { x, y });
    return [
      drawGroundShadow(x, y + 140, 100, 34),
      drawSolid(extrudePath(top, 0, 96), 'seaweed', {
        depth: 22,
        texture: 'baked',
        shadow: 0.4,
        marks: drawStroke(transformLocal('M-78 62L-78 122'), '#A8C898', 12, 0.35, 5),
      }),
      drawSolid(createEllipse(x, y, 95, 62), 'white', { depth: 6, shadow: 0 }),
      drawRiceGrains(
        random,
        [
          ...samplePath(createEllipse(x, y, 82, 52), 17),
          ...samplePath(createEllipse(x, y, 62, 39), 17),
        ],
        'white',
        23,
      ),
      drawSolid(transformLocal(AVOCADO), 'pea', { depth: 7, gloss: 0.4 }),
      drawSolid(transformLocal(SALMON), 'salmon', {
        depth: 7,
        gloss: 0.4,
        marks: drawStroke(transformLocal(SALMON_FAT_LINES), '#FFE2CE', 3, 0.8),
      }),
    ];
  };
  return [drawPiece(256, 126), drawPiece(138, 268), drawPiece(368, 284)];
}
