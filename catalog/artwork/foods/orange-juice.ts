import type { Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import type { Random } from '../kit/random';
import { drawGlass } from '../kit/vessels';
import { drawGlassStraw } from '../shapes/drinkingStraw';
import { drawGlassWithIngredient } from '../shapes/glassWithIngredient';
import { drawFood as drawOrange } from './orange';

const JUICE: Shades = ['#FFD766', '#FFAE24', '#EA7A0C'];

export function drawFood(random: Random): Drawing {
  return drawGlassWithIngredient(
    drawGlass(JUICE, { contents: drawGlassStraw('#48BB55') }),
    drawOrange(random),
  );
}
