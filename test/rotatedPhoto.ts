import sharp from 'sharp';

/**
 * A JPEG as a phone held upright saves it: landscape pixels, EXIF orientation 6 and GPS tags.
 * Upright it is 1000 x 2000, with a red top half and a blue bottom half.
 */
export function buildRotatedPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 1000, height: 1000, channels: 3, background: 'red' } })
    .extend({ right: 1000, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export const UPRIGHT_PHOTO = { width: 512, height: 1024, isTopRed: true, hasExif: false };

/** Describes the stored pixels of a copy of that photo, for comparison with UPRIGHT_PHOTO. */
export async function describePhoto(bytes: Uint8Array) {
  const { width, height, exif } = await sharp(bytes).metadata();
  const topRightPixel = { left: width - 1, top: 0, width: 1, height: 1 };
  const [red, , blue] = await sharp(bytes).extract(topRightPixel).raw().toBuffer();
  return { width, height, isTopRed: red > blue, hasExif: exif !== undefined };
}
