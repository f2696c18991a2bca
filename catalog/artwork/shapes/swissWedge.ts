import { clipDrawing, drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';

const SWISS: Shades = ['#FFF3A8', '#FFDB5C', '#E5A11E'];
const TOP_FACE = 'M40 232L306 84Q316 80 326 82C398 98 456 140 470 196L470 206L44 246Z';
const CUT_FACE =
  'M46 234L462 190Q472 190 472 200L472 270C436 272 436 326 472 324L472 378Q472 390 460 392L312 408C306 366 242 372 244 416L52 436Q38 438 38 424L38 244Q38 235 46 234Z';

function drawHole(x: number, y: number, radiusX: number, radiusY = radiusX): Drawing {
  const hole = createEllipse(x, y, radiusX, radiusY);
  return [
    drawPatch(transformPath(hole, { x: 2, y: 3 }), '#FFF6C4'),
    drawPatch(hole, '#D48812'),
    clipDrawing(
      hole,
      drawPatch(transformPath(hole, { x: radiusX * 0.25, y: radiusY * 0.4 }), '#F4BC38', 1, 3),
    ),
  ];
}

export function drawSwissWedge(): Drawing {
  return [
    drawGroundShadow(256, 416, 220, 24, -6),
    drawSolid(TOP_FACE, SWISS, {
      depth: 6,
      shadow: 0,
      marks: [
        drawPatch(TOP_FACE, '#FFF0A0', 0.7),
        drawHole(318, 132, 34, 16),
        drawHole(210, 180, 26, 12),
        drawHole(390, 168, 20, 10),
      ],
    }),
    drawSolid(CUT_FACE, SWISS, {
      depth: 10,
      shadow: 0,
      edge: 0.45,
      marks: [
        drawPatch(CUT_FACE, '#FFD650', 0.55),
        drawHole(110, 306, 31),
        drawHole(176, 376, 22),
        drawHole(244, 288, 41),
        drawHole(368, 336, 28),
        drawHole(376, 248, 19),
        drawHole(84, 392, 13),
      ],
    }),
  ];
}
