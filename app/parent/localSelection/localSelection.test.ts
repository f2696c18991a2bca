import { syncClients } from '../../../dev/demo/setUpFamily';
import { DINNER, getOpenMenuTitle, readPlates } from '../../../test/meals';
import { createTestFamily } from '../../../test/testFamily';
import { getSavedMenus } from '../menus/savedMenus';
import { sendMenu } from '../menus/sendMenu';
import { startLocalSelection, submitLocalChoice } from './localSelection';

async function queueSavedMenu(mealDay = 'today') {
  const family = await createTestFamily({ savedMenus: [DINNER] });
  const [template] = getSavedMenus(family.parent.store);
  family.phone.services.network.setOffline(true);
  await sendMenu(family.parent, template, mealDay);
  return { ...family, template };
}

async function reconnectPhone(family) {
  family.phone.services.network.setOffline(false);
  await syncClients(family);
}

test('a queued menu that is chosen on the phone never reaches the tablet', async () => {
  const family = await queueSavedMenu();

  await startLocalSelection(family.parent, family.template, 'today');
  await reconnectPhone(family);

  expect(getOpenMenuTitle(family.child)).toBeNull();
});

test('choosing from an edited menu takes its outdated copy back', async () => {
  const family = await queueSavedMenu();

  await startLocalSelection(family.parent, { ...family.template, title: 'Edited' }, 'today');
  await reconnectPhone(family);

  expect(getOpenMenuTitle(family.child)).toBeNull();
});

test('a menu sent for tomorrow keeps its date when it is chosen on the phone', async () => {
  const { parent, template } = await queueSavedMenu('tomorrow');

  await startLocalSelection(parent, template, 'today');
  await submitLocalChoice(parent, []);

  expect(await readPlates(parent)).toMatchObject([{ menu: { mealDate: '2027-01-13' } }]);
});
