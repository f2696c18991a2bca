import { drawPatch, drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import { transformPath, transformPoint } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createRectangle, extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';
import { drawButterPat } from '../shapes/butterPat';
import { drawFood as drawCornOnTheCob } from './corn-on-the-cob';

const CORN_CRUMB: Shades = ['#FFF0A0', '#FBD657', '#D99A22'];

function drawSquare(random: Random, x: number, y: number, rotate: number): Drawing {
  const transform = { x, y, rotate, scaleY: 0.56 };
  const top = transformPath(createRectangle(168, 168, 12), transform);
  const [cornerX] = transformPoint([80, 80], transform);
  const shadedWall = transformPath(createRectangle(200, 400, 1), { x: cornerX + 100, y });
  return [
    drawSolid(roughenPath(random, extrudePath(top, 0, 88), 2), CORN_CRUMB, {
      depth: 8,
      texture: 'crumb',
      shadow: 0.7,
      marks: [
        drawPatch(shadedWall, '#D99A22', 0.35, 2),
        drawPatch(
          createSpots(
            random,
            { x, y: y + 70 },
            { radiusX: 126, radiusY: 90, spacing: 16, size: 3.4 },
          ),
          '#C9861A',
          0.5,
        ),
      ],
    }),
    drawSolid(roughenPath(random, top, 1.6), ['#FCD066', '#EDA636', '#BE6E1A'], {
      depth: 7,
      texture: 'baked',
      shadow: 0.5,
    }),
  ];
}

export function drawFood(random: Random): Drawing {
  return drawPlate([
    scaleDrawing(drawCornOnTheCob(), { x: 170, y: 150, scale: 0.52 }),
    drawSquare(random, 350, 186, 30),
    drawSquare(random, 196, 250, 52),
    drawButterPat(196, 232, 0.9),
  ]);
}
