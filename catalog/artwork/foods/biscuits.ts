import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createSpots } from '../shapes/browning';
import { MUFFIN_DOUGH } from '../shapes/englishMuffin';

const BISCUIT_BODY =
  'M-116 0C-116 -84 116 -84 116 0C126 24 124 40 114 52C124 66 122 84 114 98C96 168 -96 168 -114 98C-122 84 -124 66 -114 52C-124 40 -126 24 -116 0Z';
const SPLIT = 'M-116 50C-80 108 0 104 40 96Q96 84 116 50Q94 96 40 108C-10 122 -84 116 -116 50Z';

function drawBiscuit(random: Random, transform: Transform): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  const split = roughenPath(random, transformLocal(SPLIT), 4.5, 11);
  return drawSolid(roughenPath(random, transformLocal(BISCUIT_BODY), 3, 12), MUFFIN_DOUGH, {
    depth: 18,
    texture: 'crumb',
    shadow: 0.7,
    marks: [
      drawStroke(transformLocal('M114 98C96 168 -96 168 -114 98'), '#DC9440', 26, 0.8, 6),
      drawPatch(transformPath(split, { y: 7 }), '#FFFBEA', 0.9, 2),
      drawPatch(split, '#C48A3E', 0.75, 1),
      drawPatch(
        roughenPath(random, transformLocal(createEllipse(0, -4, 112, 60)), 4, 14),
        '#EDAC4C',
        0.95,
        4,
      ),
      drawPatch(
        createSpots(random, transform, { radiusX: 76, radiusY: 34, spacing: 38, size: 26 }),
        '#CE7826',
        0.55,
        7,
      ),
    ],
  });
}

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(256, 418, 210, 36, 4),
    drawBiscuit(random, { x: 144, y: 268 }),
    drawBiscuit(random, { x: 368, y: 284 }),
    drawBiscuit(random, { x: 262, y: 128, rotate: 5 }),
  ];
}
