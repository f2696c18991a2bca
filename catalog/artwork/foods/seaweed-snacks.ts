import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, transformPoint, type Transform } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createRectangle, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { drawSalt } from '../shapes/salt';

const ROASTED_NORI: Shades = ['#4E7038', '#243F26', '#0F2418'];

export function drawFood(random: Random): Drawing {
  const drawSheet = (transform: Transform): Drawing => {
    const ridges = mapRange(
      13,
      (index) => `M-104 ${index * 23 - 138}L104 ${index * 23 - 138}`,
    ).join('');
    const saltPoints = scatterPoints(random, 0, 0, 96, 136, 44).map((point) =>
      transformPoint(point, transform),
    );
    const outline = roughenPath(
      random,
      transformPath(createRectangle(214, 304, 4), transform),
      3,
      7,
    );
    return drawSolid(outline, ROASTED_NORI, {
      depth: 7,
      edge: 0.2,
      texture: 'crumb',
      shadow: 1,
      marks: [
        drawStroke(transformPath(ridges, transform), '#14301F', 5, 0.35, 2),
        drawStroke(outline, '#A6C470', 6, 0.8),
        drawStroke(transformPath('M-60 -30L40 -100', transform), '#C8E0A0', 36, 0.25, 14),
        drawSalt(random, saltPoints, 4),
      ],
    });
  };
  return [
    drawGroundShadow(256, 424, 190, 28),
    drawSheet({ x: 186, y: 240, rotate: -22 }),
    drawSheet({ x: 256, y: 240, rotate: -4 }),
    drawSheet({ x: 330, y: 274, rotate: 19 }),
  ];
}
