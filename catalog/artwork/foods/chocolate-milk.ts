import { drawGroundShadow, drawSlab, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import { createRectangle } from '../kit/paths';
import { drawGlass } from '../kit/vessels';
import { drawGlassStraw } from '../shapes/drinkingStraw';
import { drawGlassWithIngredient } from '../shapes/glassWithIngredient';

const BAR_TRANSFORM = { x: 256, y: 280, rotate: 16 };

function drawChocolateSquare(index: number): Drawing {
  const square = transformPath(createRectangle(92, 82, 8), {
    x: (index % 2) * 118 - 62,
    y: Math.floor(index / 2) * 110 - 116,
  });
  return drawSlab(transformPath(square, BAR_TRANSFORM), 'chocolate', 'darkChocolate', {
    thickness: 12,
    offsetX: 4,
  });
}

export function drawFood(): Drawing {
  return drawGlassWithIngredient(drawGlass('cocoa', { contents: drawGlassStraw('#4C9BDE') }), [
    drawGroundShadow(240, 460, 150),
    drawSlab(
      transformPath(createRectangle(244, 340, 14), BAR_TRANSFORM),
      'chocolate',
      'darkChocolate',
      { thickness: 12, offsetX: 12 },
    ),
    mapRange(6, drawChocolateSquare),
  ]);
}
