import { FoodIdSchema, FoodSchema } from '@child-meal-menu/contracts/food';
import { TimestampSchema } from '@child-meal-menu/contracts/primitives';
import * as v from 'valibot';
import type { Table } from '../../storage/definitions';

/** food is the parent's own copy: a library update never changes a food that the child knows. */
export const KitchenItemSchema = v.object({
  /** The id of food. */
  id: FoodIdSchema,
  food: FoodSchema,
  addedAt: TimestampSchema,
  isOutOfStock: v.boolean(),
});
export type KitchenItem = v.InferOutput<typeof KitchenItemSchema>;

export const KITCHEN_ITEMS: Table<KitchenItem> = { id: 'kitchenItems' };
