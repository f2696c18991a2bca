import { drawGroundShadow, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { getCyclicItem, transformPath, transformPoint, type Point } from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createEllipse, createRectangle, roughenPath } from '../kit/paths';
import { type Random } from '../kit/random';
import { createGridPoints } from '../shapes/gridPoints';

const PLACEMENT = { x: 270, y: 228, rotate: -40, scaleY: 0.94 };
const WRAPPER =
  'M-240 -84L-204 -76L-84 -78L-66 -54L-86 -32L-64 -8L-86 16L-66 42L-90 66L-78 104L-214 102L-250 110Z';
const GRAIN_MATERIALS: Material[] = ['oat', 'dough', 'nut', 'oat', 'golden'];

export function drawFood(random: Random): Drawing {
  const drawGrain = (point: Point, index: number): Drawing => {
    const [x, y] = transformPoint(point, PLACEMENT);
    const transform = { x: x + random(-6, 6), y: y + random(-6, 6), rotate: random(0, 180) };
    return drawSolid(
      transformPath(createEllipse(0, 0, random(17, 22), 12), transform),
      getCyclicItem(GRAIN_MATERIALS, index),
      {
        depth: 5,
        shadow: 0.8,
        shadowColor: '#8A4316',
        marks: drawStroke(transformPath('M-12 0L12 0', transform), '#B88D52', 2.5, 0.7),
      },
    );
  };
  const grainCenters = createGridPoints(12, 5, 27).map(([x, y]): Point => [x + 62, y]);
  const crimps = 'M-230 -82L-240 108M-220 -80L-230 106M-210 -78L-220 104';
  return [
    drawGroundShadow(276, 320, 226, 44, -37),
    drawSlab(
      transformPath(transformPath(createRectangle(380, 136, 16), { x: 36 }), PLACEMENT),
      'caramel',
      'nut',
      {
        thickness: 36,
        texture: 'crumb',
        finishPath: (path) => roughenPath(random, path, 3),
      },
    ),
    grainCenters.map(drawGrain),
    drawSolid(transformPath(WRAPPER, { ...PLACEMENT, x: 282, y: 220 }), 'steel', {
      depth: 6,
      shadowColor: '#8A4316',
    }),
    drawSolid(transformPath(WRAPPER, PLACEMENT), 'green', {
      depth: 22,
      gloss: 0.4,
      shadow: 0,
      marks: [
        drawStroke(transformPath(crimps, PLACEMENT), '#1E7D45', 3, 0.6),
        drawStroke(transformPath('M-142 -90L-142 60L-158 116', PLACEMENT), '#FFE068', 36),
      ],
    }),
  ];
}
