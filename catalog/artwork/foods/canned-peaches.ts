import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { drawLabelPicture } from '../kit/packages';
import { createEllipse, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { transformDrawing } from '../shapes/transformDrawing';
import { drawFood as drawPeach } from './peach';

const FLESH: Shades = ['#FFD873', '#FFAE2E', '#E4700F'];
const SLICE = 'M-98 -30C-50 4 50 4 98 -30C110 -20 82 68 0 68C-82 68 -110 -20 -98 -30Z';

function drawSlice(transform: Transform): Drawing {
  const ridge = 'M-98 -28C-60 56 60 56 98 -28';
  return transformDrawing(
    drawSolid(SLICE, FLESH, {
      depth: 14,
      gloss: 0.7,
      shadow: 0.55,
      marks: [
        drawPatch(`${ridge}Z`, '#FFDC7E', 0.65, 1.5),
        drawStroke('M-36 -6Q0 0 36 -6', '#F0761E', 12, 0.6, 4),
      ],
    }),
    transform,
  );
}

export function drawFood(random: Random): Drawing {
  const rim = createEllipse(216, 116, 152, 58);
  const label = [
    drawPatch('M60 136C80 214 352 214 372 136L372 352C352 430 80 430 60 352Z', '#4F9BDD'),
    drawLabelPicture(drawPeach(random), 208, 298, 94),
    drawStroke('M90 200L90 366', '#fff', 12, 0.45, 3),
  ];
  return [
    drawGroundShadow(216, 416, 156, 30),
    drawGroundShadow(384, 462, 88),
    drawSolid(extrudePath(createEllipse(216, 116, 148, 56), 0, 256), 'steel', {
      depth: 28,
      shadow: 0,
      marks: label,
    }),
    drawSlab(rim, 'steel', 'steel', {
      thickness: 8,
      marks: drawPatch(createEllipse(216, 116, 139, 48), '#8592A8', 0.8),
    }),
    drawSolid(createEllipse(216, 122, 134, 42), 'honey', { depth: 5, shadow: 0 }),
    drawSlice({ x: 178, y: 98, rotate: 166, scale: 0.84 }),
    drawSlice({ x: 260, y: 106, rotate: 188, scale: 0.78 }),
    drawSlice({ x: 200, y: 110, rotate: 4, scale: 0.8 }),
    drawSlice({ x: 396, y: 338, rotate: -36, scale: 0.98 }),
    drawSlice({ x: 366, y: 402, rotate: -10, scale: 1.06 }),
  ];
}
