import { clipDrawing, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Path, Point } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createScallop, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawGlass } from '../kit/vessels';
import { createSpots } from '../shapes/browning';
import { drawWholeBlueberry } from '../shapes/wholeBlueberry';

const HULLED_STRAWBERRY =
  'M258 30C286 32 312 80 306 110C300 142 214 142 208 110C202 80 230 32 258 30Z';
const BLUEBERRIES: Point[] = [
  [184, 112],
  [330, 116],
  [296, 140],
  [214, 142],
];

export function drawFood(random: Random): Drawing {
  const createLayer = (y: number, height: number): Path =>
    roughenPath(
      random,
      `M120 ${y}Q256 ${y + 50} 392 ${y}L392 ${y + height}Q256 ${y + height + 50} 120 ${y + height}Z`,
      5,
      14,
    );
  const drawLayer = (y: number, material: Material): Drawing => {
    const [light, base, shade] = getShades(material);
    const layer = createLayer(y, 52);
    const pieceArea = { radiusX: 130, radiusY: 50, spacing: 19, size: 9 };
    return [
      drawPatch(layer, base),
      clipDrawing(
        layer,
        [shade, light].map((color) =>
          drawPatch(createSpots(random, { x: 256, y: y + 44 }, pieceArea), color, 0.8),
        ),
      ),
    ];
  };
  const drawCluster = ([x, y]: Point): Drawing =>
    drawSolid(createScallop(random, x, y, 20, 16, { count: 7, jitter: 0.2 }), 'golden', {
      depth: 7,
      texture: 'crumb',
    });
  const strawberrySeeds = createSpots(
    random,
    { x: 258, y: 86 },
    { radiusX: 38, radiusY: 44, spacing: 19, size: 3.4 },
  );
  return [
    drawGlass('white', {
      marks: [drawLayer(204, 'raspberry'), drawLayer(290, 'golden'), drawLayer(376, 'raspberry')],
      contents: scatterPoints(random, 256, 140, 100, 38, 22).map(drawCluster),
    }),
    drawSolid(HULLED_STRAWBERRY, 'red', {
      depth: 16,
      gloss: 0.5,
      marks: drawPatch(strawberrySeeds, '#FFE594'),
    }),
    BLUEBERRIES.map((center) => drawWholeBlueberry(center, 26, random(-50, 50))),
  ];
}
