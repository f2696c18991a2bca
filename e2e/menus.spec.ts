import { expect } from '@playwright/test';
import { buildJpeg } from '../test/server/buildImage';
import { fillCustomFood } from './fixtures/kitchenActions';
import { getButton, getHeading, getTile } from './fixtures/locators';
import {
  addFoods,
  getPrepareCheckboxes,
  openHistory,
  openTab,
  readMenuStatuses,
  submitFoods,
  tapRepeatedly,
} from './fixtures/menuActions';
import { LUNCHBOX, MORNINGS } from './fixtures/menuSetups';
import { test } from './fixtures/test';

const savedMenus = [MORNINGS, LUNCHBOX];

function getAlerts({ notifier }) {
  return notifier.messages.flatMap(({ payload }) => payload.aps.alert ?? []);
}

/** Drops the first response to a PUT of pathPattern, and delays every other response. */
async function addSlowLossyNetwork(device, pathPattern) {
  await device.addNetworkFault({
    effect: 'dropResponse',
    method: 'PUT',
    pathPattern,
    requestCount: 1,
  });
  await device.addNetworkFault({ effect: 'holdResponse' });
}

test('a menu from the builder shows on the tablet within 5 seconds', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ foods: ['toast', 'pancakes', 'crackers'] });
  await getButton(phone, 'New menu').tap();
  await addFoods(phone, 'Main', ['Toast', 'Pancakes', 'Crackers']);

  await getButton(phone, 'Send to Sam').tap();

  const tiles = tablet.page.getByRole('checkbox');
  await expect(tiles).toHaveText(['Toast', 'Pancakes', 'Crackers'], { timeout: 5000 });
  await expect(tiles.locator('img')).toHaveCount(3);
});

test('Done alerts the phone and lists the chosen foods on Home', async ({
  openDevices,
  server,
}) => {
  const { phone, tablet } = await openDevices({ sentMenu: MORNINGS });

  await submitFoods(tablet, ['Toast', 'Milk']);

  await expect(getPrepareCheckboxes(phone)).toHaveText(['Toast', 'Milk']);
  await expect.poll(() => getAlerts(server)).toEqual(['Choices are ready']);
});

test('a Choice made offline arrives exactly once', async ({ openDevices, server }) => {
  const { phone, tablet } = await openDevices({ sentMenu: MORNINGS, subscription: 'active' });
  await tablet.setOffline(true);
  await submitFoods(tablet, ['Toast']);
  await expect(tablet.page.getByLabel('On its way')).toBeVisible();

  await tablet.setOffline(false);

  await expect(tablet.page.getByLabel('On its way')).toBeHidden();
  await expect(getPrepareCheckboxes(phone)).toHaveText(['Toast']);
  await expect(await openHistory(phone)).toHaveCount(1);
  await expect.poll(() => getAlerts(server)).toEqual(['Choices are ready']);
});

test('a second menu replaces the first and cancels it', async ({ openDevices, server }) => {
  const { phone, tablet } = await openDevices({ savedMenus, sentMenu: MORNINGS });
  await expect(getHeading(phone, 'Sam is choosing')).toBeVisible();

  await getButton(phone, 'Send Lunchbox').tap();
  await getButton(phone, 'Replace menu').tap();

  await expect(tablet.page.getByRole('checkbox')).toHaveText([
    'Crackers',
    'Strawberries',
    'Cheese pizza',
  ]);
  expect(await readMenuStatuses(server)).toEqual([
    'Mornings: cancelled',
    expect.stringMatching(/^Lunchbox: (sent|opened)$/),
  ]);
});

test('four taps on Send with a lost response make one active menu', async ({
  openDevice,
  server,
}) => {
  const phone = await openDevice('phone', { savedMenus });
  await addSlowLossyNetwork(phone, /^\/menus/);
  await phone.setClockPaused(true);

  await tapRepeatedly(getButton(phone, 'Send Mornings'), 4);
  await phone.setClockPaused(false);
  await expect(phone.page.getByText('Will send when online')).toBeVisible();
  await phone.removeNetworkFaults();

  await expect(getHeading(phone, 'Sent to Sam')).toBeVisible();
  expect(await readMenuStatuses(server)).toEqual(['Mornings: sent']);
});

test('four taps on Done with a lost response make one plate and one alert', async ({
  openDevices,
  server,
}) => {
  const { phone, tablet } = await openDevices({ sentMenu: MORNINGS, subscription: 'active' });
  await addSlowLossyNetwork(tablet, /choice$/);
  await getTile(tablet, 'Toast').tap();

  await tapRepeatedly(getButton(tablet, 'Done'), 4);
  await expect(tablet.page.getByLabel('On its way')).toBeVisible();
  await tablet.removeNetworkFaults();

  await expect(tablet.page.getByLabel('On its way')).toBeHidden();
  await expect(await openHistory(phone)).toHaveCount(1);
  await expect.poll(() => getAlerts(server)).toEqual(['Choices are ready']);
});

test('a Send to a server that never answers shows as waiting', async ({ openDevice }) => {
  const phone = await openDevice('phone', { savedMenus });
  await phone.addNetworkFault({ effect: 'holdRequest' });

  await getButton(phone, 'Send Mornings').tap();

  await expect(phone.page.getByText('Will send when online')).toBeVisible();
});

test('the kitchen opens while the server never answers', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods: ['toast'] });
  await phone.restart(({ network }) => void network.addFault({ effect: 'holdRequest' }));

  await openTab(phone, 'Kitchen');

  await expect(getButton(phone, 'Toast')).toBeVisible();
});

test('a suspended tablet resumes on the newer of two menus', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ savedMenus });
  await tablet.setForeground(false);
  await tablet.setOffline(true);
  await getButton(phone, 'Send Mornings').tap();
  await expect(getHeading(phone, 'Sent to Sam')).toBeVisible();
  await getButton(phone, 'Send Lunchbox').tap();
  await expect(getHeading(phone, 'Lunchbox')).toBeVisible();
  await expect(getHeading(phone, 'Sent to Sam')).toBeVisible();

  await tablet.setOffline(false);
  await tablet.setForeground(true);

  expect(await tablet.page.getByRole('checkbox').first().textContent()).toBe('Crackers');
});

test('a photo food sent offline is delivered once after a force-quit', async ({
  openDevices,
  server,
}) => {
  const { phone, tablet } = await openDevices({ foods: ['toast'] });
  await phone.setOffline(true);
  await openTab(phone, 'Kitchen');
  await fillCustomFood(phone, 'Nana’s soup', await buildJpeg());
  await getButton(phone, 'Add to kitchen').tap();
  await openTab(phone, 'Home');
  await getButton(phone, 'New menu').tap();
  await addFoods(phone, 'Main', ['Nana’s soup']);
  await getButton(phone, 'Send to Sam').tap();
  await expect(phone.page.getByText('Will send when online')).toBeVisible();

  await phone.restart();
  await phone.setOffline(false);

  await expect(getTile(tablet, 'Nana’s soup').locator('img')).toHaveCount(1);
  await expect(getHeading(phone, 'Sam is choosing')).toBeVisible();
  expect(await readMenuStatuses(server)).toEqual(['Tuesday dinner: opened']);
});
