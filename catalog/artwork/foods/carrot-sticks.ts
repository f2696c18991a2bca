import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRoundedPolygon } from '../kit/paths';
import { transformDrawing } from '../shapes/transformDrawing';

const FLESH: Shades = ['#FFB25E', '#FF8A24', '#D2540E'];
const PLACEMENTS: Transform[] = [
  { x: 66, y: 330 },
  { x: 130, y: 366, rotate: 1 },
  { x: 196, y: 402, rotate: 5 },
  { x: 92, y: 290, rotate: -4 },
  { x: 166, y: 326, rotate: -1 },
];

function drawStick(placement: Transform): Drawing {
  const outline = createRoundedPolygon(
    [
      [-27, -40],
      [232, -212],
      [280, -190],
      [280, -142],
      [27, 42],
      [-27, 14],
    ],
    9,
  );
  const cutEnd = createRoundedPolygon(
    [
      [-27, -40],
      [27, -13],
      [27, 42],
      [-27, 14],
    ],
    8,
  );
  return transformDrawing(
    [
      drawSolid(outline, FLESH, {
        depth: 7,
        shadow: 0.65,
        marks: [
          drawPatch('M27 -13L284 -194L284 -140L27 46Z', '#DE5E0E', 0.6, 1.2),
          drawStroke('M30 -16L274 -187', '#FFD29A', 4, 0.8, 1),
          drawStroke('M20 -48L110 -108M104 -88L214 -164M150 -136L222 -184', '#FFC47E', 2.5, 0.7),
        ],
      }),
      drawSolid(cutEnd, FLESH, {
        depth: 4,
        shadow: 0,
        marks: drawPatch(createEllipse(4, 4, 14, 18), '#FFCB78', 0.75, 4),
      }),
    ],
    placement,
  );
}

export function drawFood(): Drawing {
  return [drawGroundShadow(266, 366, 214, 62, -22), PLACEMENTS.map(drawStick)];
}
