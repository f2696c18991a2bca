import type { Menu } from '@child-meal-menu/contracts/menu';
import type { Reader } from '../../storage/definitions';
import { REJECTED_OPERATION } from '../sync/parentOutbox';
import { getKitchenItems } from './composeMenu';
import { getDefaultTitle, hasDefaultTitle } from './menuDefaults';
import { MENU_TEMPLATES, type MenuContent, type MenuTemplate } from './menuTemplates';
import { getSentMenus } from './sentMenus';

const MAX_RECENT_MENU_COUNT = 3;

export interface RecentMenu extends MenuContent {
  id: string;
  /** A default title names a weekday, so it follows the date that the menu is sent for. */
  hasDefaultTitle: boolean;
}

export type ListedMenu = MenuTemplate | RecentMenu;

export function isSavedMenu(menu: ListedMenu): menu is MenuTemplate {
  return 'updatedAt' in menu;
}

/** Returns the latest menus that can be sent again, without repeats of each other or of a saved menu. */
export function getRecentMenus(reader: Reader, mealDate: string): RecentMenu[] {
  const savedMenus = reader.getRecords(MENU_TEMPLATES);
  const savedTitles = new Set(savedMenus.map((menu) => menu.title));
  const listedFoodKeys = new Set(savedMenus.map((menu) => getFoodKey(reader, menu)));
  const recentMenus: RecentMenu[] = [];
  for (const menu of getPastMenus(reader)) {
    if (recentMenus.length === MAX_RECENT_MENU_COUNT) break;
    const recentMenu = createRecentMenu(menu);
    const foodKey = getFoodKey(reader, recentMenu);
    if (foodKey === '' || listedFoodKeys.has(foodKey) || savedTitles.has(menu.title)) continue;
    listedFoodKeys.add(foodKey);
    recentMenus.push(retitleForDate(recentMenu, mealDate));
  }
  return recentMenus;
}

export function retitleForDate<Listed extends ListedMenu>(menu: Listed, mealDate: string): Listed {
  if (isSavedMenu(menu) || !menu.hasDefaultTitle) return menu;
  return { ...menu, title: getDefaultTitle(menu.slot, mealDate) };
}

/** A rejected Send comes first, so that the parent does not have to build it again. */
function getPastMenus(reader: Reader): Menu[] {
  const menus = getSentMenus(reader).map(({ menu }) => menu);
  const rejectedOperation = reader.getValue(REJECTED_OPERATION)?.operation;
  return rejectedOperation?.type === 'sendMenu' ? [rejectedOperation.menu, ...menus] : menus;
}

function createRecentMenu(menu: Menu): RecentMenu {
  const { id, title, slot, sections } = menu;
  return {
    id,
    title,
    slot,
    sections: sections.map(({ foods, ...section }) => ({
      ...section,
      foodIds: foods.map((food) => food.id),
    })),
    hasDefaultTitle: hasDefaultTitle(menu),
  };
}

/** Equal for menus with the same kitchen foods, and empty for a menu with none. */
function getFoodKey(reader: Reader, content: MenuContent): string {
  return getKitchenItems(reader, content.sections)
    .map((item) => item.id)
    .sort()
    .join();
}
