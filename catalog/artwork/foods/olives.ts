import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawHighlight } from '../shapes/highlight';

const GREEN_SKIN: Shades = ['#D5DA72', '#9EAC36', '#5C6C1E'];
const BLACK_SKIN: Shades = ['#7E6478', '#43303F', '#21141F'];
const OLIVE_CENTERS: Point[] = [
  [216, 136],
  [308, 142],
  [142, 188],
  [376, 196],
  [256, 196],
  [110, 250],
  [404, 256],
  [190, 252],
  [320, 256],
  [250, 296],
];
const BLACK_OLIVE_INDICES = [1, 2, 8];

export function drawFood(random: Random): Drawing {
  const drawOlive = ([x, y]: Point, index: number): Drawing => {
    const isBlack = BLACK_OLIVE_INDICES.includes(index);
    const skin = isBlack ? BLACK_SKIN : GREEN_SKIN;
    const [light] = skin;
    const transform = { x, y, rotate: random(-60, 40) };
    const opening = transformPath(createEllipse(35, 0, 13, 17), transform);
    return drawSolid(transformPath(createEllipse(0, 0, 58, 44), transform), skin, {
      depth: 19,
      shadow: 0.7,
      marks: [
        drawStroke(opening, light, 6, 0.8, 1),
        drawPatch(opening, isBlack ? '#1A0F18' : '#E8432C'),
        drawHighlight(x - 22, y - 16, 15, 0.65),
      ],
    });
  };
  return drawBowl('coral', [
    drawSolid(createEllipse(256, 244, 180, 78), 'olive', {
      marks: drawPatch(createEllipse(256, 244, 180, 78), '#55661E'),
    }),
    OLIVE_CENTERS.map(drawOlive),
  ]);
}
