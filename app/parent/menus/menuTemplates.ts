import { FoodIdSchema } from '@child-meal-menu/contracts/food';
import {
  MAX_SECTION_COUNT,
  MAX_SECTION_FOOD_COUNT,
  MenuSchema,
  SectionSchema,
} from '@child-meal-menu/contracts/menu';
import { TimestampSchema, UuidSchema } from '@child-meal-menu/contracts/primitives';
import * as v from 'valibot';
import type { Table } from '../../storage/definitions';

const TemplateSectionSchema = v.object({
  ...v.omit(SectionSchema, ['foods']).entries,
  foodIds: v.pipe(v.array(FoodIdSchema), v.maxLength(MAX_SECTION_FOOD_COUNT)),
});
export type TemplateSection = v.InferOutput<typeof TemplateSectionSchema>;

/** A saved menu. It refers to kitchen foods by id, so it follows their edits. */
export const MenuTemplateSchema = v.object({
  id: UuidSchema,
  title: MenuSchema.entries.title,
  slot: MenuSchema.entries.slot,
  sections: v.pipe(v.array(TemplateSectionSchema), v.maxLength(MAX_SECTION_COUNT)),
  updatedAt: TimestampSchema,
});
export type MenuTemplate = v.InferOutput<typeof MenuTemplateSchema>;

/** What a draft, a saved menu and a recent menu have in common. */
export type MenuContent = Pick<MenuTemplate, 'title' | 'slot' | 'sections'>;

export const MENU_TEMPLATES: Table<MenuTemplate> = { id: 'menuTemplates' };

export function isSameContent(left: MenuContent, right: MenuContent): boolean {
  return serializeContent(left) === serializeContent(right);
}

function serializeContent({ title, slot, sections }: MenuContent): string {
  const sectionFields = sections.map(({ name, pickLimit, foodIds }) => [name, pickLimit, foodIds]);
  return JSON.stringify([title, slot, sectionFields]);
}
