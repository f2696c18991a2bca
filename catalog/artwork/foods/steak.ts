import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';
import { drawGrillMarks } from '../shapes/grillMarks';

const OUTLINE =
  'M66 236C58 170 124 122 210 122C284 120 322 150 388 160C456 172 466 244 416 276C376 300 334 290 292 314C214 358 76 326 66 236Z';
const FAT_RIM = 'M72 260C52 176 126 128 210 128C284 126 322 156 388 166C420 172 440 190 446 212';
const T_BONE =
  'M104 166Q160 116 244 126Q252 136 242 142C204 144 190 160 202 188Q226 250 262 308Q260 320 248 314Q204 256 178 200C164 172 140 166 114 182Q100 180 104 166Z';
const SEARED_BEEF: Shades = ['#D08250', '#A8522C', '#642614'];

export function drawFood(random: Random): Drawing {
  return drawPlate([
    drawSolid(roughenPath(random, extrudePath(OUTLINE, 0, 40), 1.5, 14), 'beef', {
      depth: 16,
      texture: 'crumb',
      shadow: 0.6,
    }),
    drawSolid(roughenPath(random, OUTLINE, 1.5, 14), SEARED_BEEF, {
      depth: 12,
      texture: 'soft',
      gloss: 0.4,
      shadow: 0.3,
      edge: 0.3,
      marks: [
        drawPatch(
          createFlecks(random, { x: 250, y: 226, radiusX: 180, radiusY: 100 }, 20, 3),
          '#47200F',
          0.35,
        ),
        drawGrillMarks(7, 260, { x: 250, y: 226, rotate: 44 }, '#40180C'),
        drawStroke(FAT_RIM, '#EFC488', 18, 0.9, 3),
      ],
    }),
    drawSolid(T_BONE, 'oat', { depth: 5, shadow: 0.5, shadowColor: '#47200F' }),
  ]);
}
