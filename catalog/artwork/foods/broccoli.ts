import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createEllipse, createScallop } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';

const STALK =
  'M204 440C216 380 196 336 128 282L170 252C196 280 214 298 230 308L226 230L288 230L282 308C300 296 320 276 340 250L386 282C316 336 298 380 310 440C312 468 202 468 204 440Z';
const STALK_GROOVES = 'M230 308Q244 350 240 400M282 308Q270 340 272 376';

export function drawFood(random: Random): Drawing {
  const drawFloret = (x: number, y: number, radius: number): Drawing => {
    const buds = scatterPoints(random, x, y, radius * 1.1, radius, 12)
      .map((point) => createEllipse(...point, random(3, 5)))
      .join('');
    const outline = createScallop(random, x, y, radius, radius * 0.84, { count: 12, bulge: 0.34 });
    return drawSolid(outline, 'leaf', {
      depth: 28,
      shadow: 0.55,
      marks: [
        drawPatch(transformPath(buds, { x: 1.5, y: 2.5 }), '#1A5F35', 0.3),
        drawPatch(buds, '#93D660', 0.42),
      ],
    });
  };
  return [
    drawGroundShadow(256, 456, 120),
    drawSolid(STALK, 'stalk', {
      depth: 20,
      shadow: 0,
      marks: drawStroke(STALK_GROOVES, '#5C9E3E', 5, 0.45, 2),
    }),
    drawFloret(262, 116, 74),
    drawFloret(166, 148, 72),
    drawFloret(350, 154, 68),
    drawFloret(108, 236, 64),
    drawFloret(404, 238, 62),
    drawFloret(312, 226, 66),
    drawFloret(206, 220, 76),
  ];
}
