import { expect } from '@playwright/test';
import { HOUR_MS } from '../app/time/durations';
import { getButton, getHeading, getTile } from './fixtures/locators';
import {
  addFoods,
  getPrepareCheckboxes,
  holdToLeave,
  openHistory,
  openMenuActions,
  openTab,
  reportRanOut,
  startTapCounter,
  submitFoods,
} from './fixtures/menuActions';
import { LUNCHBOX, MORNINGS } from './fixtures/menuSetups';
import { test } from './fixtures/test';

const ANSWERED_SETUP = {
  sentMenu: MORNINGS,
  chosenFoodIds: ['toast', 'milk'],
  subscription: 'active',
};

test('Not now reaches Home as nothing chosen', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ sentMenu: MORNINGS });

  await getButton(tablet, 'Not now').tap();
  await expect(getButton(tablet, 'Keep choosing')).toBeVisible();
  await getButton(tablet, 'Not now').tap();

  await expect(phone.page.getByText('Nothing chosen this time')).toBeVisible();
});

test('the picks stay in sight while the child waits', async ({ openDevice, advanceClock }) => {
  const tablet = await openDevice('tablet', ANSWERED_SETUP);

  await advanceClock(HOUR_MS / 2);

  await expect(getHeading(tablet, 'You chose')).toBeVisible();
  await expect(tablet.page.getByText('Toast')).toBeVisible();
});

test('Take back puts the menu away on the tablet', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ sentMenu: MORNINGS });
  await tablet.setClockPaused(true);
  await getHeading(phone, 'Sam is choosing').waitFor();

  await getButton(phone, 'Take back').tap();
  await getButton(phone, 'Take it back').tap();

  await expect(getHeading(tablet, 'Menu put away')).toBeVisible();
});

test('Choose again reopens the menu with the picks kept', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices(ANSWERED_SETUP);

  await getButton(phone, 'Choose again').tap();

  await expect(tablet.page.getByRole('checkbox', { checked: true })).toHaveText(['Toast', 'Milk']);
});

test('Ran out deselects the food and pictures it as no more today', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices(ANSWERED_SETUP);

  await reportRanOut(phone, 'Toast');

  await expect(getTile(tablet, 'Toast, no more today')).toBeVisible();
  await expect(tablet.page.getByRole('checkbox', { checked: true })).toHaveText(['Milk']);
});

test('a reopened meal is one plate, without the food that ran out', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices(ANSWERED_SETUP);
  await reportRanOut(phone, 'Toast');

  await submitFoods(tablet, ['Pancakes']);

  await expect(await openHistory(phone)).toHaveAccessibleName(/Chosen: Pancakes, Milk\.?$/);
});

test('a food that is out for now is left off, and Home says so', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ savedMenus: [MORNINGS] });
  await openTab(phone, 'Kitchen');
  await getButton(phone, 'Toast').tap();
  await phone.page.getByRole('switch', { name: 'Out for now' }).tap();
  await getButton(phone, 'Close').tap();
  await openTab(phone, 'Home');

  await getButton(phone, 'Send Mornings').tap();

  await expect(tablet.page.getByRole('checkbox')).toHaveText(['Pancakes', 'Milk']);
  await expect(phone.page.getByText('Left off, out for now: Toast')).toBeVisible();
});

test('a saved menu is chosen on an offline phone', async ({ openDevice }) => {
  const phone = await openDevice('phone', { savedMenus: [MORNINGS] });
  await phone.setOffline(true);
  await openMenuActions(phone, 'Mornings');

  await getButton(phone, 'Choose on this phone').tap();
  await submitFoods(phone, ['Pancakes']);
  await holdToLeave(phone);

  await expect(getPrepareCheckboxes(phone)).toHaveText(['Pancakes']);
});

test('choosing on the phone takes the menu back from the tablet', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ sentMenu: MORNINGS });

  await getButton(phone, 'Choose on this phone').tap();

  await expect(getHeading(tablet, 'No menu yet')).toBeVisible();
});

test('a restart keeps the child in the menu on the phone', async ({ openDevice }) => {
  const phone = await openDevice('phone', { sentMenu: MORNINGS });
  await getButton(phone, 'Choose on this phone').tap();
  await expect(getTile(phone, 'Toast')).toBeVisible();

  await phone.restart();

  await expect(getTile(phone, 'Toast')).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
});

test('a child who holds the exit button for 2 seconds can go on choosing', async ({
  openDevice,
}) => {
  const phone = await openDevice('phone', { sentMenu: MORNINGS });
  await getButton(phone, 'Choose on this phone').tap();

  await getButton(phone, 'Hold to leave').click({ delay: 2000 });
  await submitFoods(phone, ['Toast']);

  await expect(getHeading(phone, 'Show your grown-up')).toBeVisible();
});

test('a lunchbox chosen tonight is recorded under tomorrow', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ savedMenus: [LUNCHBOX], subscription: 'active' });
  await openMenuActions(phone, 'Lunchbox');

  await getButton(phone, 'Send for tomorrow').tap();
  await submitFoods(tablet, ['Crackers']);

  await openTab(phone, 'History');
  await expect(getHeading(phone, 'Tomorrow')).toBeVisible();
});

test('Read aloud, set on the phone, speaks a food on the tablet', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ savedMenus: [MORNINGS] });
  await getButton(phone, 'Settings').tap();
  await phone.page.getByRole('switch', { name: 'Read aloud' }).tap();
  await getButton(phone, 'Back').tap();
  await getButton(phone, 'Send Mornings').tap();

  await getTile(tablet, 'Toast').tap();

  await expect.poll(() => tablet.getSpokenTexts()).toEqual(['Toast']);
});

test('sending a saved menu takes 1 tap', async ({ openDevice }) => {
  const phone = await openDevice('phone', { savedMenus: [MORNINGS] });
  const getTapCount = await startTapCounter(phone);

  await getButton(phone, 'Send Mornings').tap();

  await expect(getHeading(phone, 'Sent to Sam')).toBeVisible();
  expect(await getTapCount()).toBe(1);
});

test('sending a new menu of three foods takes 7 taps', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods: ['toast', 'peas', 'milk'] });
  const getTapCount = await startTapCounter(phone);

  await getButton(phone, 'New menu').tap();
  await addFoods(phone, 'Main', ['Toast', 'Peas', 'Milk']);
  await getButton(phone, 'Send to Sam').tap();

  await expect(getHeading(phone, 'Sent to Sam')).toBeVisible();
  expect(await getTapCount()).toBe(7);
});

test('Ran out takes 3 taps', async ({ openDevice }) => {
  const phone = await openDevice('phone', ANSWERED_SETUP);
  const getTapCount = await startTapCounter(phone);

  await reportRanOut(phone, 'Toast');

  await expect(getHeading(phone, 'Sent to Sam')).toBeVisible();
  expect(await getTapCount()).toBe(3);
});
