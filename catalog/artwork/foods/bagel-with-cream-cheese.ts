import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createBlob, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawBagelBottom, drawBagelTop } from '../shapes/bagel';
import { createSpots } from '../shapes/browning';
import { createRingHole } from '../shapes/ringHole';

export function drawFood(random: Random): Drawing {
  const topHalf = { x: 316, y: 168, scale: 0.92, rotate: 14 };
  const face = { x: 222, y: 290, scaleY: 0.68, scale: 1.06 };
  const hole = roughenPath(random, createRingHole(0, 6, 56), 4, 18);
  const spread = roughenPath(
    random,
    createBlob(random, 0, 0, 156, 154, { count: 15, jitter: 0.11 }),
    4,
    14,
  );
  const knifeMarks = transformPath(
    'M-122 10Q-118 -80 -30 -108M20 -100Q100 -90 120 -10M104 44Q70 112 -10 116M-44 92Q-84 76 -92 40',
    face,
  );
  const seeds = createSpots(random, topHalf, {
    radiusX: 156,
    radiusY: 104,
    spacing: 24,
    size: 5.5,
  });
  return [
    drawGroundShadow(330, 270, 146, 34),
    drawGroundShadow(224, 424, 176, 44),
    drawBagelTop(topHalf, drawPatch(seeds, '#FFF3D0')),
    drawBagelBottom(random, { x: 222, y: 296, scale: 1.06 }),
    drawSolid(transformPath(spread + hole, face), 'white', {
      depth: 11,
      texture: 'soft',
      shadow: 0.6,
      shadowColor: '#B98A48',
      marks: [
        drawStroke(knifeMarks, '#D9C7A8', 9, 0.6, 3),
        drawStroke(transformPath(knifeMarks, { y: -6 }), '#fff', 7),
      ],
    }),
  ];
}
