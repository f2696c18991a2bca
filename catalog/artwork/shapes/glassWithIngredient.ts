import { scaleDrawing, type Drawing } from '../kit/drawing';

/** Draws a full-canvas `glass` with a smaller picture of its `ingredient` in front. */
export function drawGlassWithIngredient(glass: Drawing, ingredient: Drawing): Drawing {
  return [
    scaleDrawing(glass, { x: 196, y: 270, scale: 0.94 }),
    scaleDrawing(ingredient, { x: 350, y: 362, scale: 0.56 }),
  ];
}
