import { buildMenuContent } from '../../../dev/demo/seedKitchen';
import { chooseFoods, syncClients } from '../../../dev/demo/setUpFamily';
import { DINNER, sendTitledMenu } from '../../../test/meals';
import { createTestFamily } from '../../../test/testFamily';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { editPlate } from '../journal/editPlates';
import { getPlateKey } from '../journal/plate';
import { reopenMenu } from '../menus/reopenMenu';
import { sendMenu } from '../menus/sendMenu';
import { getHomeView } from './homeView';

const ANSWERED_SETUP = { sentMenu: DINNER, chosenFoodIds: ['toast'] };
const UNTIL_MORNING_MS = 14 * HOUR_MS;

function getView({ parent, clock }, elapsedMs = 0) {
  return getHomeView(parent.store, clock.now() + elapsedMs);
}

test.each([
  ['idle', {}],
  ['noTablet', { stage: 'signedIn', sentMenu: DINNER }],
  ['opened', { sentMenu: DINNER }],
  ['done', ANSWERED_SETUP],
  ['nothingChosen', { sentMenu: DINNER, chosenFoodIds: [] }],
])('the status is %s for %j', async (expectedStatus, setup) => {
  expect(getView(await createTestFamily(setup)).status).toBe(expectedStatus);
});

test('unprepared choices stay when a newer menu is sent', async () => {
  const family = await createTestFamily(ANSWERED_SETUP);

  await sendTitledMenu(family.parent, 'Newer');

  expect(getView(family).unpreparedPlates).toMatchObject([{ menu: { title: 'Dinner' } }]);
});

test('prepared choices leave when a newer menu is sent', async () => {
  const family = await createTestFamily(ANSWERED_SETUP);
  const plateKey = getPlateKey(getView(family).latestPlate);
  await editPlate(family.parent.store, plateKey, () => ({ preparedFoodIds: ['toast'] }));

  await sendTitledMenu(family.parent, 'Newer');

  expect(getView(family).unpreparedPlates).toEqual([]);
});

test('an unanswered menu leaves once its meal date has passed', async () => {
  const family = await createTestFamily({ sentMenu: DINNER });

  expect(getView(family, UNTIL_MORNING_MS).status).toBe('idle');
});

test.each([
  [119, 'offline'],
  [121, 'stale'],
])('a Send queued for %i minutes has the status %s', async (minuteCount, expectedStatus) => {
  const family = await createTestFamily({ stage: 'signedIn', savedMenus: [DINNER] });
  family.phone.services.network.setOffline(true);

  await sendTitledMenu(family.parent, 'Queued');

  expect(getView(family, minuteCount * MINUTE_MS).status).toBe(expectedStatus);
});

test('choices leave once their meal date has passed', async () => {
  const family = await createTestFamily(ANSWERED_SETUP);

  expect(getView(family, UNTIL_MORNING_MS).status).toBe('idle');
});

test('a lunchbox chosen tonight is still there in the morning', async () => {
  const family = await createTestFamily({ savedMenus: [DINNER] });
  await sendMenu(family.parent, buildMenuContent({ ...DINNER, title: 'Lunchbox' }), 'tomorrow');
  await chooseFoods(family.child, ['toast']);
  await syncClients(family);

  expect(getView(family, UNTIL_MORNING_MS).latestPlate.menu.title).toBe('Lunchbox');
});

test('a reopened meal hides its earlier answer', async () => {
  const family = await createTestFamily(ANSWERED_SETUP);

  await reopenMenu(family.parent, getView(family).latestPlate.menu);

  expect(getView(family)).toMatchObject({ latestPlate: null, unpreparedPlates: [] });
});
