import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';

const BODY = 'M-86 -56C-86 -116 86 -116 86 -56Q80 0 87 56C87 120 -87 120 -87 56Q-80 0 -86 -56Z';

function drawMarshmallow(material: Material, transform: Transform): Drawing {
  const [light, , shade] = getShades(material);
  return drawSolid(transformPath(BODY, transform), material, {
    depth: 26,
    shadow: 0.55,
    marks: [
      drawPatch(transformPath(createEllipse(0, -50, 84, 44), transform), shade, 0.55, 5),
      drawPatch(transformPath(createEllipse(0, -58, 80, 40), transform), light, 1, 2.5),
    ],
  });
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 424, 206, 30),
    drawMarshmallow('pink', { x: 262, y: 168, rotate: 16, scale: 1.1 }),
    drawMarshmallow('white', { x: 138, y: 312, rotate: -6, scale: 1.12 }),
    drawMarshmallow('white', { x: 360, y: 336, rotate: -112, scale: 1.1 }),
  ];
}
