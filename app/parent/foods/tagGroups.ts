import {
  FLAVORS,
  FOOD_COLORS,
  TEMPERATURES,
  TEXTURES,
  type Flavor,
  type FoodColor,
  type FoodTags,
  type Temperature,
  type Texture,
} from '@child-meal-menu/contracts/tags';

/** No value belongs to two groups. */
export type Tag = Texture | Temperature | Flavor | FoodColor;

export interface TagGroup {
  /** The field of a food that holds this group's tags. */
  id: keyof FoodTags;
  label: string;
  tags: readonly Tag[];
}

export const TAG_GROUPS: readonly TagGroup[] = [
  { id: 'textures', label: 'Texture', tags: TEXTURES },
  { id: 'temperature', label: 'Temperature', tags: TEMPERATURES },
  { id: 'flavors', label: 'Flavor', tags: FLAVORS },
  { id: 'color', label: 'Color', tags: FOOD_COLORS },
];

/** Returns the tags that food has in one group; none if the group is untagged. */
export function getGroupTags(food: FoodTags, groupId: TagGroup['id']): readonly Tag[] {
  const value = food[groupId];
  return typeof value === 'string' ? [value] : (value ?? []);
}

export function getFoodTags(food: FoodTags): Tag[] {
  return [...food.textures, food.temperature, ...food.flavors, food.color].filter(
    (tag) => tag !== null,
  );
}

export function toggleTag(tags: readonly Tag[], tag: Tag): Tag[] {
  return tags.includes(tag) ? tags.filter((otherTag) => otherTag !== tag) : [...tags, tag];
}
