import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createRectangle, createScallop, createTube, samplePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createFlecks } from '../shapes/flecks';
import { drawLettuceFrill } from '../shapes/lettuceFrill';

const CORN_SHELL: Shades = ['#FFE68A', '#F9C440', '#D0861A'];
const BACK_SHELL = 'M56 372C10 250 80 110 216 100C330 92 410 180 430 310L110 410Q70 412 56 372Z';
const FRONT_SHELL =
  'M84 410C124 404 112 330 150 264C190 192 262 160 330 170C416 184 466 258 472 326Q472 344 452 348L124 416Q98 420 84 410Z';
const FILLING_ARC = 'M92 372C76 250 160 150 270 146C330 144 380 170 410 214';
const TOPPING_ARC = 'M104 258C130 180 200 136 276 134C330 134 380 160 412 204';
const FRONT_FILLING_ARC = 'M128 330C140 230 220 172 300 178';

export function drawFood(random: Random): Drawing {
  const drawBeef = ([x, y]: Point): Drawing =>
    drawSolid(
      createScallop(random, x + random(-12, 12), y + random(-8, 8), 30, 27, {
        count: 7,
        jitter: 0.16,
      }),
      'beef',
      { depth: 10, texture: 'crumb' },
    );
  const drawTomato = ([x, y]: Point): Drawing =>
    drawSolid(
      transformPath(createRectangle(34, 30, 8), {
        x: x + 10,
        y: y + random(2, 16),
        rotate: random(0, 90),
      }),
      'red',
      { depth: 8, gloss: 0.6 },
    );
  const drawShred = ([x, y]: Point): Drawing =>
    drawSolid(
      transformPath(createTube('M0 -20Q7 0 0 22', 9), {
        x: x + 6,
        y: y + random(4, 20),
        rotate: random(-70, 40),
      }),
      'cheddar',
      { depth: 4 },
    );
  return [
    drawGroundShadow(268, 384, 200, 26, -11),
    drawSolid(BACK_SHELL, CORN_SHELL, {
      depth: 12,
      texture: 'baked',
      shadow: 0,
      marks: drawStroke(FILLING_ARC, '#B86C14', 90, 0.6, 10),
    }),
    samplePath(FILLING_ARC, 17).map(drawBeef),
    drawLettuceFrill(random, TOPPING_ARC, 33),
    samplePath(FRONT_FILLING_ARC, 24).map(drawBeef),
    samplePath(TOPPING_ARC, 30).map(drawShred),
    samplePath(TOPPING_ARC, 72).map(drawTomato),
    drawSolid(FRONT_SHELL, CORN_SHELL, {
      depth: 18,
      texture: 'baked',
      marks: drawPatch(
        createFlecks(random, { x: 296, y: 296, radiusX: 170, radiusY: 116 }, 27, 4),
        '#B86C14',
        0.5,
        0.8,
      ),
    }),
  ];
}
