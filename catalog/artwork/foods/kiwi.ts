import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { drawKiwiFace } from '../shapes/kiwiFace';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#C9A064', '#98703A', '#5E4020'];

export function drawFood(random: Random): Drawing {
  const half = drawFruitHalf({
    outline: createEllipse(0, 0, 126),
    skin: SKIN,
    flesh: 'pea',
    fleshMarks: drawKiwiFace(),
  });
  return [
    drawGroundShadow(180, 330, 120),
    drawGroundShadow(316, 448, 130),
    drawSolid(roughenPath(random, createEllipse(204, 198, 176, 134, -24), 1, 5), SKIN, {
      depth: 38,
      texture: 'baked',
      shadow: 0,
      marks: drawPatch(createEllipse(52, 262, 9, 16, -24), '#5E4020', 0.8, 1.5),
    }),
    transformDrawing(half, { x: 308, y: 304, scale: 1.16, scaleY: 0.9, tilt: -58 }),
  ];
}
