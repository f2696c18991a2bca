import { clipDrawing, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawButterPat } from '../shapes/butterPat';

const MOUND =
  'M60 250C52 212 78 190 102 180C104 148 132 128 164 124C180 96 216 84 246 90C284 76 322 92 338 116C376 118 402 146 406 174C442 186 460 220 452 254C420 360 92 360 60 250Z';

export function drawFood(random: Random): Drawing {
  // A ridge has one sharp edge and one blurred edge, so it does not read as a separate piece.
  const drawRidge = (x: number, y: number, rotate: number, scale: number): Drawing => {
    const transform = { x, y, rotate, scale };
    const shadedSide = transformPath('M-70 -18Q0 44 70 -18L70 60L-70 60Z', transform);
    return [
      drawStroke(transformPath('M-36 -10Q0 16 36 -10', transform), '#FFFCE8', 18, 0.8, 6),
      clipDrawing(
        roughenPath(random, shadedSide, 2.6, 10),
        drawStroke(transformPath('M-38 0Q0 26 38 0', transform), '#E2B461', 17, 0.75, 7),
      ),
    ];
  };
  return drawBowl('teal', [
    drawSolid(roughenPath(random, MOUND, 3, 12), 'cream', {
      depth: 30,
      texture: 'soft',
      marks: [
        drawRidge(148, 186, 172, 0.95),
        drawRidge(366, 184, 196, 0.85),
        drawRidge(226, 212, 166, 1),
        drawRidge(312, 228, 192, 1.15),
        drawRidge(130, 240, 190, 1.05),
        drawRidge(396, 244, 168, 0.8),
        drawRidge(222, 274, 184, 1.2),
        drawRidge(326, 288, 172, 0.8),
      ],
    }),
    drawButterPat(258, 128),
  ]);
}
