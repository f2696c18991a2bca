import * as v from 'valibot';
import { UuidSchema } from './primitives';
import { FoodTagsSchema } from './tags';
import { createOptionalTextSchema, createRequiredTextSchema } from './text';

const MAX_FOOD_NAME_LENGTH = 60;
export const MAX_SERVING_NOTE_LENGTH = 120;

export const TILE_COLORS = ['cream', 'mint', 'sky', 'rose', 'lilac'] as const;
export type TileColor = (typeof TILE_COLORS)[number];

/** A library id such as apple-slices, or the UUID of a custom food. */
export const FoodIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,60}$/));

export const FoodImageSchema = v.variant('type', [
  v.object({ type: v.literal('library'), libraryId: FoodIdSchema }),
  v.object({ type: v.literal('photo'), photoId: UuidSchema }),
  v.object({ type: v.literal('initials') }),
]);
export type FoodImage = v.InferOutput<typeof FoodImageSchema>;

/** A complete description of a food. Menus and plates store copies, so later edits leave them unchanged. */
export const FoodSchema = v.object({
  id: FoodIdSchema,
  name: createRequiredTextSchema(MAX_FOOD_NAME_LENGTH, 'Type a name for this food.'),
  servingNote: createOptionalTextSchema(MAX_SERVING_NOTE_LENGTH),
  image: FoodImageSchema,
  tileColor: v.picklist(TILE_COLORS),
  ...FoodTagsSchema.entries,
});
export type Food = v.InferOutput<typeof FoodSchema>;

/** Returns the distinct ids of the photos that foods refer to. */
export function getPhotoIds(foods: Food[]): string[] {
  const photoIds = foods.flatMap(({ image }) => (image.type === 'photo' ? [image.photoId] : []));
  return [...new Set(photoIds)];
}
