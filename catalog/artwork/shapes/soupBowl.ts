import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { drawBowl } from '../kit/vessels';

/** The surface of the soup is centered on (256, 242) with radii 190 x 82. `contents` float on it. */
export function drawSoupBowl(bowl: Material, soup: Material, contents: Drawing): Drawing {
  const [light, , shade] = getShades(soup);
  const surface = createEllipse(256, 242, 192, 84);
  return drawBowl(bowl, [
    drawSolid(surface, soup, {
      depth: 5,
      shadow: 0,
      marks: [
        drawStroke(surface, shade, 16, 0.45, 6),
        drawStroke('M104 226Q130 188 210 176', light, 9, 0.9, 3),
      ],
    }),
    contents,
  ]);
}

/** Draws the handle of a spoon that rests in `drawSoupBowl`. */
export function drawSoupSpoon(): Drawing {
  const handle =
    'M-32 18C-44 -20 -12 -34 -9 -56L-18 -164C-18 -192 18 -192 18 -164L9 -56C10 -42 28 -34 32 -16Q10 14 -32 18Z';
  return drawSolid(transformPath(handle, { x: 352, y: 216, rotate: 32 }), 'steel', {
    depth: 8,
    gloss: 0.9,
    shadow: 0.3,
    edge: 0.9,
  });
}
