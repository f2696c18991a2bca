import { FoodSchema, TILE_COLORS, type Food } from '@child-meal-menu/contracts/food';
import { FoodTagsSchema, type FoodTags } from '@child-meal-menu/contracts/tags';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { toggleTag, type Tag, type TagGroup } from '../foods/tagGroups';

const FoodOverrideSchema = v.omit(FoodSchema, ['id']);

/** The fields of a kitchen food that the parent can set. */
export type FoodOverride = v.InferOutput<typeof FoodOverrideSchema>;

type ValidationResult =
  | { status: 'valid'; override: FoodOverride }
  | { status: 'invalid'; errors: { name?: string; servingNote?: string } };

export function validateFoodOverride(fields: FoodOverride): ValidationResult {
  const result = v.safeParse(FoodOverrideSchema, fields);
  if (result.success) return { status: 'valid', override: result.output };
  const { nested } = v.flatten<typeof FoodOverrideSchema>(result.issues);
  return {
    status: 'invalid',
    errors: { name: nested?.name?.[0], servingNote: nested?.servingNote?.[0] },
  };
}

/** Returns an untagged food. itemCount rotates the tile color, so that consecutive foods differ. */
export function createCustomFood(name: string, itemCount: number): Food {
  return {
    id: createUuid(),
    name: name.charAt(0).toUpperCase() + name.slice(1),
    servingNote: '',
    image: { type: 'initials' },
    tileColor: TILE_COLORS[itemCount % TILE_COLORS.length] ?? 'cream',
    textures: [],
    temperature: null,
    flavors: [],
    color: null,
  };
}

/** A food has one temperature and one color, so a new tag of those groups replaces the old one. */
export function toggleFoodTag(food: FoodTags, groupId: TagGroup['id'], tag: Tag): FoodTags {
  const value = food[groupId];
  const singleValue = value === tag ? null : tag;
  const nextValue = Array.isArray(value) ? toggleTag(value, tag) : singleValue;
  return v.parse(FoodTagsSchema, { ...food, [groupId]: nextValue });
}
