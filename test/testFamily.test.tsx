import { screen } from '@testing-library/react-native';
import { KITCHEN_ITEMS } from '../app/parent/kitchen/kitchenItems';
import { getSentMenus } from '../app/parent/menus/sentMenus';
import { DEMO_FAMILY } from '../dev/demo/demoFamily';
import { renderApp } from './renderApp';
import { restartDevice } from './testDevice';
import { addParentPhone, createTestFamily } from './testFamily';

test('the demo family has 12 kitchen foods after a restart', async () => {
  const { phone } = await createTestFamily(DEMO_FAMILY);

  const parent = await restartDevice(phone);

  expect(parent.store.getRecords(KITCHEN_ITEMS)).toHaveLength(12);
});

test('a setup with chosenFoodIds ends with the menu done on the phone', async () => {
  const sentMenu = { title: 'Dinner', sections: [{ name: 'Main', foodIds: ['toast', 'peas'] }] };

  const { parent } = await createTestFamily({ sentMenu, chosenFoodIds: ['toast'] });

  expect(getSentMenus(parent.store)).toMatchObject([{ status: 'done' }]);
});

test('addParentPhone joins the same family', async () => {
  const family = await createTestFamily({ stage: 'signedIn' });

  const { parent } = await addParentPhone(family);

  expect(parent.familyId).toBe(family.parent.familyId);
});

test('a rendered phone stays signed in after a restart', async () => {
  const { phone } = await createTestFamily();
  await renderApp(phone);
  await screen.findByRole('tab', { name: 'Kitchen' });

  await renderApp(phone);

  expect(await screen.findByRole('tab', { name: 'Kitchen' })).toBeOnTheScreen();
});
