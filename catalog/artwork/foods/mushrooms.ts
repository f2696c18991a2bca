import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { drawHighlight } from '../shapes/highlight';
import { createRadialPattern } from '../shapes/radialPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const CAP: Shades = ['#F2DABA', '#D2A878', '#96663E'];
const STEM: Shades = ['#FFFDF6', '#F8EDD8', '#C8A87C'];

export function drawFood(): Drawing {
  const gills = transformPath(createRadialPattern('M40 0L92 0', 34), { y: 22, scaleY: 0.32 });
  const mushroom = [
    drawSolid(
      'M0 -108C76 -108 122 -50 120 8C118 80 -118 80 -120 8C-122 -50 -76 -108 0 -108Z',
      CAP,
      {
        depth: 22,
        marks: [
          drawPatch(createEllipse(0, 22, 94, 30), '#7C5238', 1, 1.5),
          drawStroke(gills, '#C09A74', 2, 0.8),
          drawHighlight(-52, -58, 30, 0.45),
        ],
      },
    ),
    drawSolid(
      'M-34 14Q0 0 34 14C32 54 46 88 44 112C40 138 -40 138 -44 112C-46 88 -32 54 -34 14Z',
      STEM,
      { depth: 18 },
    ),
  ];
  return [
    drawGroundShadow(210, 404, 110),
    drawGroundShadow(350, 450, 84),
    transformDrawing(mushroom, { x: 204, y: 218, rotate: -6, scale: 1.45 }),
    transformDrawing(mushroom, { x: 374, y: 332, rotate: 14, scale: 0.94 }),
  ];
}
