import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createRingHole } from '../shapes/ringHole';

export function drawFood(random: Random): Drawing {
  const drawOnionRing = (radius: number, transform: Transform): Drawing => {
    const outline = roughenPath(random, createEllipse(0, 0, radius, radius * 0.8));
    const hole = roughenPath(random, createRingHole(0, -4, radius - 40, radius * 0.8 - 41));
    return drawSolid(transformPath(outline + hole, transform), 'breading', {
      depth: 15,
      texture: 'crumb',
      shadow: 0.7,
    });
  };
  return drawPlate([
    drawOnionRing(108, { x: 186, y: 176, rotate: -14 }),
    drawOnionRing(110, { x: 350, y: 204, rotate: 18 }),
    drawOnionRing(104, { x: 146, y: 284, rotate: 10 }),
    drawOnionRing(120, { x: 298, y: 300, rotate: -10 }),
  ]);
}
