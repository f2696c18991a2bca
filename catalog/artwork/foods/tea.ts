import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createEllipse, createRoundedPolygon, createTube } from '../kit/paths';
import { drawSteamWisps } from '../shapes/steamWisps';

const CUP = 'M70 190L402 190C402 320 340 404 236 404C132 404 70 320 70 190Z';
const TAG = transformPath(
  createRoundedPolygon(
    [
      [-18, -42],
      [18, -42],
      [36, -22],
      [36, 42],
      [-36, 42],
      [-36, -22],
    ],
    6,
  ),
  { x: 176, y: 338, rotate: 6 },
);
const TAG_LEAF = 'M158 364C150 332 172 318 196 318C200 346 186 364 158 364Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(246, 420, 200, 46),
    drawSlab(createEllipse(246, 384, 216, 70), 'milk', 'blue', {
      thickness: 10,
      shadow: 0,
      marks: drawStroke(createEllipse(240, 386, 116, 36), '#B7C6DA', 5, 0.7, 2),
    }),
    drawSolid(createTube('M390 226C490 190 484 330 346 340', 26), 'milk', { depth: 9 }),
    drawSolid(CUP, 'milk', {
      depth: 36,
      marks: drawStroke('M70 222C130 306 342 306 402 222', '#74B0E4', 14),
    }),
    drawSolid(createEllipse(236, 190, 167, 66), 'milk', {
      depth: 5,
      shadow: 0.3,
      marks: drawPatch(createEllipse(236, 189, 154, 56), '#DCE4EF'),
    }),
    drawSolid(createEllipse(236, 198, 144, 47), 'syrup', { depth: 10, gloss: 0.5, shadow: 0 }),
    drawStroke('M196 226Q180 236 180 300', '#E8CC98', 5),
    drawSolid(TAG, 'green', { depth: 5, marks: drawPatch(TAG_LEAF, '#fff', 0.9) }),
    drawSteamWisps([
      [180, 116],
      [238, 108],
      [296, 116],
    ]),
  ];
}
