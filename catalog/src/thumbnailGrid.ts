export const THUMBNAIL_SIZE_PX = 72;
export const ATLAS_COLUMN_COUNT = 18;
