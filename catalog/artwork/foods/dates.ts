import { drawSolid, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawDriedFruit } from '../shapes/driedFruit';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#C46C3C', '#7E301C', '#421410'];
const PLACEMENTS: Transform[] = [
  { x: 250, y: 164, rotate: -12 },
  { x: 156, y: 292, rotate: -30 },
  { x: 352, y: 298, rotate: -34 },
];

export function drawFood(random: Random): Drawing {
  const drawDate = (placement: Transform): Drawing =>
    transformDrawing(
      [
        drawDriedFruit(random, createRectangle(204, 108, 70), SKIN),
        drawSolid(createEllipse(95, 0, 8, 13), 'nut', { depth: 4 }),
      ],
      { ...placement, scale: 1.12 },
    );
  return drawPlate(PLACEMENTS.map(drawDate), 'teal');
}
