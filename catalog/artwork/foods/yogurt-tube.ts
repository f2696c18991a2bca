import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { drawStrawberry } from '../shapes/strawberry';

const TUBE =
  'M-58 -206L58 -206C52 -150 56 -120 56 0C56 120 52 150 58 206L-58 206C-52 150 -56 120 -56 0C-56 -120 -52 -150 -58 -206Z';
const SEAL = 'M-60 176L60 176L60 210L-60 210Z';
const SEAL_RIBS = mapRange(9, (index) => `M${index * 12 - 48} 180L${index * 12 - 48} 204`).join('');
const SPLASH = 'M-60 -84Q-30 -120 0 -92Q30 -66 60 -104L60 84Q30 120 0 92Q-30 66 -60 104Z';
const YOGURT = 'M-42 -196C-56 -232 -22 -238 -10 -246Q2 -254 4 -266C40 -250 56 -224 42 -196Z';

function drawTube(material: Material, transform: Transform): Drawing {
  const drawSeal = (rotate: number): Drawing => [
    drawPatch(transformPath(transformPath(SEAL, { rotate }), transform), '#fff', 0.45),
    drawStroke(transformPath(transformPath(SEAL_RIBS, { rotate }), transform), '#fff', 3, 0.8),
  ];
  return drawSolid(transformPath(TUBE, transform), material, {
    depth: 18,
    gloss: 0.6,
    marks: [
      drawSeal(0),
      drawSeal(180),
      drawPatch(transformPath(SPLASH, transform), '#FFFDF6'),
      drawStrawberry({ ...transform, scale: 0.4 }),
    ],
  });
}

export function drawFood(): Drawing {
  const openTransform = { x: 316, y: 274, rotate: 20 };
  return [
    drawGroundShadow(240, 466, 140, 20),
    drawTube('lilac', { x: 164, y: 256, rotate: -8 }),
    drawSolid(transformPath(YOGURT, openTransform), 'pink', { gloss: 0.8 }),
    drawTube('candyPink', openTransform),
  ];
}
