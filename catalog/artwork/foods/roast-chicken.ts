import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawDrumstick } from '../shapes/drumstick';
import { createFlecks } from '../shapes/flecks';

const BODY =
  'M76 264C66 176 140 108 236 110C326 112 392 168 408 246C418 310 340 356 240 356C140 356 82 324 76 264Z';
const WING =
  'M112 250C128 226 158 236 160 262L158 296L204 300C226 308 214 330 194 332L132 336C100 332 98 280 112 250Z';
const BREASTBONE = 'M104 196C160 136 290 128 370 196';

export function drawFood(random: Random): Drawing {
  const skinArea = { x: 236, y: 210, radiusX: 150, radiusY: 96 };
  return drawPlate([
    drawDrumstick(random, { x: 346, y: 152, rotate: -132, scale: 0.54 }),
    drawSolid(BODY, 'roast', {
      depth: 40,
      texture: 'baked',
      gloss: 0.45,
      shadow: 0.6,
      marks: [
        drawPatch(createFlecks(random, skinArea, 60, 26), '#A84C14', 0.35, 9),
        drawPatch(createFlecks(random, skinArea, 28, 3), '#7C330A', 0.35, 1),
        drawStroke(BREASTBONE, '#9C4A16', 6, 0.35, 3),
      ],
    }),
    drawSolid(WING, 'roast', { depth: 14, texture: 'baked', gloss: 0.4, shadow: 0.8 }),
    drawDrumstick(random, { x: 346, y: 258, rotate: -116, scale: 0.62 }),
  ]);
}
