import { getLibraryFood } from '@child-meal-menu/catalog/library';
import { randomUUID } from 'node:crypto';
import { chooseFoods, syncClients } from '../../../dev/demo/setUpFamily';
import { readPlates, sendTitledMenu } from '../../../test/meals';
import { createTestFamily } from '../../../test/testFamily';
import { MENU_TEMPLATES } from '../menus/menuTemplates';
import { KITCHEN_ITEMS } from './kitchenItems';
import { removeKitchenFood, restoreKitchenFood } from './removeKitchenFood';
import { saveFoodOverride } from './updateKitchenFood';

const savedMenus = [
  { title: 'Dinner', sections: [{ name: 'Main', foodIds: ['peas', 'toast', 'milk'] }] },
  { title: 'Lunch', sections: [{ name: 'Main', foodIds: ['toast', 'crackers'] }] },
];

function getSavedFoodIds(store) {
  const templates = store.getRecords(MENU_TEMPLATES);
  return Object.fromEntries(templates.map(({ title, sections }) => [title, sections[0].foodIds]));
}

function removeToast(store) {
  return removeKitchenFood(store, store.getRecord(KITCHEN_ITEMS, 'toast'));
}

async function createStoreWithFivePlates() {
  const family = await createTestFamily({ savedMenus });
  for (let index = 0; index < 5; index += 1) {
    await sendTitledMenu(family.parent, `Meal ${index}`);
    await syncClients(family);
    await chooseFoods(family.child, ['toast']);
    await syncClients(family);
  }
  const { store } = family.parent;
  const plates = structuredClone(await readPlates({ store }));
  expect(plates).toHaveLength(5);
  return { store, plates };
}

test('removing a food takes it off every saved menu', async () => {
  const { store } = (await createTestFamily({ savedMenus })).parent;

  await removeToast(store);

  expect(getSavedFoodIds(store)).toEqual({ Dinner: ['peas', 'milk'], Lunch: ['crackers'] });
});

test('restoring a food returns it to its positions in saved menus', async () => {
  const { store } = (await createTestFamily({ savedMenus })).parent;

  await restoreKitchenFood(store, await removeToast(store));

  expect(getSavedFoodIds(store)).toEqual({
    Dinner: ['peas', 'toast', 'milk'],
    Lunch: ['toast', 'crackers'],
  });
});

test('restoring a food returns its photo and tags', async () => {
  const toast = {
    id: 'toast',
    image: { type: 'photo', photoId: randomUUID() },
    textures: ['chewy'],
  };
  const { store } = (await createTestFamily({ foods: [toast] })).parent;

  await restoreKitchenFood(store, await removeToast(store));

  expect(store.getRecord(KITCHEN_ITEMS, 'toast').food).toMatchObject(toast);
});

test('restoring a food does not bring back a saved menu that was deleted since', async () => {
  const { store } = (await createTestFamily({ savedMenus })).parent;
  const removedFood = await removeToast(store);
  const dinner = removedFood.templates.find(({ title }) => title === 'Dinner');
  await store.write((transaction) => transaction.deleteRecord(MENU_TEMPLATES, dinner.id));

  await restoreKitchenFood(store, removedFood);

  expect(getSavedFoodIds(store)).toEqual({ Lunch: ['toast', 'crackers'] });
});

test('removing a food leaves its plates unchanged', async () => {
  const { store, plates } = await createStoreWithFivePlates();

  await removeToast(store);

  expect(await readPlates({ store })).toEqual(plates);
});

test('retagging a food leaves its plates unchanged', async () => {
  const { store, plates } = await createStoreWithFivePlates();

  await saveFoodOverride(store, 'toast', { ...getLibraryFood('toast'), textures: ['smooth'] });

  expect(await readPlates({ store })).toEqual(plates);
});
