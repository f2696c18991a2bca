import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { type Random } from '../kit/random';
import { createGridPoints } from '../shapes/gridPoints';
import { drawPeanutKernel } from '../shapes/nuts';

const SHELL =
  'M-164 4C-164 -60 -96 -76 -46 -54C-16 -40 6 -40 34 -54C90 -80 152 -56 160 -14L168 -2L160 10C150 62 86 74 36 52C8 40 -14 42 -44 56C-100 80 -164 62 -164 4Z';
const SHELL_SHADES: Shades = ['#F8DDA6', '#E3B670', '#A87034'];

export function drawFood(random: Random): Drawing {
  const drawShell = (transform: Transform): Drawing => {
    const ribs = [-44, -22, 0, 22, 44].map(
      (y) =>
        `M-160 ${y * 0.3}C-110 ${y * 1.7} -50 ${y * 0.75} 0 ${y * 0.7}C50 ${y * 0.75} 110 ${y * 1.7} 160 ${y * 0.2}`,
    );
    const pits = createGridPoints(12, 6, 25, 22).map(([x, y]) =>
      createEllipse(
        x + random(-4, 4),
        y * (Math.abs(x) < 40 || Math.abs(x) > 130 ? 0.74 : 1),
        8,
        5,
      ),
    );
    return drawSolid(transformPath(SHELL, transform), SHELL_SHADES, {
      depth: 28,
      texture: 'baked',
      shadow: 0.65,
      marks: [
        drawPatch(transformPath(pits.join(''), transform), '#A87034', 0.5, 1.5),
        drawStroke(transformPath(ribs.join(''), transform), '#FCE9BE', 4, 0.7, 1),
      ],
    });
  };
  return [
    drawGroundShadow(256, 420, 200, 30),
    drawShell({ x: 168, y: 226, rotate: -58, scale: 1.12 }),
    drawShell({ x: 316, y: 278, rotate: -36, scale: 1.1 }),
    drawPeanutKernel({ x: 424, y: 380, rotate: -40 }),
    drawPeanutKernel({ x: 340, y: 420, rotate: 10 }),
  ];
}
