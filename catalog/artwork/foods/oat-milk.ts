import { drawSolid, drawStroke, scaleDrawing, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { drawCarton } from '../kit/packages';
import { drawGlass } from '../kit/vessels';

const GRAIN = 'M0 0C34 -26 30 -84 0 -124C-30 -84 -34 -26 0 0Z';

function drawGrain(transform: Transform): Drawing {
  return drawSolid(transformPath(GRAIN, transform), 'golden', {
    shadow: 0,
    marks: drawStroke(transformPath('M0 -16L0 -100', transform), '#B3621F', 6, 0.6),
  });
}

export function drawFood(): Drawing {
  const picture = [
    drawStroke('M256 150L256 480', '#B3621F', 14),
    drawGrain({ x: 256, y: 170, scale: 1.15 }),
    [240, 326, 412].map((y) =>
      [-54, 54].map((rotate) => drawGrain({ x: 256, y, rotate, scale: 1.35 })),
    ),
  ];
  return [
    scaleDrawing(
      drawCarton({ body: 'tortilla', lid: 'teal', label: { color: '#62C0B5', picture } }),
      { x: 212, y: 252, scale: 0.98 },
    ),
    scaleDrawing(drawGlass('white'), { x: 378, y: 362, scale: 0.58 }),
  ];
}
