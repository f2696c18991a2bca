import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';

const SKIN = 'M-150 -32Q0 30 150 -32C150 50 84 102 0 102C-84 102 -150 50 -150 -32Z';
const SKIN_HIGHLIGHT = 'M-104 52Q-70 82 -24 85';
const FLESH =
  'M-148 -35C-100 -38 -62 -38 -40 -34C-22 -14 22 -14 40 -34C62 -38 100 -38 148 -35C128 34 68 68 0 68C-68 68 -128 34 -148 -35Z';
const FLESH_EDGE = 'M-148 -35C-128 34 -68 68 0 68C68 68 128 34 148 -35';
const CORE_LINE = 'M-54 -32C-30 4 30 4 54 -32';

function drawWedge(transform: Transform): Drawing {
  return [
    drawSolid(transformPath(SKIN, transform), 'red', {
      shadow: 0.3,
      shadowColor: '#8A4A24',
      marks: drawStroke(transformPath(SKIN_HIGHLIGHT, transform), '#fff', 6, 0.5, 2),
    }),
    drawSolid(transformPath(FLESH, transform), 'cream', {
      depth: 7,
      shadow: 0,
      marks: [
        drawStroke(transformPath(FLESH_EDGE, transform), '#F1E48A', 16, 0.6, 5),
        drawStroke(transformPath(CORE_LINE, transform), '#E9CD7E', 6, 0.6, 3),
      ],
    }),
  ];
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(280, 420, 150, 32),
    drawWedge({ x: 200, y: 150, rotate: -22, scale: 1.02 }),
    drawWedge({ x: 256, y: 238, rotate: -14, scale: 1.08 }),
    drawWedge({ x: 300, y: 328, rotate: -5, scale: 1.12 }),
  ];
}
