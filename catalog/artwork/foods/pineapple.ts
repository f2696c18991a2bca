import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createRoundedPolygon } from '../kit/paths';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#FFE072', '#F5AE2A', '#B8681A'];
const BODY =
  'M0 -140C90 -140 124 -70 124 4C124 96 80 146 0 146C-80 146 -124 96 -124 4C-124 -70 -90 -140 0 -140Z';
const CROWN_LEAVES = [
  { tipX: 0, tipY: -176 },
  { tipX: -50, tipY: -158 },
  { tipX: 52, tipY: -156 },
  { tipX: -96, tipY: -112 },
  { tipX: 98, tipY: -110 },
  { tipX: -118, tipY: -52 },
  { tipX: 118, tipY: -50 },
  { tipX: -48, tipY: -84 },
  { tipX: 50, tipY: -82 },
  { tipX: 0, tipY: -96 },
];

function drawEye([x, y]: Point): Drawing {
  const diamond = createRoundedPolygon(
    [
      [0, -27],
      [27, 0],
      [0, 27],
      [-27, 0],
    ],
    9,
  );
  return transformDrawing(
    [
      drawStroke(diamond, '#A8621C', 6, 0.7, 0.8),
      drawStroke('M-15 -2L-2 -15', '#FFF2A8', 5, 0.7),
      drawPatch('M-6 8L0 -7L6 8Z', '#8F5A1C', 0.85),
    ],
    { x, y },
  );
}

export function drawFood(): Drawing {
  const eyeCenters = mapRange(11, (row) =>
    mapRange(6, (column): Point => {
      const x = (column - 2.5 + (row % 2) / 2) * 56;
      return [x, row * 28 - 128 - x ** 2 / 900];
    }),
  ).flat();
  const crown = CROWN_LEAVES.map(({ tipX, tipY }) =>
    drawSolid(
      `M-24 0Q${tipX * 0.25 - 26} ${tipY * 0.62 - tipX * 0.24} ${tipX} ${tipY}Q${tipX * 0.25 + 26} ${tipY * 0.62 + tipX * 0.24} 24 0Q0 12 -24 0Z`,
      'leaf',
      { depth: 9 },
    ),
  );
  return [
    drawGroundShadow(232, 470, 118),
    transformDrawing(
      [
        drawSolid(BODY, SKIN, { depth: 38, shadow: 0, marks: eyeCenters.map(drawEye) }),
        transformDrawing(crown, { y: -124 }),
      ],
      { x: 236, y: 322, rotate: 12, scale: 1.02 },
    ),
  ];
}
