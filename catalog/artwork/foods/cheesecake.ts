import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { drawPlate } from '../kit/vessels';
import { CAKE_SLICE_TOP, drawLayerStack, type StackLayer } from '../shapes/layerStack';
import { drawStrawberry } from '../shapes/strawberry';

const LAYERS: StackLayer[] = [
  { material: 'cream', thickness: 100, texture: 'baked' },
  { material: 'crust', thickness: 32, texture: 'crumb' },
];
const SAUCE =
  'M96 232L300 88Q412 98 434 196C436 216 410 210 396 216C388 252 364 250 360 224C330 218 310 226 292 232C288 278 258 278 256 238C230 234 206 240 192 244C186 268 166 268 162 248Q92 260 96 232Z';

export function drawFood(): Drawing {
  return drawPlate([
    drawLayerStack(transformPath(CAKE_SLICE_TOP, { y: 14 }), LAYERS),
    drawSolid(SAUCE, 'crimson', {
      depth: 12,
      gloss: 0.6,
      marks: drawStroke('M130 230L410 198', '#FF8A94', 6, 0.6, 3),
    }),
    drawStrawberry({ x: 322, y: 128, rotate: 52, scale: 0.5 }),
  ]);
}
