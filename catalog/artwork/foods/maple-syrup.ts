import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { drawCap, drawLabelPicture } from '../kit/packages';
import { createRoundedPolygon, createTube } from '../kit/paths';

const BOTTLE =
  'M222 70L290 70L292 156C296 196 392 200 392 290L380 440C376 494 136 494 132 440L120 290C120 200 216 196 220 156Z';
const LEAF_RIGHT_SIDE: Point[] = [
  [0, -210],
  [40, -136],
  [84, -156],
  [62, -30],
  [122, -88],
  [136, -54],
  [198, -66],
  [176, 6],
  [204, 22],
  [102, 106],
  [114, 146],
  [10, 130],
  [12, 220],
];
const LEAF_LEFT_SIDE = LEAF_RIGHT_SIDE.slice(1)
  .map(([x, y]): Point => [-x, y])
  .reverse();
const LEAF = transformPath(createRoundedPolygon([...LEAF_RIGHT_SIDE, ...LEAF_LEFT_SIDE], 6), {
  x: 256,
  y: 256,
});

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 468, 140, 18),
    drawSolid(createTube('M290 120C370 86 396 180 330 206', 20), 'glass', {
      depth: 7,
      gloss: 0.8,
      shadow: 0,
    }),
    drawSolid(BOTTLE, 'syrup', {
      depth: 30,
      shadow: 0,
      marks: [
        drawLabelPicture(drawSolid(LEAF, 'red', { shadow: 0 }), 256, 340, 94),
        drawStroke('M204 206Q150 230 144 286M238 110L238 150', '#fff', 10, 0.55, 3),
      ],
    }),
    drawCap('honey', 256, 38, 46, 40),
  ];
}
