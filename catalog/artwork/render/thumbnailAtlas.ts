import path from 'node:path';
import sharp from 'sharp';
import { ATLAS_COLUMN_COUNT, THUMBNAIL_SIZE_PX } from '../../src/thumbnailGrid';
import { CATALOG_DIRECTORY, getImagePath } from './catalogFiles';

const WEBP_QUALITY = 92;

/** Writes catalog/thumbnails.webp. foodIds must be in the order of LIBRARY_IMAGES. */
export async function writeThumbnailAtlas(foodIds: string[]): Promise<void> {
  const thumbnails = await Promise.all(
    foodIds.map((id) => sharp(getImagePath(id)).resize(THUMBNAIL_SIZE_PX).png().toBuffer()),
  );
  await sharp(thumbnails, { join: { across: ATLAS_COLUMN_COUNT, background: 'transparent' } })
    .webp({ quality: WEBP_QUALITY, smartSubsample: true })
    .toFile(path.join(CATALOG_DIRECTORY, 'thumbnails.webp'));
}
