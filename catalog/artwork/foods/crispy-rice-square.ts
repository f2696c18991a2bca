import { drawGroundShadow, drawPatch, drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import {
  getCyclicItem,
  mapRange,
  transformPath,
  transformPoint,
  type Point,
} from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createEllipse, createRectangle, samplePath } from '../kit/paths';
import { type Random } from '../kit/random';
import { createGridPoints } from '../shapes/gridPoints';

const TOP_PLACEMENT = { x: 256, y: 186, rotate: 38, scaleY: 0.6 };
const LEFT_FACE = 'M20 200L282 310L282 460L20 350Z';
const RIGHT_FACE = 'M282 310L490 160L490 310L282 460Z';
const SIDE_ROW_COUNT = 5;
const TOP_MATERIALS: Material[] = ['dough', 'cream', 'pasta', 'dough'];
const SIDE_MATERIALS: Material[] = ['cracker', 'dough', 'cracker'];

export function drawFood(random: Random): Drawing {
  const drawGrains = (points: Point[], materials: Material[]): Drawing =>
    points.map(([x, y]) =>
      drawSolid(
        createEllipse(x + random(-5, 5), y + random(-4, 4), 18, 11, random(-60, 60)),
        getCyclicItem(materials, Math.floor(random(0, materials.length))),
        { depth: 5, shadow: 0.6, edge: 0.45 },
      ),
    );
  const frontEdge = transformPath('M-142 146L146 146L146 -142', TOP_PLACEMENT);
  const sidePoints = mapRange(SIDE_ROW_COUNT, (row) =>
    samplePath(transformPath(frontEdge, { y: 122 - row * 25 }), 30),
  ).flat();
  const topPoints = createGridPoints(10, 10, 30).map((point) =>
    transformPoint(point, TOP_PLACEMENT),
  );
  return [
    drawGroundShadow(256, 368, 210, 76),
    drawSlab(transformPath(createRectangle(310, 310, 20), TOP_PLACEMENT), 'cream', 'cream', {
      thickness: 126,
      texture: 'soft',
    }),
    drawGrains(sidePoints, SIDE_MATERIALS),
    drawPatch(LEFT_FACE, '#C9741A', 0.14, 4),
    drawPatch(RIGHT_FACE, '#B3621F', 0.36, 4),
    drawGrains(topPoints, TOP_MATERIALS),
  ];
}
