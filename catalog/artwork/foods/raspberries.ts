import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { mapRange, transformPoint, type Transform } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import { drawBrambleBerry } from '../shapes/brambleBerry';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { drawHighlight } from '../shapes/highlight';
import { transformDrawing } from '../shapes/transformDrawing';

function drawRaspberry(transform: Transform): Drawing {
  const rimCenters = mapRange(9, (index) =>
    transformPoint([52, 0], { y: -20, rotate: index * 40 + 10, scaleY: 0.58 }),
  ).sort((first, second) => first[1] - second[1]);
  const hollow = createEllipse(0, -20, 54, 32);
  const opening = [
    drawSolid(hollow, 'crimson', { marks: drawPatch(hollow, '#740C2A', 0.85) }),
    rimCenters.map(([x, y]) =>
      drawSolid(createEllipse(x, y, 21, 18), 'raspberry', {
        depth: 9,
        marks: drawHighlight(x - 6, y - 6, 6),
      }),
    ),
  ];
  return [
    drawBrambleBerry('raspberry', [6, 6, 5, 4, 3], transform),
    transformDrawing(opening, transform),
  ];
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(368, 372, 84),
    drawGroundShadow(168, 434, 100),
    drawFruitLeaf({ x: 320, y: 190, rotate: -162, scale: 1.35 }),
    drawFruitLeaf({ x: 340, y: 190, rotate: -112, scale: 1.15 }),
    drawRaspberry({ x: 380, y: 196, rotate: 4, scale: 1.14 }),
    drawRaspberry({ x: 146, y: 236, rotate: -8, scale: 1.28 }),
  ];
}
