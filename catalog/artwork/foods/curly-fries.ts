import { drawSolid, type Drawing } from '../kit/drawing';
import {
  formatPoint,
  mapRange,
  transformPath,
  transformPoint,
  type Path,
  type Transform,
} from '../kit/geometry';
import { createTube } from '../kit/paths';
import { drawPlate } from '../kit/vessels';

const COIL_PITCH = 76;

function drawStrand(centerline: Path, transform: Transform): Drawing {
  return drawSolid(createTube(transformPath(centerline, transform), 29), 'orangeBreading', {
    depth: 9,
    texture: 'crumb',
    shadow: 0.7,
  });
}

function drawCoil(turnCount: number, transform: Transform): Drawing {
  const drawHalfTurns = (halfTurn: Path): Drawing =>
    mapRange(turnCount, (index) =>
      drawStrand(transformPath(halfTurn, { x: (index - turnCount / 2) * COIL_PITCH }), transform),
    );
  return [drawHalfTurns('M38 46C-8 46 22 -46 76 -46'), drawHalfTurns('M0 -46C54 -46 84 46 38 46')];
}

export function drawFood(): Drawing {
  const spiralPoints = mapRange(60, (index) =>
    formatPoint(transformPoint([14 + index * 1.15, 0], { rotate: index * 10 })),
  );
  const spiral = `M${spiralPoints.join('L')}`;
  return drawPlate([
    drawCoil(3, { x: 196, y: 166, rotate: -16 }),
    drawStrand(spiral, { x: 384, y: 196, rotate: 150, scaleY: 0.86 }),
    drawStrand(spiral, { x: 128, y: 292, scaleY: 0.86 }),
    drawCoil(3, { x: 322, y: 322, rotate: -4 }),
  ]);
}
