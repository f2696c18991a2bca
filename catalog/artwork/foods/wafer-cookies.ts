import { clipDrawing, drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createRectangle } from '../kit/paths';
import { createGridPoints } from '../shapes/gridPoints';
import { drawLayerStack, type StackLayer } from '../shapes/layerStack';

const WAFER: StackLayer = { material: 'golden', thickness: 12, texture: 'baked' };

function drawWafer(filling: Material, x: number, y: number, rotate: number): Drawing {
  const transform = { x, y, rotate, scaleY: 0.66 };
  const top = transformPath(createRectangle(364, 136, 5), transform);
  const cream = { material: filling, thickness: 13 };
  const cells = transformPath(
    createGridPoints(11, 4, 32)
      .map(([cellX, cellY]) => transformPath(createRectangle(22, 22, 3), { x: cellX, y: cellY }))
      .join(''),
    transform,
  );
  return [
    drawLayerStack(top, [WAFER, cream, WAFER, cream, WAFER]),
    drawSolid(top, 'dough', {
      depth: 4,
      shadow: 0,
      marks: [
        drawPatch(cells, '#C98434'),
        clipDrawing(cells, drawPatch(transformPath(cells, { x: 2, y: 4 }), '#F0BC68')),
      ],
    }),
  ];
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(280, 374, 200, 52, -18),
    drawWafer('chocolate', 216, 164, -26),
    drawWafer('candyPink', 296, 292, -30),
  ];
}
