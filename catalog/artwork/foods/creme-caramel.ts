import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createBlob, createEllipse } from '../kit/paths';
import { type Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const CARAMEL_TOP =
  'M146 136C146 72 366 72 366 136L372 170C372 190 352 190 346 178C334 176 334 226 316 226C298 226 304 192 286 194C262 198 252 196 240 196C226 198 230 218 214 216C200 214 204 190 188 186C170 180 140 186 142 160Z';

export function drawFood(random: Random): Drawing {
  return drawPlate([
    drawSolid(createBlob(random, 256, 300, 186, 90, { count: 14, jitter: 0.06 }), 'caramel', {
      depth: 9,
      gloss: 0.7,
      shadow: 0.2,
    }),
    drawSolid('M146 140L366 140L398 288C398 382 114 382 114 288Z', 'mozzarella', {
      depth: 30,
      shadowColor: '#7C330A',
      marks: drawStroke('M164 214L150 292', '#fff', 12, 0.55, 4),
    }),
    drawSolid(CARAMEL_TOP, 'syrup', {
      depth: 10,
      gloss: 0.6,
      marks: [
        drawPatch(createEllipse(256, 134, 102, 40), '#8E3A0C', 0.6, 4),
        drawStroke('M184 128Q206 108 254 106', '#fff', 8, 0.55, 2.5),
      ],
    }),
  ]);
}
