import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, transformPoint, type Point, type Transform } from '../kit/geometry';
import { createBlob, createEllipse, createSmoothPath, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawGriddleSpots } from '../shapes/flatbread';

const TEARDROP = createSmoothPath([
  [-210, -20],
  [-170, -130],
  [-40, -142],
  [90, -86],
  [236, -26],
  [226, 40],
  [90, 92],
  [-50, 146],
  [-180, 116],
]);

function drawNaan(random: Random, transform: Transform): Drawing {
  const drawBlister = (point: Point): Drawing => {
    const [x, y] = transformPoint(point, transform);
    const radius = random(20, 40);
    const shape = { jitter: 0.4, rotate: random(-60, 20) };
    return [
      drawPatch(createEllipse(x - 8, y - 12, radius, radius * 0.6), '#FFF8DE', 0.8, 6),
      drawPatch(createBlob(random, x, y, radius * 1.15, radius * 0.65, shape), '#E09A3C', 0.8, 5),
      drawPatch(
        roughenPath(random, createBlob(random, x, y, radius * 0.7, radius * 0.32, shape), 3, 6),
        '#96491A',
        random(0.3, 0.75),
        2,
      ),
    ];
  };
  const outline = roughenPath(random, transformPath(TEARDROP, transform), 4, 28);
  return drawSolid(outline, 'dough', {
    depth: 18,
    texture: 'soft',
    gloss: 0.4,
    shadow: 0.8,
    shadowColor: '#A55E1E',
    marks: [
      drawGriddleSpots(random, transform, 210),
      drawStroke(outline, '#E9A850', 20, 0.5, 7),
      scatterPoints(random, -4, 0, 180, 100, 62).map(drawBlister),
    ],
  });
}

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(240, 384, 196, 44, -20),
    drawNaan(random, { x: 240, y: 194, rotate: -44, scaleY: 0.88 }),
    drawNaan(random, { x: 252, y: 304, rotate: -12, scaleY: 0.9, scale: 1.02 }),
  ];
}
