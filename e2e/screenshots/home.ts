import { expect } from '@playwright/test';
import { captureScreen } from '../fixtures/captureScreen';
import { getButton, getHeading } from '../fixtures/locators';
import {
  addFoods,
  getPrepareCheckboxes,
  openMenuActions,
  submitFoods,
} from '../fixtures/menuActions';
import { DINNER, LONG_TEXT_SETUP, LUNCHBOX, MORNINGS } from '../fixtures/menuSetups';
import { test } from '../fixtures/test';

const savedMenus = [MORNINGS, LUNCHBOX];
const CHOSEN_SETUP = {
  foods: [
    { id: 'chicken-nuggets', servingNote: 'Blue bag, oven, no sauce' },
    { id: 'apple-slices', servingNote: 'Cut thin' },
    { id: 'milk', servingNote: 'Green cup' },
  ],
  savedMenus,
  sentMenu: DINNER,
  chosenFoodIds: ['chicken-nuggets', 'apple-slices', 'milk'],
};

test('first run', async ({ openDevice }) => {
  const phone = await openDevice('phone', { stage: 'signedIn' });
  await expect(getButton(phone, 'Pair the tablet')).toBeVisible();
  await captureScreen(phone, 'first-run');
});

test('idle and draft', async ({ openDevice }) => {
  const phone = await openDevice('phone', { savedMenus, subscription: 'trial' });
  await captureScreen(phone, 'idle-trial');

  await getButton(phone, 'New menu').tap();
  await addFoods(phone, 'Main', ['Toast', 'Pancakes', 'Crackers']);
  await getButton(phone, 'Close').tap();
  await captureScreen(phone, 'draft');
});

test('no tablet', async ({ openDevice }) => {
  const phone = await openDevice('phone', { stage: 'signedIn', sentMenu: DINNER });
  await captureScreen(phone, 'no-tablet');
});

test('choosing', async ({ openDevice }) => {
  const phone = await openDevice('phone', { savedMenus, sentMenu: DINNER });
  await expect(getHeading(phone, 'Sam is choosing')).toBeVisible();
  await captureScreen(phone, 'choosing');

  await getButton(phone, 'Send Mornings').tap();
  await captureScreen(phone, 'replace-sheet');

  await getButton(phone, 'Keep the current menu').tap();
  await getButton(phone, 'Take back').tap();
  await captureScreen(phone, 'take-back-sheet');
});

test('done and ran out', async ({ openDevice }) => {
  const phone = await openDevice('phone', CHOSEN_SETUP);
  await getPrepareCheckboxes(phone).first().tap();
  await captureScreen(phone, 'done');

  await getButton(phone, 'Ran out').tap();
  await phone.page.getByRole('dialog').getByRole('checkbox', { name: 'Milk' }).tap();
  await captureScreen(phone, 'ran-out-sheet');

  await getButton(phone, 'Reopen the menu').tap();
  await expect(getHeading(phone, 'Sent to Sam')).toBeVisible();
  await captureScreen(phone, 'reopened');
});

test('every food ran out', async ({ openDevice }) => {
  const sentMenu = { title: 'Snack', sections: [{ name: 'Main', foodIds: ['toast'] }] };
  const phone = await openDevice('phone', { sentMenu, chosenFoodIds: ['toast'] });
  const sheet = phone.page.getByRole('dialog');
  await getButton(phone, 'Ran out').tap();
  await sheet.getByRole('checkbox', { name: 'Toast' }).tap();
  await sheet.getByRole('button', { name: 'New menu' }).tap();
  await sheet.waitFor({ state: 'detached' });
  await getButton(phone, 'Close').tap();
  await captureScreen(phone, 'all-ran-out');
});

test('nothing chosen', async ({ openDevice }) => {
  const phone = await openDevice('phone', { ...CHOSEN_SETUP, chosenFoodIds: [] });
  await captureScreen(phone, 'nothing-chosen');

  await openMenuActions(phone, 'Tuesday dinner');
  await captureScreen(phone, 'recent-menu-sheet');
});

test('offline and stale', async ({ openDevice, advanceClock }) => {
  const phone = await openDevice('phone', CHOSEN_SETUP);
  await phone.setOffline(true);
  await getButton(phone, 'Send Mornings').tap();
  await expect(phone.page.getByText('Will send when online')).toBeVisible();
  await captureScreen(phone, 'offline');

  await advanceClock(3 * 3_600_000);
  await expect(getButton(phone, 'Send now')).toBeVisible();
  await captureScreen(phone, 'stale');
});

test('late choice', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ savedMenus, sentMenu: MORNINGS });
  await tablet.setOffline(true);
  await submitFoods(tablet, ['Toast']);
  await getButton(phone, 'Send Lunchbox').tap();
  await getButton(phone, 'Replace menu').tap();
  await expect(getHeading(phone, 'Sent to Sam')).toBeVisible();
  await tablet.setOffline(false);
  await expect(getButton(phone, 'Dismiss')).toBeVisible();
  await captureScreen(phone, 'late-choice');
});

test('rejected Send', async ({ openDevice }) => {
  const image = { type: 'photo', photoId: crypto.randomUUID() } as const;
  const phone = await openDevice('phone', { foods: [{ id: 'toast', image }], savedMenus });
  await getButton(phone, 'Send Mornings').tap();
  await expect(getButton(phone, 'Dismiss')).toBeVisible();
  await captureScreen(phone, 'rejected');
});

test('longest text', async ({ openDevice }) => {
  const phone = await openDevice('phone', LONG_TEXT_SETUP);
  await captureScreen(phone, 'long-text');

  await phone.setTextSizePercent(200);
  await captureScreen(phone, 'large-text');
  await getPrepareCheckboxes(phone).last().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'large-text-choices');
  await getButton(phone, 'Send Mornings').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'large-text-end');
});
