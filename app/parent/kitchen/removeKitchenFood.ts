import { MAX_SECTION_FOOD_COUNT } from '@child-meal-menu/contracts/menu';
import type { Reader } from '../../storage/definitions';
import type { Store } from '../../storage/store';
import { MENU_TEMPLATES, type MenuTemplate } from '../menus/menuTemplates';
import { KITCHEN_ITEMS, type KitchenItem } from './kitchenItems';

/** A kitchen item and the saved menus that held it, as they were before its removal. */
export interface RemovedFood {
  item: KitchenItem;
  templates: MenuTemplate[];
}

export function findTemplatesWithFood(reader: Reader, foodId: string): MenuTemplate[] {
  return reader
    .getRecords(MENU_TEMPLATES)
    .filter(({ sections }) => sections.some((section) => section.foodIds.includes(foodId)))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Removes item from the kitchen and from saved menus. Sent menus and plates keep their copies. */
export function removeKitchenFood(store: Store, item: KitchenItem): Promise<RemovedFood> {
  return store.write((transaction) => {
    const templates = findTemplatesWithFood(transaction, item.id);
    transaction.deleteRecord(KITCHEN_ITEMS, item.id);
    for (const template of templates) {
      const sections = template.sections.map((section) => ({
        ...section,
        foodIds: section.foodIds.filter((foodId) => foodId !== item.id),
      }));
      transaction.setRecord(MENU_TEMPLATES, { ...template, sections });
    }
    return { item, templates };
  });
}

/** Undoes a removal, and keeps any other change that was made to the saved menus since. */
export function restoreKitchenFood(store: Store, { item, templates }: RemovedFood): Promise<void> {
  return store.write((transaction) => {
    transaction.setRecord(KITCHEN_ITEMS, item);
    for (const previousTemplate of templates) {
      const template = transaction.getRecord(MENU_TEMPLATES, previousTemplate.id);
      if (!template) continue;
      const sections = template.sections.map((section) => {
        const previousSection = previousTemplate.sections.find(({ id }) => id === section.id);
        const index = previousSection?.foodIds.indexOf(item.id) ?? -1;
        if (index === -1) return section;
        return { ...section, foodIds: insertFoodId(section.foodIds, item.id, index) };
      });
      transaction.setRecord(MENU_TEMPLATES, { ...template, sections });
    }
  });
}

function insertFoodId(foodIds: string[], foodId: string, index: number): string[] {
  if (foodIds.includes(foodId) || foodIds.length >= MAX_SECTION_FOOD_COUNT) return foodIds;
  return [...foodIds.slice(0, index), foodId, ...foodIds.slice(index)];
}
