import { drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawRamekin } from '../kit/vessels';
import { drawDipSwirl } from '../shapes/dipSwirl';
import { drawDippedChip } from '../shapes/dippedChip';
import { drawSwissWedge } from '../shapes/swissWedge';

const DRIPS =
  'M128 250Q200 268 270 272C274 300 256 296 254 322C252 346 224 346 224 320C222 296 200 298 198 320L198 352C196 380 162 378 162 350L162 304C160 280 124 290 128 250Z';

export function drawFood(random: Random): Drawing {
  return [
    drawRamekin('navy', [
      drawDipSwirl('cheddar', { gloss: 0.7 }),
      drawDippedChip(random, '#FFD046'),
    ]),
    drawSolid(DRIPS, 'cheddar', { depth: 9, gloss: 0.5, edge: 0.1, shadowColor: '#22469A' }),
    scaleDrawing(drawSwissWedge(), { x: 390, y: 400, scale: 0.44 }),
  ];
}
