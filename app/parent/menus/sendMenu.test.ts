import { buildFood } from '../../../test/builders';
import { DINNER, sendTitledMenu } from '../../../test/meals';
import { createTestFamily } from '../../../test/testFamily';
import { DAY_MS } from '../../time/durations';
import { setOutOfStock } from '../kitchen/updateKitchenFood';
import { getSavedMenus } from './savedMenus';
import { confirmStaleSend, sendMenu } from './sendMenu';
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
  for (const foodId of outOfStockIds) await setOutOfStock(parent.store, foodId, true);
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

test('a default title follows a stale Send that is confirmed on a later day', async () => {
  const { phone, parent, clock } = await createTestFamily({ savedMenus: [DINNER] });
  phone.services.network.setOffline(true);
  await sendTitledMenu(parent, 'Tuesday dinner');
  clock.advanceTime(DAY_MS);

  await confirmStaleSend(parent);

  expect(getCurrentMenu(parent.store, clock.now()).menu.title).toBe('Wednesday dinner');
});
