import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, type Path } from '../kit/geometry';
import { createEllipse, createRectangle, createTube } from '../kit/paths';
import { transformDrawing } from '../shapes/transformDrawing';

const ROW_COUNT = 15;
const COLUMN_ANGLES = [-1.2, 1.2, -0.72, 0.72, -0.24, 0.24];

function drawKernelRow(rowIndex: number): Drawing {
  const halfWidth = 80 * Math.sqrt(1 - ((rowIndex - 9) / 9.8) ** 2);
  return COLUMN_ANGLES.map((angle) => {
    const width = halfWidth * 0.48 * Math.cos(angle) + 3;
    const kernel = drawSolid(createRectangle(width, 29, 11), 'yellow', {
      depth: 7,
      shadow: 0.5,
      marks: drawPatch(createEllipse(-width * 0.18, -3, width * 0.13, 5), '#fff', 0.55, 1),
    });
    return transformDrawing(kernel, {
      x: halfWidth * Math.sin(angle),
      y: rowIndex * 27 - 226 - Math.cos(angle) * 12,
    });
  });
}

export function drawFood(): Drawing {
  const drawHusk = (outline: Path, veins: Path): Drawing =>
    drawSolid(outline, 'pea', { depth: 16, marks: drawStroke(veins, '#35842B', 3, 0.4, 0.8) });
  return [
    drawGroundShadow(220, 452, 140, 22),
    transformDrawing(
      [
        drawSolid(createTube('M0 190L0 236', 42), 'stalk', { depth: 10 }),
        drawSolid(createEllipse(0, -20, 72, 230), 'honey', { shadow: 0 }),
        mapRange(ROW_COUNT, drawKernelRow),
        drawHusk(
          'M-10 214C110 214 106 80 150 -24C70 10 20 100 -10 214Z',
          'M14 200Q60 80 136 -8M40 194Q84 120 122 26',
        ),
        drawHusk(
          'M30 208C-110 240 -100 70 -148 -44C-66 0 -6 100 30 208Z',
          'M6 200Q-50 70 -134 -26M-24 200Q-76 130 -118 14',
        ),
      ],
      { x: 262, y: 252, rotate: 36 },
    ),
  ];
}
