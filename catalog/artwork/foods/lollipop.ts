import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { formatPoint, mapRange, transformPoint } from '../kit/geometry';
import { createEllipse, createTube } from '../kit/paths';

const CENTER = { x: 286, y: 180 };
const RADIUS = 154;
const SWIRL_COLORS = ['#F23C4E', '#FF9420', '#FFDD3E', '#58C84A', '#40A8F4', '#FA8DB6'];

function createSpiralPoints(startAngle: number): string[] {
  return mapRange(61, (index) =>
    formatPoint(
      transformPoint([(index / 58) * RADIUS, 0], { ...CENTER, rotate: startAngle + index * 5.5 }),
    ),
  );
}

function drawBand(color: string, index: number): Drawing {
  const leadingEdge = createSpiralPoints(index * 60);
  const outerCorner = formatPoint(
    transformPoint([RADIUS * 1.4, 0], { ...CENTER, rotate: index * 60 }),
  );
  const trailingEdge = createSpiralPoints((index + 1) * 60).reverse();
  const band = `M${[...leadingEdge, outerCorner, ...trailingEdge].join('L')}Z`;
  return [drawPatch(band, color), drawStroke(band, '#fff', 4, 0.85)];
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(206, 478, 74, 10),
    drawSolid(createTube('M256 270L180 472', 26), 'milk', { depth: 9, edge: 0.9 }),
    drawSolid(createEllipse(CENTER.x, CENTER.y, RADIUS), 'candyPink', {
      depth: 18,
      gloss: 0.7,
      marks: SWIRL_COLORS.map(drawBand),
    }),
  ];
}
