import { drawSolid, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawBottomBun, drawTopBun } from '../shapes/burger';
import { createFlecks, drawFriedBumps } from '../shapes/flecks';

const BRIOCHE: Shades = ['#FBC872', '#E6963A', '#BC641A'];
const FILLET =
  'M32 292C32 240 120 220 256 220C380 220 468 230 480 278C488 326 446 346 408 362C356 392 304 372 254 388C192 396 152 366 106 360C62 354 32 330 32 292Z';

export function drawFood(random: Random): Drawing {
  const bumps = createFlecks(random, { x: 256, y: 314, radiusX: 220, radiusY: 72 }, 22, 9);
  return [
    drawBottomBun(),
    drawSolid(roughenPath(random, FILLET, 4.5, 10), 'breading', {
      depth: 20,
      texture: 'crumb',
      shadow: 0.8,
      shadowColor: '#8A4316',
      marks: drawFriedBumps(bumps),
    }),
    drawTopBun(BRIOCHE),
  ];
}
