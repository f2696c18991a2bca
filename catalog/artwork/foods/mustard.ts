import { drawGroundShadow, drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import { drawSqueezeBottle } from '../kit/packages';
import { createTube } from '../kit/paths';
import { drawFood as drawHotDog } from './hot-dog';

const SQUIGGLE = createTube(
  'M252 470C280 380 306 390 310 436C314 486 346 480 358 432C370 386 398 396 402 436C406 478 440 470 456 420',
  28,
  20,
);

export function drawFood(): Drawing {
  const label = { color: '#EA3339', picture: drawHotDog() };
  return [
    drawGroundShadow(352, 468, 110, 16),
    scaleDrawing(drawSqueezeBottle({ body: 'yellow', lid: 'yellow', label }), {
      x: 206,
      y: 248,
      scale: 0.96,
    }),
    drawSolid(SQUIGGLE, 'yellow', { depth: 9, gloss: 0.7, edge: 0.9, shadow: 0.8 }),
  ];
}
