import {
  clipDrawing,
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from './drawing';
import { formatPoint, mapRange, transformPath, transformPoint } from './geometry';
import { getShades, type Material } from './materials';
import { createEllipse, createRectangle, createTube, extrudePath } from './paths';

/** `picture` is a full-canvas drawing, such as another food. The package scales it to fit. */
type Label = { color: string; picture: Drawing };
type Container = { body: Material; lid: Material; label: Label };

/** Draws `picture` on a pale disk centered on (`x`, `y`). */
export function drawLabelPicture(picture: Drawing, x: number, y: number, radius: number): Drawing {
  return [
    drawPatch(createEllipse(x, y, radius), '#FFFDF6'),
    scaleDrawing(picture, { x, y, scale: radius / 262 }),
  ];
}

/** Draws a ribbed screw cap whose top face is centered on (`x`, `y`). */
export function drawCap(
  material: Material,
  x: number,
  y: number,
  radius: number,
  height: number,
): Drawing {
  const [, , shade] = getShades(material);
  const top = createEllipse(x, y, radius, radius * 0.28);
  const ribCount = Math.round(radius / 7);
  const ribs = mapRange(ribCount, (index) => {
    const [ribX, ribY] = transformPoint([radius, 0], {
      x,
      y,
      rotate: ((index + 0.5) * 180) / ribCount,
      scaleY: 0.28,
    });
    return `M${formatPoint([ribX, ribY + 7])}L${formatPoint([ribX, ribY + height - 7])}`;
  });
  return [
    drawSolid(extrudePath(top, 0, height), material, {
      marks: drawStroke(ribs.join(''), shade, 3, 0.4),
    }),
    drawSolid(top, material, { depth: 4, shadow: 0 }),
  ];
}

export function drawJar({ body, lid, label }: Container): Drawing {
  return [
    drawGroundShadow(256, 452, 158, 26),
    drawSolid(
      'M134 110L378 110L378 140C402 152 412 172 412 200L412 410C412 490 100 490 100 410L100 200C100 172 110 152 134 140Z',
      'glass',
      { depth: 10, shadow: 0 },
    ),
    drawSolid(
      'M144 146L368 146C392 158 402 176 402 202L402 406C402 476 110 476 110 406L110 202C110 176 120 158 144 146Z',
      body,
      {
        depth: 30,
        shadow: 0,
        marks: [
          drawPatch(
            'M100 206C150 246 362 246 412 206L412 372C362 420 150 420 100 372Z',
            label.color,
          ),
          drawLabelPicture(label.picture, 256, 320, 96),
          drawStroke('M134 200L134 400', '#fff', 12, 0.5, 3),
        ],
      },
    ),
    drawCap(lid, 256, 76, 138, 46),
  ];
}

export function drawSqueezeBottle({ body, lid, label }: Container): Drawing {
  return [
    drawGroundShadow(256, 468, 120, 18),
    drawSolid(
      'M204 136L308 136C316 176 366 196 368 270L368 436C368 496 144 496 144 436L144 270C146 196 196 176 204 136Z',
      body,
      {
        depth: 32,
        shadow: 0,
        marks: [
          drawPatch(createEllipse(256, 336, 92, 102), label.color),
          drawLabelPicture(label.picture, 256, 336, 82),
          drawStroke('M204 190Q172 218 166 262', '#fff', 11, 0.55, 3),
        ],
      },
    ),
    drawCap(lid, 256, 104, 62, 40),
    drawSolid('M247 28Q256 20 265 28L280 102Q256 114 232 102Z', lid, { depth: 9, shadow: 0.3 }),
  ];
}

/** Draws a gable-top carton. `lid` is the material of its roof. */
export function drawCarton({ body, lid, label }: Container): Drawing {
  const [, , shade] = getShades(body);
  const side = 'M316 172L362 66L402 144L402 440L316 482Z';
  const band = drawPatch('M100 398L316 418L410 374L410 500L100 500Z', label.color);
  return [
    drawGroundShadow(262, 458, 160, 24),
    drawSolid(side, body, {
      depth: 8,
      shadow: 0,
      marks: [
        band,
        drawPatch(side, shade, 0.45),
        drawPatch('M316 172L362 66L402 144Z', shade, 0.7),
      ],
    }),
    drawSolid('M110 154L318 172L318 482L118 464Q110 463 110 454Z', body, {
      depth: 8,
      shadow: 0,
      marks: [
        band,
        drawPatch(createEllipse(214, 288, 94), label.color),
        drawLabelPicture(label.picture, 214, 288, 87),
      ],
    }),
    drawSolid('M156 28L362 42L362 78L156 64Z', lid, { depth: 5, shadow: 0 }),
    drawSolid('M156 60L362 74L318 174L110 156Z', lid, { depth: 6, shadow: 0.3 }),
    drawSlab(createEllipse(234, 108, 30, 22), 'milk', 'milk', { thickness: 12, offsetX: 4 }),
  ];
}

export function drawJuiceBox({ body, label }: Omit<Container, 'lid'>): Drawing {
  const [, , shade] = getShades(body);
  const side = 'M336 170L396 132L396 438L336 482Z';
  const band = drawPatch(
    'M100 410Q170 386 230 416Q290 442 336 420L400 380L400 500L100 500Z',
    label.color,
  );
  return [
    drawGroundShadow(260, 460, 156, 22),
    drawSolid(side, body, { depth: 8, shadow: 0, marks: [band, drawPatch(side, shade, 0.5)] }),
    drawSolid('M116 154L180 118L396 132L338 172Z', body, { depth: 4, shadow: 0 }),
    drawSolid('M116 152L338 170L338 482L124 464Q116 463 116 454Z', body, {
      depth: 9,
      shadow: 0,
      marks: [band, drawLabelPicture(label.picture, 227, 296, 98)],
    }),
    drawPatch(createEllipse(304, 144, 18, 8), shade),
    drawSolid(createTube('M304 138L308 76Q310 54 332 48L388 34', 20), 'milk', {
      depth: 7,
      marks: drawStroke(
        'M298 78L318 80M301 64L320 71M311 51L325 63M325 42L332 58',
        '#8FA3BE',
        3,
        0.7,
      ),
    }),
  ];
}

/** Draws an open tub. `contents` fill an opening centered on (256, 180) with radii 180 x 68. */
export function drawTub(label: Label, contents: Drawing): Drawing {
  return [
    drawGroundShadow(256, 440, 172, 30),
    drawSolid('M68 190L444 190L412 400C400 480 112 480 100 400Z', 'milk', {
      depth: 30,
      shadow: 0,
      marks: [
        drawPatch('M60 228C120 304 392 304 452 228L430 366C370 460 142 460 82 366Z', label.color),
        drawLabelPicture(label.picture, 256, 360, 68),
        drawStroke('M108 286L122 388', '#fff', 11, 0.45, 3),
      ],
    }),
    drawSlab(createEllipse(256, 180, 202, 83), 'milk', 'steel', {
      thickness: 8,
      marks: drawPatch(createEllipse(256, 180, 180, 68), '#C9D2DE'),
    }),
    clipDrawing(
      'M0 0L512 0L512 180L436 180C436 218 355 248 256 248C157 248 76 218 76 180L0 180Z',
      contents,
    ),
  ];
}

/** Draws a squeeze pouch with a spout. */
export function drawPouch({ body, lid, label }: Container): Drawing {
  const [light] = getShades(body);
  const outline =
    'M164 124L348 124Q390 126 392 170C400 270 390 370 376 454C330 486 182 486 136 454C122 370 112 270 120 170Q122 126 164 124Z';
  return [
    drawGroundShadow(256, 464, 134, 20),
    drawSolid('M234 80L278 80L278 132L234 132Z', 'milk', { depth: 8, shadow: 0 }),
    drawSolid(outline, body, {
      depth: 34,
      shadow: 0,
      marks: [
        drawPatch('M110 390Q190 356 256 392Q330 426 400 380L400 500L110 500Z', label.color),
        drawStroke(outline, light, 26, 0.6),
        drawLabelPicture(label.picture, 256, 288, 98),
        drawStroke('M160 166Q148 190 148 230', '#fff', 10, 0.5, 3),
      ],
    }),
    drawSolid(transformPath(createRectangle(76, 12, 6), { x: 256, y: 114 }), 'milk', { depth: 4 }),
    drawCap(lid, 256, 44, 58, 42),
  ];
}
