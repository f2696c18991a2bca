import { THUMBNAIL_RECTS } from '@child-meal-menu/catalog/thumbnails';
import { join } from 'node:path';
import sharp from 'sharp';

const CATALOG_DIRECTORY = join(__dirname, '../../../../catalog');
/** Per color channel, out of 255. Compression gives under 6, and a neighboring food over 10. */
const MAX_MEAN_DIFFERENCE = 7;

function openImage(relativePath) {
  return sharp(join(CATALOG_DIRECTORY, relativePath)).flatten({ background: 'white' });
}

function getMeanDifference(pixels, otherPixels) {
  const sum = pixels.reduce(
    (total, value, index) => total + Math.abs(value - otherPixels[index]),
    0,
  );
  return sum / pixels.length;
}

test('each thumbnail in the atlas shows the picture of its food', async () => {
  const atlas = await openImage('thumbnails.webp').raw().toBuffer({ resolveWithObject: true });

  const staleIds = [];
  for (const [id, { x, y, width, height }] of THUMBNAIL_RECTS) {
    const [pixels, expectedPixels] = await Promise.all([
      sharp(atlas.data, { raw: atlas.info })
        .extract({ left: x, top: y, width, height })
        .raw()
        .toBuffer(),
      openImage(`images/${id}.webp`).resize(width).raw().toBuffer(),
    ]);
    if (getMeanDifference(pixels, expectedPixels) > MAX_MEAN_DIFFERENCE) staleIds.push(id);
  }

  expect(staleIds).toEqual([]);
}, 60_000);
