import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import { createRectangle } from '../kit/paths';
import { drawPlate } from '../kit/vessels';

const BOW =
  'M0 -12C20 -14 34 -36 58 -40L66 -32L59 -24L68 -16L61 -8L69 0L61 8L68 16L59 24L66 32L58 40C34 36 20 14 0 12C-20 14 -34 36 -58 40L-66 32L-59 24L-68 16L-61 8L-69 0L-61 -8L-68 -16L-59 -24L-66 -32L-58 -40C-34 -36 -20 -14 0 -12Z';
const PLEATS = 'M8 -4Q26 -8 42 -18M8 4Q26 8 42 18M-8 -4Q-26 -8 -42 -18M-8 4Q-26 8 -42 18';
const PLACEMENTS: Transform[] = [
  { x: 194, y: 160, rotate: 12 },
  { x: 334, y: 168, rotate: -20 },
  { x: 116, y: 240, rotate: -16 },
  { x: 396, y: 250, rotate: 24 },
  { x: 182, y: 330, rotate: 22 },
  { x: 328, y: 336, rotate: -8 },
  { x: 256, y: 244, rotate: -18, scale: 1.24 },
];

function drawBow(placement: Transform): Drawing {
  const transformLocal = (path: Path): Path =>
    transformPath(path, { scale: 1.04, scaleY: 0.92, ...placement });
  return [
    drawSolid(transformLocal(BOW), 'pasta', {
      depth: 8,
      shadow: 0.6,
      shadowColor: '#6E7A50',
      edge: 0.85,
      marks: [
        drawStroke(transformLocal(PLEATS), '#CE9230', 6, 0.7, 1.5),
        drawStroke(transformLocal('M14 0L48 0M-14 0L-48 0'), '#FFF9DC', 6, 0.8, 1.5),
      ],
    }),
    drawSolid(transformLocal(createRectangle(15, 30, 7)), 'pasta', { depth: 4, shadow: 0.6 }),
  ];
}

export function drawFood(): Drawing {
  return drawPlate(PLACEMENTS.map(drawBow), 'teal');
}
