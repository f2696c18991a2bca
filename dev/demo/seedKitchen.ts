import { findLibraryEntry } from '@child-meal-menu/catalog/library';
import { FoodSchema, type Food } from '@child-meal-menu/contracts/food';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { KITCHEN_ITEMS } from '../../app/parent/kitchen/kitchenItems';
import { MENU_TEMPLATES, type MenuContent } from '../../app/parent/menus/menuTemplates';
import type { ParentClient } from '../../app/parent/parentClient';
import type { FamilySetup, FoodSetup, MenuSetup } from './FamilySetup';

export function buildMenuContent({ title, slot = 'dinner', sections }: MenuSetup): MenuContent {
  return {
    title,
    slot,
    sections: sections.map((section) => ({ id: createUuid(), pickLimit: 1, ...section })),
  };
}

/** Writes the foods, oldest first, and the saved menus, newest first. */
export function seedKitchen({ store, services }: ParentClient, setup: FamilySetup): Promise<void> {
  const now = services.clock.now();
  const foods = listKitchenFoods(setup);
  return store.write((transaction) => {
    foods.forEach((food, index) => {
      const addedAt = now - foods.length + index;
      transaction.setRecord(KITCHEN_ITEMS, { id: food.id, food, addedAt, isOutOfStock: false });
    });
    setup.savedMenus?.forEach((menu, index) => {
      const template = { id: createUuid(), ...buildMenuContent(menu), updatedAt: now - index };
      transaction.setRecord(MENU_TEMPLATES, template);
    });
  });
}

export function listKitchenFoods({ foods = [], savedMenus = [], sentMenu }: FamilySetup): Food[] {
  const listedFoods = foods.map(buildKitchenFood);
  const sections = [...savedMenus, sentMenu].flatMap((menu) => menu?.sections ?? []);
  const unlistedIds = new Set(sections.flatMap((section) => section.foodIds));
  listedFoods.forEach((food) => unlistedIds.delete(food.id));
  return [...listedFoods, ...[...unlistedIds].map(buildKitchenFood)];
}

function buildKitchenFood(setup: FoodSetup): Food {
  const fields = typeof setup === 'string' ? { id: setup } : setup;
  const result = v.safeParse(FoodSchema, { ...findLibraryEntry(fields.id)?.food, ...fields });
  if (!result.success) {
    throw new Error(
      `Food ${fields.id} must be in the library or complete: ${v.summarize(result.issues)}`,
    );
  }
  return result.output;
}
