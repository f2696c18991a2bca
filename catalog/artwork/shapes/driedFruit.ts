import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';

/** Draws a wrinkled, glossy fruit whose `outline` is centered on the origin and about 200 px wide. */
export function drawDriedFruit(random: Random, outline: Path, material: Material): Drawing {
  const [light, , shade] = getShades(material);
  const wrinkles = scatterPoints(random, 0, 0, 86, 62, 31)
    .map(([x, y]) => {
      const crease = `M-30 0C-10 ${random(-18, 18)} 10 ${random(-18, 18)} 30 0`;
      return transformPath(crease, {
        x,
        y,
        scale: random(0.7, 1.2),
        rotate: random(-22, 22) - (x * y) / 70,
      });
    })
    .join('');
  const glints = 'M-66 -18Q-56 -32 -38 -32M-20 -38Q-4 -34 10 -40M-34 -12Q-22 -16 -12 -12';
  return drawSolid(roughenPath(random, outline, 2.8, 17), material, {
    depth: 24,
    shadow: 0.6,
    marks: [
      drawStroke(transformPath(wrinkles, { y: -7 }), light, 8, 0.65, 3),
      drawStroke(wrinkles, shade, 5.5, 0.65, 2),
      drawStroke(glints, '#fff', 5, 0.6, 1.6),
    ],
  });
}
