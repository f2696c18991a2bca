import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawRamekin } from '../kit/vessels';
import { drawDipSwirl } from '../shapes/dipSwirl';

const STICK = 'M-27 0L-27 -160Q-27 -170 -17 -170L17 -170Q27 -170 27 -160L27 0Q0 14 -27 0Z';
const COATING = 'M-30 -34Q-12 -50 4 -36Q18 -26 30 -40L30 20L-30 20Z';

function drawStick(material: Material, transform: Transform): Drawing {
  const [, , shade] = getShades(material);
  return drawSolid(transformPath(STICK, transform), material, {
    depth: 8,
    shadow: 0.2,
    marks: [
      drawStroke(transformPath('M9 -164L9 0', transform), shade, 5, 0.45, 1),
      drawPatch(transformPath(COATING, transform), '#FFFDF8'),
    ],
  });
}

export function drawFood(random: Random): Drawing {
  const herbs = scatterPoints(random, 256, 210, 164, 70, 25).map((point) =>
    createEllipse(...point, random(3, 6.5), 2.4, random(0, 180)),
  );
  return drawRamekin('teal', [
    drawDipSwirl('white', { marks: drawPatch(herbs.join(''), '#3F8A3C', 0.9) }),
    drawStick('stalk', { x: 286, y: 196, rotate: 4, scale: 0.96 }),
    drawStick('carrot', { x: 340, y: 220, rotate: 24 }),
  ]);
}
