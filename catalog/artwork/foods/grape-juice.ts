import type { Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import type { Random } from '../kit/random';
import { drawGlass } from '../kit/vessels';
import { drawGlassStraw } from '../shapes/drinkingStraw';
import { drawGlassWithIngredient } from '../shapes/glassWithIngredient';
import { drawFood as drawRedGrapes } from './red-grapes';

const JUICE: Shades = ['#9A54B0', '#64267E', '#3A1252'];

export function drawFood(random: Random): Drawing {
  return drawGlassWithIngredient(
    drawGlass(JUICE, { contents: drawGlassStraw('#AA9AE4') }),
    drawRedGrapes(random),
  );
}
