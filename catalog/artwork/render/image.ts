import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';
import { CANVAS_SIZE } from '../kit/geometry';

const SUPERSAMPLED_SIZE = 768;
const WEBP_QUALITY = 85;

function hashSvg(svg: string): string {
  return createHash('sha256').update(svg).digest('hex');
}

/** Each image stores the hash of its SVG as XMP metadata, so no manifest is needed. */
export async function isImageCurrent(imagePath: string, svg: string): Promise<boolean> {
  if (!existsSync(imagePath)) {
    return false;
  }
  const { xmp } = await sharp(await readFile(imagePath)).metadata();
  return xmp?.includes(hashSvg(svg)) ?? false;
}

export async function writeImage(imagePath: string, svg: string): Promise<void> {
  const { pixels, width, height } = await renderAsync(svg, {
    fitTo: { mode: 'width', value: SUPERSAMPLED_SIZE },
    font: { loadSystemFonts: false },
  });
  const xmp =
    '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
    `<rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/" dc:source="sha256:${hashSvg(svg)}"/>` +
    '</rdf:RDF></x:xmpmeta>';
  await sharp(pixels, { raw: { width, height, channels: 4, premultiplied: true } })
    .resize(CANVAS_SIZE)
    .withXmp(xmp)
    .webp({ quality: WEBP_QUALITY })
    .toFile(imagePath);
}
