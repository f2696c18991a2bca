import { clipDrawing, drawPatch, drawSlab, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';
import { createRectangle } from '../kit/paths';
import { drawPlate } from '../kit/vessels';

const POCKET_PITCH = 60;

function drawWaffle(transform: Transform): Drawing {
  const grid = mapRange(16, (index) =>
    transformPath(createRectangle(42, 42, 8), {
      x: ((index % 4) - 1.5) * POCKET_PITCH,
      y: (Math.floor(index / 4) - 1.5) * POCKET_PITCH,
    }),
  );
  const pockets = transformPath(grid.join(''), transform);
  return drawSlab(transformPath(createRectangle(272, 272, 40), transform), 'cracker', 'golden', {
    thickness: 32,
    depth: 8,
    texture: 'baked',
    shadow: 0.7,
    marks: [
      drawPatch(transformPath(pockets, { x: 1, y: 3 }), '#FFF0C4', 0.9, 1),
      drawPatch(pockets, '#B8641F'),
      clipDrawing(pockets, drawPatch(transformPath(pockets, { x: 4, y: 12 }), '#E9A03C', 1, 2)),
    ],
  });
}

export function drawFood(): Drawing {
  return drawPlate([
    drawWaffle({ x: 258, y: 250, rotate: 32, scaleY: 0.66, scale: 1.14 }),
    drawWaffle({ x: 252, y: 200, rotate: 18, scaleY: 0.68, scale: 1.12 }),
  ]);
}
