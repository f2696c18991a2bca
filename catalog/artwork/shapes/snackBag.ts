import {
  drawGroundShadow,
  drawPatch,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { type Transform } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';

const BAG_FRONT =
  'M72 128Q204 176 338 112C326 160 352 230 350 300C350 350 340 384 352 424L96 446C102 400 82 360 78 304C74 236 92 176 72 128Z';

/**
 * Draws an open bag with pieces, each about 170 px wide, in its opening and in front of it.
 * The label shows `ingredient`, a full-canvas drawing, or else one piece.
 */
export function drawSnackBag(
  material: Material,
  drawPiece: (transform: Transform) => Drawing,
  ingredient?: Drawing,
): Drawing {
  const [light, , shade] = getShades(material);
  const opening = 'M72 128Q196 62 338 112L330 200L90 200Z';
  return [
    drawGroundShadow(270, 450, 200, 26),
    drawSolid(opening, 'steel', { shadow: 0, marks: drawPatch(opening, '#8592A8', 0.5) }),
    drawPiece({ x: 210, y: 98, rotate: -50, scale: 0.8 }),
    drawPiece({ x: 144, y: 130, rotate: 30, scale: 0.76 }),
    drawPiece({ x: 268, y: 126, rotate: -16, scale: 0.76 }),
    drawSolid(BAG_FRONT, material, {
      depth: 34,
      shadow: 0,
      marks: [
        drawStroke('M72 134Q204 182 338 118M96 438L352 416', light, 20, 0.7),
        drawStroke('M88 176L122 200M332 164L300 192M100 412L130 384', shade, 6, 0.5, 3),
        drawPatch(createEllipse(212, 274, 96, 84, -5), '#FFF8E4'),
        ingredient
          ? scaleDrawing(ingredient, { x: 212, y: 272, scale: 0.33 })
          : drawPiece({ x: 212, y: 272, rotate: -20, scale: 0.78 }),
        drawStroke('M108 218Q98 280 108 340', '#fff', 11, 0.5, 3),
      ],
    }),
    drawPiece({ x: 398, y: 318, rotate: 52, scale: 0.98 }),
    drawPiece({ x: 240, y: 418, rotate: 8, scale: 0.95 }),
    drawPiece({ x: 392, y: 410, rotate: -18 }),
  ];
}
