import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createBlob, createEllipse, createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawDriedFruit } from '../shapes/driedFruit';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { transformDrawing } from '../shapes/transformDrawing';

const FLESH: Shades = ['#FFBA48', '#F58616', '#BC480A'];
const FRESH_SKIN: Shades = ['#FFE29A', '#FFBB50', '#E87C30'];
const PLACEMENTS: Transform[] = [
  { x: 140, y: 276, tilt: -20 },
  { x: 384, y: 324, tilt: 18 },
  { x: 130, y: 384, tilt: 8 },
  { x: 292, y: 388, tilt: -10 },
];

export function drawFood(random: Random): Drawing {
  const drawDriedHalf = (placement: Transform): Drawing => {
    const fold = 'M-52 4C-44 -34 40 -36 54 0';
    return transformDrawing(
      [
        drawDriedFruit(
          random,
          createBlob(random, 0, 0, 106, 86, { count: 12, jitter: 0.06 }),
          FLESH,
        ),
        drawPatch(createEllipse(0, 0, 48, 24), '#D8600C', 0.5, 7),
        drawStroke(fold, '#BC480A', 6, 0.65, 2),
        drawStroke('M-46 20Q0 44 48 18', '#FFD27A', 8, 0.7, 3),
      ],
      { ...placement, scaleY: 0.95 },
    );
  };
  return [
    drawGroundShadow(256, 426, 206, 40),
    drawSolid(
      'M290 80C350 56 406 108 406 182C406 256 352 300 290 300C228 300 174 256 174 182C174 108 230 56 290 80Z',
      FRESH_SKIN,
      {
        depth: 32,
        shadow: 0,
        marks: [
          drawPatch(createEllipse(360, 170, 50, 70), '#FA7A4C', 0.55, 22),
          drawStroke('M290 82Q340 170 300 296', '#E87C30', 6, 0.65, 2.5),
        ],
      },
    ),
    drawFruitLeaf({ x: 288, y: 76, rotate: -172 }),
    drawSolid(createTube('M290 84L294 54', 13), 'chocolate', { depth: 5 }),
    drawDriedHalf({ x: 262, y: 318 }),
    PLACEMENTS.map(drawDriedHalf),
  ];
}
