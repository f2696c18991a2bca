import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';

const PASTRY: Shades = ['#FDD27C', '#E8982F', '#A9521A'];
const SEGMENT_OUTLINE =
  'M-72 -84C-50 -126 50 -126 72 -84C80 -30 56 50 34 88C20 106 -20 106 -34 88C-56 50 -80 -30 -72 -84Z';
const LAYER_LINES =
  'M-46 -96Q-48 0 -20 92M-16 -108Q-18 0 -6 96M18 -108Q20 0 8 96M48 -96Q48 0 22 90';

/** The right half, from the tip to the center. The left half mirrors it. */
const SIDE_SEGMENTS = [
  { x: 152, y: 40, rotate: 56, scale: 0.66 },
  { x: 92, y: -6, rotate: 28, scale: 0.92 },
];
const PLACEMENT = { x: 254, y: 236, rotate: -14, scale: 1.04 };

function drawSegment(transform: Transform): Drawing {
  const transformLocal = (path: Path): Path =>
    transformPath(transformPath(path, transform), PLACEMENT);
  return drawSolid(transformLocal(SEGMENT_OUTLINE), PASTRY, {
    depth: 24,
    texture: 'baked',
    gloss: 0.35,
    shadow: 0.6,
    marks: [
      drawPatch(transformLocal(createEllipse(0, -24, 40, 66)), '#C86C1C', 0.55, 12),
      drawStroke(transformLocal(SEGMENT_OUTLINE), '#FFE6A8', 18, 0.8, 4),
      drawStroke(transformLocal(LAYER_LINES), '#A9521A', 3, 0.35, 1),
    ],
  });
}

function drawTip(side: number): Drawing {
  const tip = createTube(`M${side * 156} 62Q${side * 172} 106 ${side * 138} 136`, 104, 50);
  return drawSolid(transformPath(tip, PLACEMENT), PASTRY, { depth: 18, texture: 'baked' });
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(262, 318, 170, 36, -14),
    drawGroundShadow(140, 418, 62, 18),
    drawGroundShadow(420, 352, 52, 18),
    [-1, 1].map((side) => [
      drawTip(side),
      SIDE_SEGMENTS.map((segment) =>
        drawSegment({ ...segment, x: segment.x * side, rotate: segment.rotate * side }),
      ),
    ]),
    drawSegment({ y: -22, scale: 1.1 }),
  ];
}
