import { expect } from '@playwright/test';
import { buildRotatedPhoto } from '../test/rotatedPhoto';
import { fillCustomFood, selectFilter } from './fixtures/kitchenActions';
import { getButton, getTile } from './fixtures/locators';
import { openTab } from './fixtures/menuActions';
import { test } from './fixtures/test';

test('Crunchy and Cold list only the foods that have both tags', async ({ openDevice }) => {
  const foods = ['apple-slices', 'carrot-sticks', 'crackers', 'milk', 'toast'];
  const phone = await openDevice('phone', { foods });
  await openTab(phone, 'Kitchen');

  await selectFilter(phone, 'Texture', 'Crunchy');
  await selectFilter(phone, 'Temperature', 'Cold');

  const tiles = phone.page.getByRole('button').filter({ has: phone.page.locator('img') });
  await expect(tiles).toHaveText(['Apple slices', 'Carrot sticks']);
});

test('a swipe removes only the swiped food', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods: ['milk', 'peas', 'toast'] });
  await openTab(phone, 'Kitchen');

  await phone.swipe(getButton(phone, 'Peas'), 'left');

  await expect(phone.page.getByText('2/20')).toBeVisible();
  await expect(getButton(phone, 'Peas')).toBeHidden();
  await expect(getButton(phone, 'Toast')).toBeInViewport({ ratio: 0.99 });
});

test('a swiped tile returns when its warning is cancelled', async ({ openDevice }) => {
  const savedMenus = [{ title: 'Dinner', sections: [{ name: 'Main', foodIds: ['peas'] }] }];
  const phone = await openDevice('phone', { savedMenus });
  await openTab(phone, 'Kitchen');
  await phone.swipe(getButton(phone, 'Peas'), 'left');

  await getButton(phone, 'Cancel').tap();

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(getButton(phone, 'Peas')).toBeInViewport({ ratio: 0.99 });
});

test('Undo after a swipe brings a food back with its photo', async ({ openDevice }) => {
  const phone = await openDevice('phone');
  await openTab(phone, 'Kitchen');
  await fillCustomFood(phone, 'Kugel', await buildRotatedPhoto());
  await getButton(phone, 'Add to kitchen').tap();
  await phone.swipe(getButton(phone, 'Kugel'), 'left');

  await getButton(phone, 'Undo').tap();

  await expect(getButton(phone, 'Kugel').locator('img')).toHaveJSProperty('naturalHeight', 1024);
});

test('the library renders only the tiles near the screen', async ({ openDevice }) => {
  const phone = await openDevice('phone');
  await openTab(phone, 'Kitchen');

  await getButton(phone, 'Add from library').tap();

  await expect(getTile(phone, 'Pancakes')).toBeVisible();
  expect(await phone.page.getByRole('checkbox').count()).toBeLessThan(60);
});
