import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import { createRectangle } from '../kit/paths';
import type { Random } from '../kit/random';
import { createFlecks } from './flecks';
import { drawGrillMarks } from './grillMarks';

type Sandwich = {
  isToasted?: boolean;
  /** Draws the filling of one half. Before `transform`, it spans x = -190 to 190 and y = 32 to 76. */
  drawFilling: (transform: Transform) => Drawing;
};

const TOP_FACE = 'M-192 2L-12 -124Q6 -136 24 -124L192 2Z';
const CRUST_EDGE = 'M-192 2L-12 -124Q6 -136 24 -124L192 2';
const HALVES: Transform[] = [
  { x: 270, y: 336, rotate: 4, scale: 1.06 },
  { x: 240, y: 190, rotate: -8, scale: 1.04 },
];

/** Draws two triangular halves, stacked with their cut faces forward. */
export function drawSandwichHalves(random: Random, { isToasted, drawFilling }: Sandwich): Drawing {
  const crustColor = isToasted ? '#A85A1C' : '#D8923E';
  const drawCutFace = (y: number, transform: Transform): Drawing => {
    const transformLocal = (path: Path): Path => transformPath(path, transform);
    const crust = transformPath('M-192 -18L-192 18M192 -18L192 18', { y });
    return drawSolid(
      transformLocal(transformPath(createRectangle(388, 38, 10), { y })),
      isToasted ? 'dough' : 'cream',
      {
        depth: 7,
        texture: 'baked',
        shadowColor: '#A55E1E',
        marks: [
          drawPatch(
            transformLocal(createFlecks(random, { y, radiusX: 180, radiusY: 14 }, 20, 3.5)),
            '#D9A85C',
            0.45,
          ),
          drawStroke(transformLocal(crust), crustColor, 20, 1, 1.5),
        ],
      },
    );
  };
  const drawTopFace = (transform: Transform): Drawing => {
    const transformLocal = (path: Path): Path => transformPath(path, transform);
    const toasting = [
      drawPatch(transformLocal('M-130 -10L6 -104L130 -10Z'), '#CE7420', 0.7, 12),
      drawGrillMarks(6, 330, { ...transform, tilt: 38 }, '#9C4A14'),
    ];
    return drawSolid(transformLocal(TOP_FACE), isToasted ? 'golden' : 'cream', {
      depth: 4,
      texture: 'baked',
      shadow: 0,
      edge: 0.4,
      marks: [
        isToasted ? toasting : [],
        drawPatch(
          transformLocal(createFlecks(random, { y: -50, radiusX: 150, radiusY: 60 }, 26, 4.5)),
          '#E2B96E',
          0.45,
        ),
        drawStroke(transformLocal(CRUST_EDGE), crustColor, 22, 1, 1.5),
      ],
    });
  };
  return [
    drawGroundShadow(262, 446, 204, 24, 4),
    HALVES.map((half) => [
      drawCutFace(90, half),
      drawFilling(half),
      drawCutFace(17, half),
      drawTopFace(half),
    ]),
  ];
}
