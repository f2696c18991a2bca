import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { getCyclicItem, transformPath, type Transform } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createTube, samplePath } from '../kit/paths';

const CENTERLINE = 'M-186 22C-150 -52 -96 -44 -56 0C-16 44 36 44 72 0C106 -42 156 -42 186 6';

function drawWorm(material: Material, tailColor: string, transform: Transform): Drawing {
  const centerline = transformPath(CENTERLINE, transform);
  const points = samplePath(centerline, 19);
  const ridges = points.slice(1).map(([x, y], index) => {
    const [previousX, previousY] = getCyclicItem(points, index);
    const rotate = (Math.atan2(y - previousY, x - previousX) * 180) / Math.PI;
    return transformPath('M-6 -29Q4 0 -6 29', { x, y, rotate });
  });
  return drawSolid(createTube(centerline, 64, 54), material, {
    depth: 16,
    gloss: 0.8,
    marks: [
      drawPatch(transformPath('M0 -120L260 -120L260 120L0 120Z', transform), tailColor, 1, 16),
      drawStroke(ridges.join(''), getShades(material)[2], 3.5, 0.35, 1),
    ],
  });
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 420, 196, 26),
    drawWorm('orange', '#58C84A', { x: 250, y: 136, rotate: -10 }),
    drawWorm('raspberry', '#40A8F4', { x: 260, y: 250, rotate: 4 }),
    drawWorm('red', '#FFD52E', { x: 254, y: 366, rotate: -6 }),
  ];
}
