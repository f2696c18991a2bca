import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';

const SOY: Shades = ['#74422A', '#3E1E14', '#200E0A'];
const FLASK =
  'M160 120L252 120C250 230 336 300 336 390C336 478 76 478 76 390C76 300 162 230 160 120Z';
const LIQUID =
  'M152 216Q206 232 260 216C284 274 326 324 326 390C326 464 86 464 86 390C86 324 128 274 152 216Z';
const SPOUTED_CAP =
  'M156 50Q206 26 256 50L296 52Q304 60 296 70L264 86L268 128Q206 156 144 128L148 86L116 70Q108 60 116 52Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(206, 444, 136, 22),
    drawGroundShadow(360, 468, 100, 16),
    drawSolid(FLASK, 'glass', { depth: 10, shadow: 0 }),
    drawSolid(LIQUID, SOY, {
      depth: 26,
      shadow: 0,
      marks: drawStroke('M160 260Q114 330 112 386', '#fff', 12, 0.5, 3),
    }),
    drawSolid(SPOUTED_CAP, 'red', { gloss: 0.6 }),
    drawSolid('M250 402L470 402C460 500 260 500 250 402Z', 'milk', { depth: 18 }),
    drawSolid(createEllipse(360, 402, 111, 46), 'milk', { depth: 4 }),
    drawSolid(createEllipse(360, 406, 92, 33), SOY, { depth: 9, gloss: 0.6, shadow: 0 }),
    ['M300 384L482 312', 'M322 400L490 342'].map((centerline) =>
      drawSolid(createTube(centerline, 8, 15), 'wood', { depth: 4 }),
    ),
  ];
}
