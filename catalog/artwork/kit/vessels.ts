import {
  clipDrawing,
  drawGroundShadow,
  drawPatch,
  drawSolid,
  drawStroke,
  type Drawing,
} from './drawing';
import { formatPoint, mapRange, transformPath, transformPoint } from './geometry';
import { getShades, type Material } from './materials';
import { createEllipse, createTube } from './paths';

/** The opening is centered on (256, 231) with radii 200 x 91. The front rim clips `contents`. */
export function drawBowl(material: Material, contents: Drawing): Drawing {
  const [light, , shade] = getShades(material);
  const rim = createEllipse(256, 232, 215, 104);
  return [
    drawGroundShadow(256, 440, 150, 22),
    drawSolid(createEllipse(256, 420, 92, 28), material, { depth: 22, shadow: 0 }),
    drawSolid('M42 232L470 232C470 350 380 430 256 430C132 430 42 350 42 232Z', material, {
      depth: 42,
      shadow: 0,
      marks: drawStroke('M78 316Q100 364 146 388', '#fff', 12, 0.5, 4),
    }),
    drawSolid(rim, material, { depth: 5, shadow: 0.35, marks: drawPatch(rim, light, 0.85) }),
    drawPatch(createEllipse(256, 231, 200, 91), shade, 0.8),
    clipDrawing(
      'M0 0L512 0L512 250L452 250C433 291 353 322 256 322C159 322 79 291 60 250L0 250Z',
      contents,
    ),
  ];
}

/** The well is centered on (256, 265) with radii 188 x 123. */
export function drawPlate(contents: Drawing, material: Material = 'plate'): Drawing {
  const [, , shade] = getShades(material);
  const well = [
    drawStroke(createEllipse(256, 265, 190, 125), '#fff', 4, 0.8, 1.5),
    clipDrawing(
      createEllipse(256, 263, 188, 123),
      drawStroke(createEllipse(260, 273, 200, 133), shade, 22, 0.5, 7),
    ),
  ];
  return [
    drawGroundShadow(256, 334, 208, 108),
    drawSolid(createEllipse(256, 272, 233, 162), material, { depth: 18, shadow: 0 }),
    drawSolid(createEllipse(256, 260, 236, 160), material, { depth: 4, shadow: 0, marks: well }),
    contents,
  ];
}

/**
 * The liquid's surface is centered on (256, 156) with radii 115 x 34, and its bottom is at y = 440.
 * `marks` are painted in the liquid. `contents`, such as a straw, stand behind the front rim.
 */
export function drawGlass(
  liquid: Material,
  { marks, contents = [] }: { marks?: Drawing; contents?: Drawing } = {},
): Drawing {
  const [light] = getShades(liquid);
  const surface = createEllipse(256, 156, 115, 34);
  return [
    drawGroundShadow(256, 452, 128, 24),
    drawSolid('M124 84L388 84L358 432C354 478 158 478 154 432Z', 'glass', { depth: 12, shadow: 0 }),
    drawSolid('M141 156L371 156L348 412C344 452 168 452 164 412Z', liquid, {
      depth: 32,
      shadow: 0,
      marks,
    }),
    drawSolid(surface, liquid, { depth: 4, shadow: 0, marks: drawPatch(surface, light, 0.7) }),
    drawSolid(createEllipse(256, 82, 133, 38), 'glass', {
      depth: 5,
      shadow: 0,
      marks: [
        drawPatch(createEllipse(256, 82, 122, 30), '#8FBFE2', 0.45),
        drawStroke(createEllipse(256, 82, 126, 33), '#fff', 4, 0.9),
      ],
    }),
    contents,
    drawStroke('M130 82C130 100 186 115 256 115C326 115 382 100 382 82', '#fff', 4, 0.7),
    drawStroke('M158 130L182 396', '#fff', 13, 0.6, 1.5),
  ];
}

/** The liquid's surface is centered on (222, 160) with radii 138 x 50. `contents` rest on it. */
export function drawMug(material: Material, liquid: Material, contents: Drawing = []): Drawing {
  const [light, , shade] = getShades(material);
  const rim = createEllipse(222, 146, 160, 67);
  const opening = createEllipse(222, 145, 145, 56);
  return [
    drawGroundShadow(226, 432, 156, 30),
    drawSolid(createTube('M360 208C486 168 488 352 346 356', 40), material, { shadow: 0 }),
    drawSolid('M62 146L382 146L370 364C364 474 80 474 74 364Z', material, {
      depth: 40,
      shadow: 0.3,
      marks: drawStroke('M100 230L108 360', '#fff', 13, 0.5, 4),
    }),
    drawSolid(rim, material, { depth: 5, shadow: 0.3, marks: drawPatch(rim, light, 0.85) }),
    drawPatch(opening, shade, 0.7),
    clipDrawing(opening, drawSolid(createEllipse(222, 164, 140, 54), liquid, { depth: 6 })),
    contents,
  ];
}

/** The opening is centered on (256, 205) with radii 178 x 80. The front rim clips `contents`. */
export function drawRamekin(material: Material, contents: Drawing): Drawing {
  const [light, , shade] = getShades(material);
  const rim = createEllipse(256, 206, 196, 94);
  const flutes = mapRange(13, (index) => {
    const [x, y] = transformPoint([1, 0], { rotate: 18 + index * 12 });
    return `M${formatPoint([256 + x * 190, 230 + y * 92])}L${formatPoint([256 + x * 172, 338 + y * 80])}`;
  }).join('');
  return [
    drawGroundShadow(256, 404, 178, 44),
    drawSolid('M61 206L451 206L430 350C416 462 96 462 82 350Z', material, {
      depth: 36,
      shadow: 0,
      marks: [
        drawStroke(flutes, shade, 7, 0.45, 2),
        drawStroke(transformPath(flutes, { x: 8 }), light, 5, 0.5, 2),
      ],
    }),
    drawSolid(rim, material, { depth: 5, shadow: 0.4, marks: drawPatch(rim, light, 0.85) }),
    drawPatch(createEllipse(256, 205, 178, 80), shade, 0.8),
    clipDrawing(
      'M0 0L512 0L512 205L434 205C434 249 354 285 256 285C158 285 78 249 78 205L0 205Z',
      contents,
    ),
  ];
}
