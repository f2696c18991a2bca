import { drawSolid, type Drawing, type Texture } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import { type Material } from '../kit/materials';
import { extrudePath } from '../kit/paths';

export type StackLayer = { material: Material; thickness: number; texture?: Texture };

/** The top face of a cake slice that stands on `drawPlate` when it is about 140 px thick. */
export const CAKE_SLICE_TOP = 'M98 222L300 78Q410 88 432 186Z';

/** Draws the side walls below the clockwise path `top`. `layers` are listed from top to bottom. */
export function drawLayerStack(top: Path, layers: StackLayer[]): Drawing {
  const [layer, ...lowerLayers] = layers;
  if (!layer) {
    return [];
  }
  const { material, thickness, texture } = layer;
  return [
    drawLayerStack(transformPath(top, { y: thickness }), lowerLayers),
    drawSolid(extrudePath(top, 0, thickness), material, { depth: 7, texture }),
  ];
}
