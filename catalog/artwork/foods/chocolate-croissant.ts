import {
  drawGroundShadow,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createTube, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';

const GLAZED_PASTRY: Shades = ['#F9C468', '#DE8A2A', '#9E4A16'];
const BODY =
  'M52 290C50 220 120 140 204 104C280 82 420 120 456 190C476 236 456 270 430 300L344 394C280 430 70 380 52 290Z';
const ROLLED_END =
  'M58 296C62 232 150 216 226 236C304 254 364 304 352 366C340 420 250 416 184 400C112 384 54 352 58 296Z';
const END_LAYERS =
  'M78 300C86 250 156 238 220 254C290 272 340 312 332 360C322 398 250 396 190 382C130 368 90 346 96 306C104 268 170 262 220 276C270 288 306 314 310 346';
const TOP_LAYERS =
  'M108 232Q160 150 244 108M172 222Q226 146 304 114M240 236Q290 164 362 132M300 264Q350 194 414 162M344 312Q396 240 450 208';
// One seam rather than two batons, which read as eyes.
const CHOCOLATE_SEAM =
  'M116 310C120 282 170 290 202 304C240 304 296 322 290 352C284 378 236 366 200 352C160 352 112 338 116 310Z';
const DRIZZLES = [
  'M122 196Q280 176 384 306',
  'M158 158Q316 140 416 268',
  'M200 124Q350 112 444 224',
];

export function drawFood(random: Random): Drawing {
  const pastry = [
    drawGroundShadow(250, 356, 190, 60, -10),
    drawSolid(BODY, GLAZED_PASTRY, {
      depth: 34,
      texture: 'baked',
      gloss: 0.4,
      marks: [
        drawStroke(transformPath(TOP_LAYERS, { x: 7, y: 4 }), '#9E4A16', 6, 0.4, 2),
        drawStroke(TOP_LAYERS, '#FFE0A0', 9, 0.6, 3),
      ],
    }),
    drawSolid(roughenPath(random, ROLLED_END, 2, 12), 'dough', {
      depth: 10,
      texture: 'baked',
      shadow: 0,
      marks: [
        drawStroke(ROLLED_END, '#DE8A2A', 20, 0.9, 3),
        drawStroke(END_LAYERS, '#C4782A', 5, 0.8, 1),
      ],
    }),
    drawSolid(CHOCOLATE_SEAM, 'darkChocolate', { depth: 11, gloss: 0.4 }),
    DRIZZLES.map((drizzle) =>
      drawSolid(createTube(drizzle, 12), 'chocolate', { depth: 4, gloss: 0.4 }),
    ),
  ];
  return scaleDrawing(pastry, { x: 254, y: 256, scale: 1.08 });
}
