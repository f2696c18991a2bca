import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, extrudePath } from '../kit/paths';
import { createRadialPattern } from './radialPattern';
import { transformDrawing } from './transformDrawing';

const FLESH: Shades = ['#F6FCDC', '#DFF2B2', '#96C864'];

/** Draws a cut face with a radius of 100 px, centered on the origin. */
export function drawCucumberFace(): Drawing {
  const seedChambers = createRadialPattern('M8 0L36 -46C72 -28 72 28 36 46Z', 3);
  const seeds = createRadialPattern(
    [-30, 0, 30]
      .map((rotate) => transformPath('M26 0C44 -9 53 -6 53 0C53 6 44 9 26 0Z', { rotate }))
      .join(''),
    3,
  );
  return [
    drawSolid(createEllipse(0, 0, 100), 'darkGreen', { depth: 3, shadow: 0 }),
    drawSolid(createEllipse(0, 0, 93), FLESH, {
      depth: 4,
      shadow: 0,
      marks: [
        drawStroke(createEllipse(0, 0, 93), '#9BD35A', 16, 0.8, 4),
        drawPatch(seedChambers, '#B4DC7C', 0.9, 2.5),
        drawPatch(seeds, '#FDFFEC'),
      ],
    }),
  ];
}

export function drawCucumberRound(transform: Transform): Drawing {
  const { scale = 1 } = transform;
  return [
    drawSolid(
      extrudePath(transformPath(createEllipse(0, 0, 100), transform), 8 * scale, 18 * scale),
      'darkGreen',
      { depth: 9 },
    ),
    transformDrawing(drawCucumberFace(), transform),
  ];
}
