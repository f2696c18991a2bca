import { getChosenFoods } from '@child-meal-menu/contracts/menu';
import type { ChildClient } from '../app/child/childClient';
import { OPEN_MENU } from '../app/child/childState';
import { getPlateTable, JOURNAL_MONTHS } from '../app/parent/journal/journalTables';
import { comparePlates } from '../app/parent/journal/plate';
import { sendMenu } from '../app/parent/menus/sendMenu';
import { getSentMenus } from '../app/parent/menus/sentMenus';
import type { ParentClient } from '../app/parent/parentClient';
import { buildMenuContent } from '../dev/demo/seedKitchen';

/** A menu for a FamilySetup's sentMenu or savedMenus. */
export const DINNER = {
  title: 'Dinner',
  sections: [{ name: 'Main', pickLimit: 2, foodIds: ['toast', 'peas', 'milk'] }],
};

/** Sends the foods of DINNER, which must be in the kitchen, under title. */
export function sendTitledMenu(parent: ParentClient, title: string) {
  return sendMenu(parent, buildMenuContent({ ...DINNER, title }), 'today');
}

export function getOpenMenuTitle(child: ChildClient) {
  return child.store.getValue(OPEN_MENU)?.menu.title ?? null;
}

export function getStatusByTitle(parent: ParentClient) {
  return Object.fromEntries(
    getSentMenus(parent.store).map(({ menu, status }) => [menu.title, status]),
  );
}

export async function readPlates({ store }: ParentClient) {
  const months = store.getRecords(JOURNAL_MONTHS);
  const plateLists = await Promise.all(months.map(({ id }) => store.scanTable(getPlateTable(id))));
  return plateLists.flat().sort(comparePlates);
}

/** Returns the chosen food ids of each Plate. */
export async function readChosenFoodIds(parent: ParentClient) {
  const plates = await readPlates(parent);
  return plates.map(({ menu, choice }) =>
    getChosenFoods(menu, choice.selections).map(({ id }) => id),
  );
}
