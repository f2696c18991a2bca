import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { drawCap } from '../kit/packages';
import { createTube } from '../kit/paths';

const BOTTLE =
  'M176 76L224 76L228 180C232 220 288 224 288 276L288 446C288 492 112 492 112 446L112 276C112 224 168 220 172 180Z';
const NECK_BAND = 'M160 80L240 80L240 164Q200 182 160 164Z';
const LABEL = 'M104 274Q200 304 296 274L296 424Q200 460 104 424Z';
const FLAME =
  'M200 428C140 424 140 372 166 338Q170 356 180 360C176 330 190 312 208 298C206 332 250 346 248 386C246 412 226 428 200 428Z';
const CHILI =
  'M366 214C384 186 436 194 446 232C468 340 400 456 262 470Q246 468 260 456C344 400 370 320 360 244Q360 224 366 214Z';
const CHILI_CALYX = 'M358 226C362 176 440 176 448 234L422 220L402 236L384 218Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(250, 468, 156, 18),
    drawSolid(BOTTLE, 'tomato', {
      depth: 22,
      shadow: 0,
      marks: [
        drawPatch(NECK_BAND, '#3F9D3C'),
        drawPatch(LABEL, '#FFFDF6'),
        drawPatch(FLAME, '#F2542A'),
        drawPatch(transformPath(FLAME, { x: 90, y: 190, scale: 0.55 }), '#FFD23E'),
        drawStroke('M166 226Q136 244 132 270', '#fff', 9, 0.55, 2),
      ],
    }),
    drawCap('red', 200, 34, 36, 46),
    drawSolid(CHILI, 'red', { depth: 22, gloss: 0.8 }),
    drawSolid(createTube('M402 196Q402 156 430 140', 18, 13), 'leaf', { depth: 6 }),
    drawSolid(CHILI_CALYX, 'leaf', { depth: 8 }),
  ];
}
