import atlas from '../thumbnails.webp';
import { LIBRARY_IMAGES } from './images';
import { ATLAS_COLUMN_COUNT, THUMBNAIL_SIZE_PX } from './thumbnailGrid';

/** One image that holds a thumbnail of each of LIBRARY_IMAGES, in order, row by row. */
export const THUMBNAIL_ATLAS: number = atlas;

/** The area of each thumbnail in THUMBNAIL_ATLAS, by library id. */
export const THUMBNAIL_RECTS = new Map(
  [...LIBRARY_IMAGES.keys()].map((libraryId, index) => [
    libraryId,
    {
      x: (index % ATLAS_COLUMN_COUNT) * THUMBNAIL_SIZE_PX,
      y: Math.floor(index / ATLAS_COLUMN_COUNT) * THUMBNAIL_SIZE_PX,
      width: THUMBNAIL_SIZE_PX,
      height: THUMBNAIL_SIZE_PX,
    },
  ]),
);
