import { MAX_SECTION_COUNT } from '@child-meal-menu/contracts/menu';
import { v4 as createUuid } from 'uuid';
import type { TemplateSection } from './menuTemplates';

const SUGGESTED_NAMES = ['Main', 'Side', 'Drink', 'Dessert', 'Snack', 'Extra'];

/** Appends an empty section with the first suggested name that is not in use. */
export function addSection(sections: TemplateSection[]): TemplateSection[] {
  const usedNames = sections.map((section) => section.name.trim().toLowerCase());
  const name = SUGGESTED_NAMES.find((suggestion) => !usedNames.includes(suggestion.toLowerCase()));
  if (!name) return sections;
  const section = { id: createUuid(), name, pickLimit: 1, foodIds: [] };
  return insertSection(sections, section, sections.length);
}

/** Returns sections unchanged at MAX_SECTION_COUNT. */
export function insertSection(
  sections: TemplateSection[],
  section: TemplateSection,
  index: number,
): TemplateSection[] {
  if (sections.length >= MAX_SECTION_COUNT) return sections;
  return [...sections.slice(0, index), section, ...sections.slice(index)];
}

export function changeSection(
  sections: TemplateSection[],
  sectionId: string,
  changes: Partial<TemplateSection>,
): TemplateSection[] {
  return sections.map((section) =>
    section.id === sectionId ? { ...section, ...changes } : section,
  );
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  const movedItems = result.splice(fromIndex, 1);
  result.splice(toIndex, 0, ...movedItems);
  return result;
}
