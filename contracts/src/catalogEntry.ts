import * as v from 'valibot';
import { FoodSchema } from './food';

const { id, name, textures, temperature, flavors, color, tileColor } = FoodSchema.entries;

/** One element of catalog/foods/<category>.json. Every tag group is required. */
export const CatalogEntrySchema = v.strictObject({
  id,
  name,
  synonyms: v.array(name),
  textures: v.pipe(textures, v.nonEmpty()),
  temperature: v.unwrap(temperature),
  flavors: v.pipe(flavors, v.nonEmpty()),
  color: v.unwrap(color),
  tileColor,
});
export type CatalogEntry = v.InferOutput<typeof CatalogEntrySchema>;
