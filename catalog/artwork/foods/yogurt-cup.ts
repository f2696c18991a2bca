import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { drawLabelPicture } from '../kit/packages';
import { createEllipse } from '../kit/paths';
import { drawStrawberry } from '../shapes/strawberry';

const CUP = 'M108 196L392 196L358 418C350 472 150 472 142 418Z';
const LABEL = 'M100 250C150 312 350 312 400 250L380 384C330 446 170 446 120 384Z';
const SPOON =
  'M-30 0C-34 -26 -12 -40 -8 -56L-16 -148C-16 -174 16 -174 16 -148L8 -56C12 -40 34 -26 30 0Q0 14 -30 0Z';
const SWIRL =
  'M146 204C150 178 182 172 196 164C204 146 236 146 242 122C270 128 292 146 294 168C322 176 350 190 350 208C320 242 180 242 146 204Z';
const SWIRL_FOLDS = 'M196 168Q240 192 292 170M168 198Q240 224 318 196';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(250, 444, 140, 26),
    drawSolid(CUP, 'milk', {
      depth: 30,
      shadow: 0,
      marks: [
        drawPatch(LABEL, '#F2789A'),
        drawLabelPicture(drawStrawberry({ x: 256, y: 272, scale: 1.55 }), 250, 362, 56),
        drawStroke('M146 290L162 400', '#fff', 11, 0.45, 3),
      ],
    }),
    drawSlab(createEllipse(250, 188, 160, 68), 'milk', 'steel', {
      thickness: 8,
      marks: drawPatch(createEllipse(250, 188, 139, 54), '#C9D2DE'),
    }),
    drawSolid(createEllipse(250, 195, 134, 47), 'pink', { depth: 6, shadow: 0 }),
    drawSolid(transformPath(SPOON, { x: 312, y: 192, rotate: 28 }), 'steel', {
      depth: 8,
      gloss: 0.9,
    }),
    drawSolid(SWIRL, 'pink', {
      gloss: 0.8,
      shadow: 0.3,
      marks: drawStroke(SWIRL_FOLDS, '#E8849F', 5, 0.55, 2),
    }),
  ];
}
