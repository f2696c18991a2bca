import * as v from 'valibot';

export const TEXTURES = ['crunchy', 'crispy', 'soft', 'smooth', 'chewy', 'mixed'] as const;
export const TEMPERATURES = ['hot', 'warm', 'room', 'cold'] as const;
export const FLAVORS = ['sweet', 'salty', 'savory', 'sour', 'bitter', 'mild', 'spicy'] as const;
export const FOOD_COLORS = [
  'white',
  'beige',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'green',
  'brown',
  'black',
  'multicolor',
] as const;

export type Texture = (typeof TEXTURES)[number];
export type Temperature = (typeof TEMPERATURES)[number];
export type Flavor = (typeof FLAVORS)[number];
export type FoodColor = (typeof FOOD_COLORS)[number];

/** A custom food may leave any group untagged: an empty array or null. */
export const FoodTagsSchema = v.object({
  textures: v.pipe(v.array(v.picklist(TEXTURES)), v.maxLength(TEXTURES.length)),
  temperature: v.nullable(v.picklist(TEMPERATURES)),
  flavors: v.pipe(v.array(v.picklist(FLAVORS)), v.maxLength(FLAVORS.length)),
  color: v.nullable(v.picklist(FOOD_COLORS)),
});
export type FoodTags = v.InferOutput<typeof FoodTagsSchema>;
