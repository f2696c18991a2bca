import { drawPatch, type Drawing } from '../kit/drawing';
import { drawJar } from '../kit/packages';
import { createEllipse } from '../kit/paths';
import { drawBottleWithDip } from '../shapes/bottleWithDip';
import { drawFood as drawHardBoiledEgg } from './hard-boiled-egg';

export function drawFood(): Drawing {
  const picture = [drawPatch(createEllipse(256, 256, 246), '#3C76D6'), drawHardBoiledEgg()];
  const jar = drawJar({
    body: 'cream',
    lid: 'navy',
    label: { color: '#FFD23E', picture },
  });
  return drawBottleWithDip(jar, 'cream', 'blue');
}
