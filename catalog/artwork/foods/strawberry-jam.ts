import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import { drawJar } from '../kit/packages';
import { createTube } from '../kit/paths';
import { drawStrawberry } from '../shapes/strawberry';

const CLOTH =
  'M120 66C140 16 372 16 392 66L398 112L428 166Q392 186 364 168Q338 204 298 180Q256 212 214 180Q174 204 148 168Q120 186 84 166L114 112Z';
const STRIPES = mapRange(11, (index) => `M${index * 52 - 260} -260L${index * 52 - 260} 260`).join(
  '',
);

export function drawFood(): Drawing {
  const label = {
    color: '#C81E3A',
    picture: drawStrawberry({ x: 256, y: 270, scale: 1.5, rotate: 12 }),
  };
  const gingham = [45, -45].map((rotate) =>
    drawStroke(
      transformPath(STRIPES, { x: 256, y: 104, rotate, scaleY: 0.66 }),
      '#EA3339',
      20,
      0.5,
    ),
  );
  return [
    drawJar({ body: 'crimson', lid: 'red', label }),
    drawSolid(CLOTH, 'white', { shadowColor: '#740C2A', marks: gingham }),
    drawSolid(createTube('M116 106C160 150 352 150 396 106', 10), 'wood', { depth: 4 }),
  ];
}
