import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { transformPoint, type Point } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawFruitLeaf } from './fruitLeaf';
import { drawHighlight } from './highlight';
import { transformDrawing } from './transformDrawing';

type GrapeVariety = { skin: Material; radiusX: number; radiusY: number; rotate: number };

const GRAPE_OFFSETS: Point[] = [
  [-48, -108],
  [44, -110],
  [0, 172],
  [-40, 114],
  [42, 112],
  [-78, 48],
  [80, 46],
  [-112, -24],
  [114, -26],
  [-108, -90],
  [106, -92],
  [0, 78],
  [-42, 10],
  [42, 8],
  [-68, -56],
  [70, -58],
  [0, -66],
];

export function drawGrapeBunch(
  random: Random,
  { skin, radiusX, radiusY, rotate }: GrapeVariety,
): Drawing {
  const transform = { x: 256, y: 272, rotate };
  const drawGrape = (offset: Point): Drawing => {
    const [x, y] = transformPoint(offset, transform);
    const angle = rotate - offset[0] * 0.2 + random(-8, 8);
    return drawSolid(createEllipse(x, y, radiusX, radiusY, angle), skin, {
      depth: 19,
      shadow: 0.65,
      marks: drawHighlight(x - 14, y - 19, 13),
    });
  };
  return [
    drawGroundShadow(256 - rotate * 2, 466, 110),
    transformDrawing(
      [
        drawSolid('M-100 -90L100 -90L0 170Z', skin),
        drawSolid(createTube('M0 -110Q-4 -170 12 -214', 17, 21), 'olive', { depth: 7 }),
        drawFruitLeaf({ x: 0, y: -172, rotate: rotate > 0 ? 188 : -8, scale: 1.05 }),
      ],
      transform,
    ),
    GRAPE_OFFSETS.map(drawGrape),
  ];
}
