export const PHOTO_SIZE_PX = 1024;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 25_000_000;
export const MAX_FAMILY_PHOTO_COUNT = 500;

/** PUT takes the raw bytes as application/octet-stream. GET returns a JPEG, to its family only. */
export function getPhotoUrlPath(photoId: string): string {
  return `/images/${photoId}`;
}

/** Public. Serves a tablet whose build lacks the picture. */
export function getLibraryImageUrlPath(libraryId: string): string {
  return `/library/${libraryId}.webp`;
}
