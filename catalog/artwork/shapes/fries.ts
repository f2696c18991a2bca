import { drawPatch, drawSlab, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Point, type Transform } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse, createRectangle } from '../kit/paths';
import type { Random } from '../kit/random';

const FRY_LENGTH = 240;

function drawFry(material: Material, transform: Transform): Drawing {
  const [, , shade] = getShades(material);
  return drawSlab(
    transformPath(createRectangle(27, FRY_LENGTH, 5), transform),
    material,
    material,
    {
      thickness: 9,
      offsetX: 10,
      depth: 4,
      texture: 'baked',
      shadow: 0.7,
      marks: drawPatch(
        transformPath(createEllipse(0, -FRY_LENGTH / 2, 24, 22), transform),
        shade,
        0.75,
        8,
      ),
    },
  );
}

/** Draws a fan of `count` upright fries, centered on `center`. */
export function drawFanOfFries(
  random: Random,
  material: Material,
  count: number,
  [x, y]: Point,
): Drawing {
  return mapRange(count, (index) => {
    const offset = (count - 1) / 2 - index;
    return drawFry(material, {
      x: x + offset * 37,
      y: y + Math.abs(offset) * 9 + random(-22, 22),
      rotate: offset * 5.5 + random(-4, 4),
    });
  });
}
