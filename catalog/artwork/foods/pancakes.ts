import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createBlob, createEllipse, extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

export function drawFood(random: Random): Drawing {
  const drawPancake = (x: number, y: number, radius: number, rotate: number): Drawing => {
    const top = createBlob(random, x, y, radius, 92, { count: 14, jitter: 0.03, rotate });
    const browning = roughenPath(random, createEllipse(x, y - 2, radius - 18, 82), 3, 14);
    return drawSolid(extrudePath(top, 0, 24), 'dough', {
      depth: 12,
      texture: 'soft',
      shadow: 0.8,
      shadowColor: '#A55E1E',
      marks: [
        drawPatch(browning, '#DC8A30', 0.95, 4),
        drawStroke(createEllipse(x, y - 2, 126, 60), '#F6C26A', 10, 0.6, 5),
        drawPatch(createEllipse(x - 24, y - 12, 80, 34), '#F0B055', 0.7, 14),
      ],
    });
  };
  return drawPlate([
    drawPancake(256, 272, 184, 0),
    drawPancake(246, 238, 178, 2),
    drawPancake(265, 204, 172, -2),
    drawPancake(252, 170, 166, 1),
  ]);
}
