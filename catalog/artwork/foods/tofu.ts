import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRoundedPolygon } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';

const BEAN_CURD: Shades = ['#FFFFFA', '#FCF5E0', '#D2BE94'];
const CUBE_CENTERS: Point[] = [
  [256, 196],
  [142, 244],
  [370, 246],
  [256, 306],
  [254, 134],
];
const SCALLION_CENTERS: Point[] = [
  [238, 92],
  [272, 100],
  [250, 112],
];

export function drawFood(random: Random): Drawing {
  const drawCube = ([x, y]: Point): Drawing => {
    const transformLocal = (path: Path): Path => transformPath(path, { x, y });
    const outline = createRoundedPolygon(
      [
        [0, -72],
        [74, -36],
        [74, 40],
        [0, 80],
        [-74, 40],
        [-74, -36],
      ],
      10,
    );
    return drawSolid(transformLocal(outline), BEAN_CURD, {
      depth: 6,
      texture: 'baked',
      shadow: 0.6,
      edge: 0.9,
      marks: [
        drawPatch(transformLocal('M-74 -36L0 2L0 80L-74 40Z'), '#E8D8B0', 0.4, 1.5),
        drawPatch(transformLocal('M74 -36L0 2L0 80L74 40Z'), '#CDB684', 0.55, 1.5),
        drawStroke(transformLocal('M-70 -34L0 2L70 -34M0 2L0 74'), '#fff', 3, 0.8, 1),
        drawPatch(
          transformLocal(createFlecks(random, { radiusX: 70, radiusY: 70 }, 22, 2.2)),
          '#C4AC7C',
          0.5,
        ),
      ],
    });
  };
  const drawScallion = ([x, y]: Point): Drawing =>
    drawSolid(createEllipse(x, y, 16, 11), 'green', {
      depth: 4,
      marks: drawPatch(createEllipse(x, y - 1, 9, 5), '#EAF8C8'),
    });
  return drawPlate([CUBE_CENTERS.map(drawCube), SCALLION_CENTERS.map(drawScallion)], 'blue');
}
