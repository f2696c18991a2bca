import type { Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import type { Random } from '../kit/random';
import { drawGlass } from '../kit/vessels';
import { drawGlassStraw } from '../shapes/drinkingStraw';
import { drawGlassWithIngredient } from '../shapes/glassWithIngredient';
import { drawIceCubes } from '../shapes/iceCubes';
import { drawFood as drawLemon } from './lemon';

const LEMONADE: Shades = ['#FFFAC4', '#FCEC7C', '#E6C030'];

export function drawFood(random: Random): Drawing {
  return drawGlassWithIngredient(
    drawGlass(LEMONADE, { marks: drawIceCubes(), contents: drawGlassStraw('#F2789A') }),
    drawLemon(random),
  );
}
