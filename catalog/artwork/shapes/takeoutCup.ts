import {
  drawGroundShadow,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
  type SolidOptions,
} from '../kit/drawing';
import type { Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';

/** Draws a clear cup whose rim is centered on (256, 170). `marks` are painted in the `liquid`. */
export function drawTakeoutCup(liquid: Material, options: SolidOptions): Drawing {
  return [
    drawGroundShadow(256, 468, 116, 18),
    drawSolid('M126 170L386 170L352 448C346 496 166 496 160 448Z', 'glass', {
      depth: 10,
      shadow: 0,
    }),
    drawSolid('M136 180L376 180L344 444C338 484 174 484 168 444Z', liquid, {
      depth: 24,
      shadow: 0,
      ...options,
    }),
    drawStroke('M164 234L184 420', '#fff', 11, 0.5, 2),
    drawSlab(createEllipse(256, 166, 140, 36), 'milk', 'glass', { thickness: 10 }),
  ];
}
