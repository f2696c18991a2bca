import { MAX_PHOTO_PIXELS, PHOTO_SIZE_PX } from '@child-meal-menu/contracts/images';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';

/** sharp also reads SVG, GIF, TIFF and others, which no phone sends. */
const ALLOWED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 85;

/** Returns an upright JPEG with no metadata, at most PHOTO_SIZE_PX on each side. */
export async function encodePhoto(content: unknown): Promise<Buffer> {
  if (!Buffer.isBuffer(content) || content.length === 0) {
    rejectImage();
  }
  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(rejectImage);
  if (!ALLOWED_FORMATS.includes(format)) {
    rejectImage();
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    const message = `body must have at most ${MAX_PHOTO_PIXELS} pixels, received ${width} x ${height}`;
    throw new ApiError('image_too_large', message, { field: 'body' });
  }
  // The default, failOn warning, rejects the slightly irregular JPEGs of some phone cameras.
  return sharp(content, { failOn: 'error' })
    .autoOrient()
    .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectImage);
}

function rejectImage(): never {
  const message = 'body must be a complete JPEG, PNG or WebP, sent as application/octet-stream';
  throw new ApiError('image_invalid', message, { field: 'body' });
}
