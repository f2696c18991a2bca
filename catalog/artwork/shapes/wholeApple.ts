import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { getShades, type Material } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import { drawFruitLeaf } from './fruitLeaf';

const OUTLINE =
  'M256 136C304 106 404 110 436 204C464 294 408 432 332 456C302 466 278 452 256 452C234 452 210 466 180 456C104 432 48 294 76 204C108 110 208 106 256 136Z';

export function drawWholeApple(skin: Material, skinMarks: Drawing = []): Drawing {
  const [light, , shade] = getShades(skin);
  const stemCavity = [
    drawPatch(createEllipse(256, 162, 52, 20), shade, 0.55, 9),
    drawStroke('M206 166Q256 200 306 166', shade, 6, 0.7, 2),
    drawStroke('M202 177Q256 212 310 177', light, 8, 0.7, 4),
  ];
  return [
    drawGroundShadow(256, 456, 140),
    drawSolid(OUTLINE, skin, {
      depth: 42,
      shadow: 0,
      marks: [skinMarks, stemCavity, drawStroke('M158 172Q112 200 112 262', '#fff', 17, 0.55, 5)],
    }),
    drawSolid(createTube('M256 176Q254 112 230 68', 15, 22), 'chocolate', { depth: 7 }),
    drawFruitLeaf({ x: 252, y: 118, rotate: -26, scale: 1.15 }),
  ];
}
