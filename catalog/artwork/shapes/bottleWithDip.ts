import { scaleDrawing, type Drawing } from '../kit/drawing';
import type { Material } from '../kit/materials';
import { drawRamekin } from '../kit/vessels';
import { drawDipSwirl } from './dipSwirl';

/** Draws a full-canvas `bottle` with a small ramekin of its `sauce` in front. */
export function drawBottleWithDip(
  bottle: Drawing,
  sauce: Material,
  ramekin: Material = 'milk',
): Drawing {
  return [
    scaleDrawing(bottle, { x: 196, y: 252, scale: 0.98 }),
    scaleDrawing(drawRamekin(ramekin, drawDipSwirl(sauce, { gloss: 0.6 })), {
      x: 372,
      y: 400,
      scale: 0.5,
    }),
  ];
}
