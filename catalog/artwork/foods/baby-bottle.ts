import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange } from '../kit/geometry';
import { drawCap } from '../kit/packages';

const BOTTLE =
  'M190 170L322 170C326 200 358 204 358 246L358 440C358 496 154 496 154 440L154 246C154 204 186 200 190 170Z';
const MILK = 'M164 250Q256 276 348 250L348 438C348 482 164 482 164 438Z';
const TEAT =
  'M190 146C190 100 236 98 238 70C222 14 290 14 274 70C276 98 322 100 322 146Q256 170 190 146Z';
const GRADUATIONS = mapRange(
  5,
  (index) => `M${index % 2 === 0 ? 270 : 294} ${300 + index * 32}L326 ${296 + index * 32}`,
).join('');

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 470, 116, 17),
    drawSolid(BOTTLE, 'glass', { depth: 10, shadow: 0 }),
    drawSolid(MILK, 'milk', { depth: 26, shadow: 0, marks: drawStroke(GRADUATIONS, '#4E9EDB', 7) }),
    drawStroke('M196 214Q178 226 178 250', '#fff', 9, 0.8, 1.5),
    drawCap('blue', 256, 144, 88, 38),
    drawSolid(TEAT, 'dough', { gloss: 0.7, shadow: 0.2 }),
  ];
}
