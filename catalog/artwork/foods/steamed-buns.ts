import {
  clipDrawing,
  drawGroundShadow,
  drawPatch,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { mapRange, transformPath, type Path, type Transform } from '../kit/geometry';
import { createEllipse, extrudePath } from '../kit/paths';

const BUN =
  'M-20 -70Q0 -80 20 -70C66 -64 100 -32 100 16C100 92 -100 92 -100 16C-100 -32 -66 -64 -20 -70Z';
const PLEATS = mapRange(9, (index) =>
  transformPath('M10 0Q38 -2 56 24', { y: -42, rotate: index * 40, scaleY: 0.66 }),
).join('');
const BASKET_STITCHES = 'M244 378L244 446M268 378L268 446';
const AREA_BEHIND_FRONT_RIM =
  'M0 0L512 0L512 255L458 255C458 307 368 349 256 349C144 349 54 307 54 255L0 255Z';

function drawBun(transform: Transform): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  return drawSolid(transformLocal(BUN), 'white', {
    depth: 26,
    shadow: 0.6,
    shadowColor: '#8A5A28',
    edge: 0.9,
    marks: [
      drawStroke(transformLocal(transformPath(PLEATS, { x: 4 })), '#D9C7A8', 12, 0.55, 4),
      drawStroke(transformLocal(PLEATS), '#C4AC84', 3.5, 0.75, 1),
      drawPatch(transformLocal(createEllipse(0, -44, 9, 6)), '#B89C70', 0.8, 1),
    ],
  });
}

export function drawFood(): Drawing {
  const rim = createEllipse(256, 256, 222, 110);
  const bands = 'M34 292C50 436 462 436 478 292M34 322C50 466 462 466 478 322';
  return [
    drawGroundShadow(256, 408, 206, 52),
    drawSolid(extrudePath(rim, 0, 88), 'wood', {
      depth: 24,
      shadow: 0,
      marks: [
        drawStroke(bands, '#96602C', 4, 0.7),
        drawStroke(transformPath(bands, { y: 5 }), '#FBE4B8', 3, 0.7),
        drawStroke(BASKET_STITCHES, '#96602C', 7, 0.7),
      ],
    }),
    drawSolid(rim, 'wood', {
      depth: 5,
      marks: [
        drawPatch(rim, '#F8DEB0', 0.7),
        drawPatch(createEllipse(256, 255, 202, 94), '#96602C'),
      ],
    }),
    clipDrawing(
      AREA_BEHIND_FRONT_RIM,
      [
        { x: 256, y: 164, scale: 0.96 },
        { x: 160, y: 258 },
        { x: 352, y: 260 },
      ].map(drawBun),
    ),
  ];
}
