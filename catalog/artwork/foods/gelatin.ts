import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { type Shades } from '../kit/materials';
import { createEllipse, createScallop } from '../kit/paths';
import { type Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const MOLD =
  'M140 128C150 72 362 72 372 128L418 304C422 334 394 350 368 342C356 374 312 378 296 364C280 386 232 386 216 364C200 378 156 374 144 342C118 350 90 334 94 304Z';
const FLUTES =
  'M172 160Q152 250 144 342M228 176Q218 270 216 364M284 176Q294 270 296 364M340 160Q360 250 368 342';
const HIGHLIGHTS = 'M146 176L120 286M192 194L176 300M248 204L246 290';
const JELLY: Shades = ['#FF6E78', '#EE2444', '#A80C30'];

export function drawFood(random: Random): Drawing {
  return drawPlate([
    drawSolid(MOLD, JELLY, {
      depth: 20,
      gloss: 0.5,
      marks: [
        drawPatch(createEllipse(262, 312, 124, 40), '#FF9C8C', 0.75, 16),
        drawStroke(FLUTES, '#A80C30', 9, 0.6, 3),
        drawStroke(HIGHLIGHTS, '#fff', 10, 0.7, 2),
      ],
    }),
    drawSolid(
      createScallop(random, 256, 126, 112, 44, { count: 10, jitter: 0, bulge: 0.24 }),
      JELLY,
      {
        depth: 9,
        gloss: 0.8,
        shadow: 0,
        edge: 0.3,
        marks: [
          drawPatch(createEllipse(256, 124, 104, 40), '#FF8E92', 0.5, 5),
          drawPatch(createEllipse(256, 126, 46, 17), '#C41236', 0.7, 2),
        ],
      },
    ),
  ]);
}
