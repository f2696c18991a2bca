import { syncClients } from '../../../dev/demo/setUpFamily';
import { DINNER, sendTitledMenu } from '../../../test/meals';
import { addParentPhone, createTestFamily } from '../../../test/testFamily';
import { getRecentMenus } from './recentMenus';

function getRecentTitles({ store }, mealDate = '2027-01-12') {
  return getRecentMenus(store, mealDate).map((menu) => menu.title);
}

test('menus with the same foods are listed once, under the newest title', async () => {
  const family = await createTestFamily({ sentMenu: DINNER });
  await sendTitledMenu(family.parent, 'Supper');
  await syncClients(family);

  expect(getRecentTitles(family.parent)).toEqual(['Supper']);
});

test('a saved menu is not repeated as a recent one', async () => {
  const { parent } = await createTestFamily({ savedMenus: [DINNER], sentMenu: DINNER });

  expect(getRecentTitles(parent)).toEqual([]);
});

test('a default title follows the day that the menu is sent again', async () => {
  const { parent } = await createTestFamily({ sentMenu: { ...DINNER, title: 'Tuesday dinner' } });

  expect(getRecentTitles(parent, '2027-01-15')).toEqual(['Friday dinner']);
});

test('a menu with no food in the kitchen of this phone is not listed', async () => {
  const { parent } = await addParentPhone(await createTestFamily({ sentMenu: DINNER }));
  await parent.syncNow();

  expect(getRecentTitles(parent)).toEqual([]);
});
