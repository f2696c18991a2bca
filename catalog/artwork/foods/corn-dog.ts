import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';

const CORN_BATTER: Shades = ['#FBCB6C', '#E6982F', '#AC5716'];
const BITTEN_BATTER = 'M-63 -140L63 -140L63 54C63 138 -63 138 -63 54Z';
const SAUSAGE_INTERIOR: Shades = ['#F7A890', '#E4775E', '#A83A28'];

export function drawFood(random: Random): Drawing {
  const drawStick = (transform: Transform): Drawing =>
    drawSolid(transformPath(createTube('M0 80L0 226', 19), transform), 'wood', {
      depth: 6,
      shadow: 0,
    });
  const drawBatter = (outline: Path, transform: Transform): Drawing =>
    drawSolid(transformPath(outline, transform), CORN_BATTER, {
      depth: 28,
      texture: 'baked',
      marks: drawStroke(transformPath('M-28 -100L-28 50', transform), '#FFE9B0', 14, 0.6, 6),
    });
  const whole = { x: 182, y: 240, rotate: 24 };
  const bitten = { x: 332, y: 272, rotate: 32 };
  return [
    drawGroundShadow(230, 456, 170, 18),
    drawStick(whole),
    drawBatter(createTube('M0 -160L0 54', 126), whole),
    drawStick(bitten),
    drawBatter(BITTEN_BATTER, bitten),
    drawSolid(
      transformPath(roughenPath(random, createEllipse(0, -140, 62, 42), 1.6), bitten),
      'mozzarella',
      { depth: 5, texture: 'baked', shadow: 0.3 },
    ),
    drawSolid(transformPath(createEllipse(0, -141, 36, 25), bitten), SAUSAGE_INTERIOR, {
      depth: 6,
      edge: 1,
    }),
  ];
}
