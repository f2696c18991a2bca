import { buildFood } from '../../../test/builders';
import { createTestFamily } from '../../../test/testFamily';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { getSavedMenus } from './savedMenus';
import { sendMenu } from './sendMenu';
import { getCurrentMenu } from './sentMenus';

const SAVED_MENU = {
  title: 'Dinner',
  sections: [
    { name: 'Main', foodIds: ['toast'] },
    { name: 'Drink', foodIds: ['milk'] },
  ],
};

async function sendSavedMenu({ outOfStockIds = [], ...setup }) {
  const { parent, clock } = await createTestFamily({ savedMenus: [SAVED_MENU], ...setup });
  await parent.store.write((transaction) => {
    for (const foodId of outOfStockIds) {
      const item = transaction.getRecord(KITCHEN_ITEMS, foodId);
      transaction.setRecord(KITCHEN_ITEMS, { ...item, isOutOfStock: true });
    }
  });
  const result = await sendMenu(parent, getSavedMenus(parent.store)[0], 'today');
  const sections = getCurrentMenu(parent.store, clock.now())?.menu.sections ?? [];
  return { result, sectionNames: sections.map((section) => section.name) };
}

test('a section whose foods are all out for now is dropped', async () => {
  expect(await sendSavedMenu({ outOfStockIds: ['milk'] })).toEqual({
    result: 'queued',
    sectionNames: ['Main'],
  });
});

test('a menu whose foods are all out for now is not sent', async () => {
  expect(await sendSavedMenu({ outOfStockIds: ['toast', 'milk'] })).toEqual({
    result: 'empty',
    sectionNames: [],
  });
});

test('a saved menu with foods past the free limit is sent whole after expiry', async () => {
  const foods = Array.from({ length: 20 }, (_, index) => buildFood({ name: `Food ${index}` }));

  expect(await sendSavedMenu({ foods, subscription: 'expired' })).toEqual({
    result: 'queued',
    sectionNames: ['Main', 'Drink'],
  });
});
