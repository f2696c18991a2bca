/** Draws the app's mark as SVG: a divided plate, 100 units wide and centered on the origin. */
import sharp from 'sharp';

export interface PlateColors {
  rimTop: string;
  rimBottom: string;
  well: string;
}

/** square follows the mask of iOS. round fits inside every mask of Android. */
export type PlateShape = 'square' | 'round';

/** Each well is a path with a round-joined stroke, which gives it corners of this radius. */
const WELL_CORNER_RADIUS = 6;
const WELL_EXTENT = 41.5 - WELL_CORNER_RADIUS;
const WELL_OFFSET = 2.25 + WELL_CORNER_RADIUS;

const LAYOUTS = {
  square: { outerRadius: 9, berryOffset: 21.8, berrySize: 33, bananaSize: 56 },
  round: { outerRadius: WELL_EXTENT, berryOffset: 18, berrySize: 26, bananaSize: 50 },
};

export async function drawFilledWells(shape: PlateShape, colors: PlateColors): Promise<string> {
  const { berryOffset, berrySize, bananaSize } = LAYOUTS[shape];
  const foods = await Promise.all([
    drawFood('strawberries', berrySize, `translate(${-berryOffset} ${-berryOffset})`),
    drawFood('blueberries', berrySize, `translate(${berryOffset} ${-berryOffset})`),
    drawFood('banana', bananaSize, `translate(0 16.5) rotate(37)`),
  ]);
  return `
    <filter id="depth" color-interpolation-filters="sRGB">
      <feOffset in="SourceAlpha" dy="1.8"/>
      <feGaussianBlur stdDeviation="1.6" result="floor"/>
      <feFlood flood-color="#0B2A20" flood-opacity="0.3"/>
      <feComposite in2="floor" operator="out"/>
      <feComposite in2="SourceGraphic" operator="atop"/>
    </filter>
    <filter id="shadow" filterUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <feDropShadow dx="0" dy="1" stdDeviation="0.9" flood-color="#3A2A10" flood-opacity="0.25"/>
    </filter>
    <g opacity="0.3" transform="translate(0 0.7)">${drawWells(shape, '#FFFFFF')}</g>
    <g filter="url(#depth)">${drawWells(shape, colors.well)}</g>
    <g filter="url(#shadow)">${foods.join('')}</g>`;
}

export function drawWells(shape: PlateShape, color: string): string {
  const { outerRadius } = LAYOUTS[shape];
  const arcCenter = WELL_EXTENT - outerRadius;
  // The outer arc of a quadrant runs from (near, far) to (far, near).
  const near = Math.max(WELL_OFFSET, arcCenter);
  const far = arcCenter + Math.sqrt(outerRadius ** 2 - (near - arcCenter) ** 2);
  const arc = `A${outerRadius} ${outerRadius} 0 0 1`;
  const smallWell = `M${WELL_OFFSET} ${-WELL_OFFSET}V${-far}H${near}${arc} ${far} ${-near}V${-WELL_OFFSET}Z`;
  const largeWell = `M${far} ${WELL_OFFSET}V${near}${arc} ${arcCenter} ${WELL_EXTENT}H${-arcCenter}${arc} ${-far} ${near}V${WELL_OFFSET}Z`;
  return `
    <g fill="${color}" stroke="${color}" stroke-width="${2 * WELL_CORNER_RADIUS}" stroke-linejoin="round">
      <path d="${smallWell}"/>
      <path d="${smallWell}" transform="scale(-1 1)"/>
      <path d="${largeWell}"/>
    </g>`;
}

export function drawRim(colors: PlateColors, size: number, cornerRadius: number): string {
  return `
    <linearGradient id="rim" gradientUnits="userSpaceOnUse" x1="0" y1="-50" x2="0" y2="50">
      <stop stop-color="${colors.rimTop}"/>
      <stop offset="1" stop-color="${colors.rimBottom}"/>
    </linearGradient>
    <rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#rim)"/>`;
}

async function drawFood(foodId: string, size: number, transform: string): Promise<string> {
  // The alpha ramp removes the picture's own faint shadow, which would rotate with it.
  const png = await sharp(`catalog/images/${foodId}.webp`)
    .linear([1, 1, 1, 1.6], [0, 0, 0, -153])
    .png()
    .toBuffer();
  return `<image x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" transform="${transform}" href="data:image/png;base64,${png.toString('base64')}"/>`;
}
