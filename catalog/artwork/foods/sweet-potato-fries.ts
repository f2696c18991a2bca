import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawFanOfFries } from '../shapes/fries';

const FRIED_FLESH: Shades = ['#FFB45C', '#F78524', '#A83C0C'];
const SKIN: Shades = ['#D88478', '#B4524E', '#742A36'];
const CUP = 'M76 256C110 306 322 306 356 256L324 436C312 474 120 474 108 436Z';
const HALVED_ROOT = 'M316 366C350 306 440 290 490 300C484 370 446 446 384 466Z';

export function drawFood(random: Random): Drawing {
  const stripes = mapRange(5, (index) => `M${104 + index * 56} 260L${130 + index * 43} 470`).join(
    '',
  );
  return [
    drawGroundShadow(270, 458, 180, 22),
    drawSolid(createEllipse(216, 256, 140, 36), 'white', { depth: 5 }),
    drawFanOfFries(random, FRIED_FLESH, 7, [211, 164]),
    drawFanOfFries(random, FRIED_FLESH, 6, [211, 226]),
    drawFanOfFries(random, FRIED_FLESH, 5, [211, 292]),
    drawSolid(CUP, 'white', { depth: 26, marks: drawStroke(stripes, '#62C0B5', 24) }),
    drawSolid(HALVED_ROOT, SKIN, { depth: 26, texture: 'baked' }),
    drawSolid(createEllipse(352, 414, 54, 64, -34), SKIN, { depth: 4, shadow: 0 }),
    drawSolid(createEllipse(351, 415, 48, 58, -34), 'orange', {
      depth: 4,
      texture: 'baked',
      shadow: 0,
    }),
  ];
}
