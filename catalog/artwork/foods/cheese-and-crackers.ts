import { drawSlab, scaleDrawing, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createRectangle } from '../kit/paths';
import { type Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawRoundCracker } from '../shapes/dockedCracker';
import { drawSwissWedge } from '../shapes/swissWedge';

const CHEDDAR: Shades = ['#FFD460', '#FFAE24', '#DE740C'];

export function drawFood(random: Random): Drawing {
  const drawToppedCracker = (x: number, y: number, rotate: number): Drawing => [
    drawRoundCracker(random, { x, y, scale: 0.92, scaleY: 0.68 }),
    drawSlab(
      transformPath(createRectangle(112, 112, 8), { x: x + 8, y: y - 20, rotate, scaleY: 0.66 }),
      CHEDDAR,
      CHEDDAR,
      { thickness: 17, shadow: 0.8, gloss: 0.3 },
    ),
  ];
  return drawPlate([
    scaleDrawing(drawSwissWedge(), { x: 338, y: 164, scale: 0.52 }),
    mapRange(3, (index) =>
      drawRoundCracker(random, {
        x: 142,
        y: 208 - index * 24,
        rotate: index * 25,
        scale: 0.84,
        scaleY: 0.66,
      }),
    ),
    drawToppedCracker(360, 306, 24),
    drawToppedCracker(170, 324, 52),
  ]);
}
