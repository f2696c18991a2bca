import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { drawPlate } from '../kit/vessels';

const WRAPPER: Shades = ['#FFFEF6', '#FBEED2', '#CFAC78'];
const BODY =
  'M-124 26C-122 0 -108 -14 -96 -22Q-90 -50 -62 -52Q-48 -76 -22 -68Q0 -84 22 -68Q48 -76 62 -52Q90 -50 96 -22C108 -14 122 0 124 26C90 76 -90 76 -124 26Z';
const PLEATS =
  'M-96 -22Q-78 -14 -74 8M-62 -52Q-42 -34 -44 -4M-22 -68Q-6 -42 -12 -10M22 -68Q32 -40 20 -10M62 -52Q66 -26 50 -2M96 -22Q94 -4 80 10';

function drawDumpling(transform: Transform): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  return drawSolid(transformLocal(BODY), WRAPPER, {
    depth: 18,
    gloss: 0.4,
    shadow: 0.7,
    edge: 0.85,
    marks: [
      drawStroke(transformLocal('M-108 42C-60 72 60 72 108 42'), '#D8862A', 28, 0.85, 7),
      drawStroke(transformLocal(transformPath(PLEATS, { x: 4 })), '#CFAC78', 11, 0.5, 3),
      drawStroke(transformLocal(PLEATS), '#BC9458', 3.5, 0.8, 0.8),
      drawStroke(transformLocal('M-70 22Q0 -4 70 22'), '#fff', 14, 0.7, 5),
    ],
  });
}

export function drawFood(): Drawing {
  return drawPlate(
    [
      { x: 160, y: 206, rotate: -20, scale: 0.96 },
      { x: 352, y: 206, rotate: 18, scale: 0.96 },
      { x: 256, y: 312, rotate: -2, scale: 1.12 },
    ].map(drawDumpling),
    'teal',
  );
}
