import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createBlob, createEllipse, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { createSpots } from '../shapes/browning';
import { drawBowlFiller } from '../shapes/cereal';

const THIN_SKIN: Shades = ['#F8DFA0', '#E4BA6C', '#AE7A34'];
const FLESH: Shades = ['#FFF9CC', '#FDE992', '#E2B84C'];

export function drawFood(random: Random): Drawing {
  const drawWholePotato = (x: number, y: number): Drawing =>
    drawSolid(
      createBlob(random, x, y, 78, 58, { jitter: 0.1, rotate: random(-35, 35) }),
      THIN_SKIN,
      {
        depth: 22,
        texture: 'baked',
        gloss: 0.3,
        shadow: 0.7,
        marks: drawPatch(
          createSpots(random, { x, y }, { radiusX: 60, radiusY: 42, spacing: 34, size: 4 }),
          '#96622A',
          0.65,
          0.8,
        ),
      },
    );
  const drawPotatoHalf = (x: number, y: number, rotate: number): Drawing => [
    drawSolid(extrudePath(createEllipse(x, y, 74, 50, rotate), 2, 22), THIN_SKIN, {
      depth: 16,
      shadow: 0.7,
    }),
    drawSolid(createEllipse(x, y, 70, 46, rotate), FLESH, { depth: 4, texture: 'soft', shadow: 0 }),
  ];
  return drawBowl('blue', [
    drawBowlFiller(THIN_SKIN),
    drawWholePotato(198, 146),
    drawWholePotato(320, 150),
    drawWholePotato(130, 222),
    drawWholePotato(384, 228),
    drawPotatoHalf(254, 194, -14),
    drawWholePotato(324, 292),
    drawPotatoHalf(186, 272, 16),
  ]);
}
