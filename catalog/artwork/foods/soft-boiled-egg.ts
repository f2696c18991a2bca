import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { RUNNY_YOLK } from '../shapes/eggYolk';

const CRACKED_SHELL =
  'M152 128L172 146L190 138L208 162L232 150L256 170L280 150L304 162L322 138L342 146L360 128C384 176 392 230 386 290L126 290C120 230 128 176 152 128Z';
const YOLK_WITH_DRIP =
  'M190 106C190 68 322 68 322 106C322 122 308 130 302 140C298 160 308 196 288 200C266 200 278 160 266 142C230 140 190 130 190 106Z';
const BROWN_EGGSHELL: Shades = ['#FCDDB8', '#EDB683', '#BE7A48'];
const CUP_DOTS: Point[] = [
  [156, 316],
  [222, 334],
  [292, 334],
  [356, 316],
  [190, 370],
  [256, 384],
  [322, 370],
];

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 462, 116, 20),
    drawSolid(
      'M222 390L290 390C290 426 346 430 348 452C340 484 172 484 164 452C166 430 222 426 222 390Z',
      'blue',
      { depth: 18 },
    ),
    drawSolid(createEllipse(256, 254, 144, 40), 'blue', { depth: 5 }),
    drawSolid(createEllipse(256, 118, 106, 58), 'white', { depth: 8 }),
    drawSolid(CRACKED_SHELL, BROWN_EGGSHELL, { depth: 26, shadow: 0 }),
    drawSolid(YOLK_WITH_DRIP, RUNNY_YOLK, { depth: 11, gloss: 0.8 }),
    drawSolid(
      'M112 254C150 302 362 302 400 254C404 350 340 414 256 414C172 414 108 350 112 254Z',
      'blue',
      {
        depth: 30,
        marks: drawPatch(CUP_DOTS.map(([x, y]) => createEllipse(x, y, 12)).join(''), '#fff', 0.9),
      },
    ),
  ];
}
