import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createBlob, createEllipse, extrudePath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { createRingHole } from '../shapes/ringHole';
import { drawSnackBag } from '../shapes/snackBag';

function drawRing(transform: Transform): Drawing {
  const rim = createEllipse(0, -16, 68, 54);
  const opening = createEllipse(0, -16, 55, 42);
  const throughHole = 'M-48 4C-28 34 28 34 48 4C28 -26 -28 -26 -48 4Z';
  return [
    drawSolid(transformPath(extrudePath(rim, 0, 38) + throughHole, transform), 'fry', {
      depth: 12,
      texture: 'baked',
      shadow: 0.7,
      marks: drawPatch(transformPath(opening, transform), '#C9741A', 0.6),
    }),
    drawSolid(transformPath(rim + createRingHole(0, -16, 55, 42), transform), 'pasta', {
      depth: 4,
      texture: 'baked',
      shadow: 0,
    }),
  ];
}

export function drawFood(random: Random): Drawing {
  const eyes = scatterPoints(random, 256, 256, 170, 100, 84).map((point) =>
    createEllipse(...point, 12, 7, -20),
  );
  const potato = drawSolid(
    createBlob(random, 256, 256, 236, 164, { jitter: 0.08, rotate: -22 }),
    'wheat',
    { depth: 42, marks: drawPatch(eyes.join(''), '#7E4820', 0.7) },
  );
  return drawSnackBag('purple', drawRing, potato);
}
