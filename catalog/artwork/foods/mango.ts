import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import { drawFruitCube } from '../shapes/fruitCube';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { transformDrawing } from '../shapes/transformDrawing';

const FLESH: Shades = ['#FFDF6A', '#FFB81F', '#E87A0A'];
const SKIN: Shades = ['#FFC654', '#FBA22C', '#C95A1C'];
const WHOLE_OUTLINE =
  'M372 84C452 122 456 226 390 294C320 364 190 372 108 340C62 322 62 280 78 232C118 110 250 30 372 84Z';
const CUBE_OFFSETS: Point[] = [
  [0, -78],
  [-76, -62],
  [76, -62],
  [-132, -14],
  [132, -14],
  [-40, -32],
  [40, -32],
  [-78, 16],
  [78, 16],
  [0, 22],
];

export function drawFood(): Drawing {
  const blush = [
    drawPatch(createEllipse(350, 170, 160, 140), '#EE3F3A', 0.92, 34),
    drawPatch(createEllipse(100, 326, 130, 90), '#96C63C', 0.95, 30),
    drawStroke('M240 110Q182 134 148 186', '#fff', 14, 0.5, 5),
  ];
  const cheek = [
    drawSolid('M-176 0L176 0C160 130 -160 130 -176 0Z', SKIN, {
      depth: 12,
      marks: [
        drawPatch(createEllipse(110, 70, 130, 70), '#EE3F3A', 0.9, 20),
        drawPatch(createEllipse(-140, 60, 100, 70), '#96C63C', 0.9, 20),
      ],
    }),
    drawSolid('M-174 0C-140 -70 140 -70 174 0C140 104 -140 104 -174 0Z', FLESH, {
      depth: 6,
      shadow: 0,
    }),
    CUBE_OFFSETS.map(([x, y]) => drawFruitCube(FLESH, { x, y, scale: 0.8, rotate: x * 0.2 })),
  ];
  return [
    drawGroundShadow(180, 346, 110),
    drawGroundShadow(300, 458, 140),
    transformDrawing(
      [
        drawSolid(WHOLE_OUTLINE, SKIN, { depth: 40, shadow: 0, marks: blush }),
        drawFruitLeaf({ x: 392, y: 76, rotate: 26, scale: 0.95 }),
        drawSolid(createTube('M384 94L398 66', 15), 'chocolate', { depth: 5 }),
      ],
      { x: -34, y: -20 },
    ),
    transformDrawing(cheek, { x: 300, y: 364, rotate: -4, scale: 1.04 }),
  ];
}
