import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path, type Transform } from '../kit/geometry';
import { createEllipse } from '../kit/paths';

const BERRY =
  'M0 -102C56 -122 116 -92 110 -26C104 44 48 128 0 130C-48 128 -104 44 -110 -26C-116 -92 -56 -122 0 -102Z';
const SEPAL = 'M0 -6C26 10 22 42 0 68C-22 42 -26 10 0 -6Z';
const STEM = 'M-9 -100Q-10 -126 0 -146Q10 -150 16 -140Q8 -122 9 -100Q0 -94 -9 -100Z';
const SEEDS_PER_ROW = [4, 5, 4, 3, 2];

function createSeeds(radiusX: number, radiusY: number): Path {
  return SEEDS_PER_ROW.flatMap((count, rowIndex) =>
    mapRange(count, (index) => {
      const x = (index - (count - 1) / 2) * 40;
      return createEllipse(x, -52 + rowIndex * 34.5 - (x * x) / 700, radiusX, radiusY, x * 0.2);
    }),
  ).join('');
}

/** Draws a whole strawberry, 220 px wide and 280 px tall at scale 1. */
export function drawStrawberry(transform: Transform): Drawing {
  const drawSepal = (rotate: number, scale: number): Drawing => {
    const sepal = transformPath(SEPAL, { y: -104, rotate, scale });
    return drawSolid(transformPath(sepal, transform), 'leaf', { depth: 7, shadowColor: '#7A1020' });
  };
  return [
    drawSolid(transformPath(BERRY, transform), 'red', {
      depth: 27 * (transform.scale ?? 1),
      gloss: 0.5,
      marks: [
        drawPatch(transformPath(createSeeds(7, 10), transform), '#A3122B', 0.45, 1.5),
        drawPatch(transformPath(createSeeds(3.2, 6), transform), '#FFE594'),
      ],
    }),
    [100, -100, 58, -58].map((angle) => drawSepal(angle, 1.1)),
    drawSepal(4, 0.8),
    drawSolid(transformPath(STEM, transform), 'pea', { depth: 6 }),
  ];
}
