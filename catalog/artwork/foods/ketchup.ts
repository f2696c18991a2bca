import type { Drawing } from '../kit/drawing';
import { drawSqueezeBottle } from '../kit/packages';
import { drawBottleWithDip } from '../shapes/bottleWithDip';
import { drawWholeTomato } from '../shapes/wholeTomato';

export function drawFood(): Drawing {
  const label = { color: '#3F9D3C', picture: drawWholeTomato({ x: 256, y: 270, scale: 1.85 }) };
  return drawBottleWithDip(drawSqueezeBottle({ body: 'red', lid: 'milk', label }), 'red');
}
