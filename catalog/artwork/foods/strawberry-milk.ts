import { drawGroundShadow, type Drawing } from '../kit/drawing';
import { drawGlass } from '../kit/vessels';
import { drawGlassStraw } from '../shapes/drinkingStraw';
import { drawGlassWithIngredient } from '../shapes/glassWithIngredient';
import { drawStrawberry } from '../shapes/strawberry';

export function drawFood(): Drawing {
  return drawGlassWithIngredient(drawGlass('pink', { contents: drawGlassStraw('#EA3339') }), [
    drawGroundShadow(240, 464, 130),
    drawStrawberry({ x: 262, y: 280, scale: 1.45, rotate: 14 }),
  ]);
}
