import { drawPatch, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle, createRoundedPolygon, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawSoupBowl } from '../shapes/soupBowl';

const GRAVY: Shades = ['#C47C3C', '#9A5424', '#602C12'];
const BEEF_FIBERS = 'M-20 -14L-10 16M-2 -18L8 14M16 -16L22 6';

export function drawFood(random: Random): Drawing {
  const drawBeef = (x: number, y: number): Drawing =>
    drawSolid(
      roughenPath(
        random,
        transformPath(createRectangle(76, 62, 18), { x, y, rotate: random(-30, 30) }),
        3,
        12,
      ),
      'beef',
      {
        depth: 15,
        gloss: 0.35,
        texture: 'crumb',
        shadow: 0.8,
        marks: drawStroke(transformPath(BEEF_FIBERS, { x, y }), '#47200F', 3, 0.45, 1),
      },
    );
  const drawPotato = (x: number, y: number): Drawing =>
    drawSolid(
      transformPath(
        createRoundedPolygon(
          [
            [-34, -18],
            [10, -34],
            [38, -4],
            [26, 28],
            [-30, 26],
          ],
          12,
        ),
        { x, y, rotate: random(-30, 30) },
      ),
      'pasta',
      { depth: 13, gloss: 0.3, shadow: 0.7, shadowColor: '#602C12' },
    );
  const drawCarrot = (x: number, y: number): Drawing =>
    drawSlab(createEllipse(x, y - 6, 30, 21, random(-25, 25)), 'carrot', 'carrot', {
      thickness: 14,
      gloss: 0.4,
      marks: drawPatch(createEllipse(x, y - 6, 13, 9), '#FFC47C', 0.7, 1),
    });
  const drawPea = (x: number, y: number): Drawing =>
    drawSolid(createEllipse(x, y, 13), 'pea', { depth: 7, gloss: 0.5 });
  return drawSoupBowl('teal', GRAVY, [
    drawPotato(206, 176),
    drawBeef(282, 172),
    drawCarrot(350, 196),
    drawBeef(146, 216),
    drawCarrot(226, 226),
    drawPotato(304, 236),
    drawBeef(382, 248),
    drawCarrot(112, 264),
    drawPotato(170, 280),
    drawBeef(250, 286),
    drawCarrot(328, 294),
    drawPea(246, 188),
    drawPea(190, 240),
    drawPea(408, 214),
    drawPea(296, 276),
  ]);
}
