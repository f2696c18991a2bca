import { drawSolid, drawStroke, scaleDrawing, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createEllipse, extrudePath } from '../kit/paths';
import { drawMug } from '../kit/vessels';
import { drawSteamWisps } from '../shapes/steamWisps';

function drawMarshmallow(x: number, y: number, rotate: number): Drawing {
  const top = createEllipse(0, -14, 27, 14);
  return drawSolid(transformPath(extrudePath(top, 0, 26), { x, y, rotate }), 'white', {
    depth: 9,
    shadowColor: '#482012',
    marks: drawStroke(transformPath(top, { x, y, rotate }), '#D9C7A8', 2.5, 0.7),
  });
}

export function drawFood(): Drawing {
  const mug = drawMug('red', 'chocolate', [
    drawMarshmallow(214, 134, 10),
    drawMarshmallow(152, 156, -22),
    drawMarshmallow(292, 150, 26),
    drawMarshmallow(232, 170, -8),
  ]);
  return [
    scaleDrawing(mug, { x: 256, y: 282, scale: 1 }),
    drawSteamWisps([
      [162, 100],
      [222, 94],
      [282, 100],
    ]),
  ];
}
