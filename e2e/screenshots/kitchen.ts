import { LIBRARY } from '@child-meal-menu/catalog/library';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { buildFood } from '../../test/builders';
import { captureScreen } from '../fixtures/captureScreen';
import { fillCustomFood, selectFilter } from '../fixtures/kitchenActions';
import { getButton, getTile } from '../fixtures/locators';
import { openTab } from '../fixtures/menuActions';
import { test } from '../fixtures/test';

const foods = [
  { id: 'chicken-nuggets', servingNote: 'Blue bag, oven, no sauce' },
  ...['apple-slices', 'cheese-pizza', 'crackers', 'fish-sticks', 'mac-and-cheese', 'milk'],
  ...['pancakes', 'peas', 'strawberries', 'toast', 'yogurt-cup'],
];
const savedMenus = ['Weeknight dinner', 'Lunchbox'].map((title) => ({
  title,
  sections: [{ name: 'Main', foodIds: ['chicken-nuggets', 'toast'] }],
}));
const libraryIds = LIBRARY.map(({ food }) => food.id);

test('empty kitchen', async ({ openDevice }) => {
  const phone = await openDevice('phone');
  await openTab(phone, 'Kitchen');
  await captureScreen(phone, 'kitchen-empty');
});

test('kitchen and its food sheet', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods, savedMenus });
  await openTab(phone, 'Kitchen');
  await captureScreen(phone, 'kitchen');
  await getButton(phone, 'Chicken nuggets').tap();
  await captureScreen(phone, 'kitchen-food-sheet');
  await getButton(phone, 'Remove from kitchen').tap();
  await captureScreen(phone, 'kitchen-remove-warning');
  await getButton(phone, 'Cancel').tap();
  await getButton(phone, 'Cheese pizza').tap();
  await phone.page.getByRole('switch').tap();
  await getButton(phone, 'Close').tap();
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.swipe(getButton(phone, 'Apple slices'), 'left');
  await expect(getButton(phone, 'Undo')).toBeVisible();
  await captureScreen(phone, 'kitchen-undo');
});

test('filters and search', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods, subscription: 'active' });
  await openTab(phone, 'Kitchen');
  await selectFilter(phone, 'Texture', 'Crunchy');
  await getButton(phone, 'Texture: Crunchy').tap();
  await captureScreen(phone, 'filter-texture');
  await getButton(phone, 'Clear').tap();
  await getButton(phone, 'Close').tap();
  await getButton(phone, 'Color').tap();
  await getTile(phone, 'Beige').tap();
  await captureScreen(phone, 'filter-color');
  await getButton(phone, 'Clear').tap();
  await getButton(phone, 'Close').tap();
  await phone.page.getByRole('searchbox').fill('juice');
  await captureScreen(phone, 'kitchen-no-match');
});

test('kitchen after expiry', async ({ openDevice }) => {
  const phone = await openDevice('phone', {
    foods: libraryIds.slice(0, 36),
    subscription: 'expired',
  });
  await openTab(phone, 'Kitchen');
  await phone.page.getByRole('searchbox').fill('toast');
  await captureScreen(phone, 'kitchen-over-limit');
  await getButton(phone, 'Custom food').tap();
  await captureScreen(phone, 'form-kitchen-full');
});

test('library', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods });
  await openTab(phone, 'Kitchen');
  await getButton(phone, 'Add from library').tap();
  await captureScreen(phone, 'library');
  await phone.page.getByRole('searchbox').fill('berries');
  await captureScreen(phone, 'library-search');
  await phone.page.getByRole('searchbox').fill('pierogi casserole');
  await captureScreen(phone, 'library-no-match');
  await getButton(phone, 'Create “pierogi casserole”').tap();
  await getButton(phone, 'Add to kitchen').tap();
  await getButton(phone, 'Add more foods').waitFor();
  await captureScreen(phone, 'library-own-food');
});

test('custom food', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods });
  await openTab(phone, 'Kitchen');
  await getButton(phone, 'Custom food').tap();
  await getButton(phone, 'Add to kitchen').tap();
  await captureScreen(phone, 'form-error');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Nana’s soup');
  await phone.enqueuePhotoFailure('denied');
  await getButton(phone, 'Camera').tap();
  await captureScreen(phone, 'form-denied');
  await getButton(phone, 'Library').tap();
  await captureScreen(phone, 'form-library-picture');
  await phone.page.getByRole('searchbox', { name: 'Search pictures' }).fill('kugel');
  await captureScreen(phone, 'form-library-picture-no-match');
  await getButton(phone, 'Show all pictures').tap();
  await getButton(phone, 'Toast').tap();
  await getTile(phone, 'Savory').tap();
  await getTile(phone, 'Many colors').tap();
  await captureScreen(phone, 'form-tags');
});

test('custom food with a photo', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods });
  await openTab(phone, 'Kitchen');
  const photo = sharp(require.resolve('@child-meal-menu/catalog/images/pancakes.webp'));
  await fillCustomFood(
    phone,
    'Dad’s pancakes',
    await photo.flatten({ background: 'tan' }).toBuffer(),
  );
  await captureScreen(phone, 'form-photo');
});

test('edit food', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods, savedMenus });
  await openTab(phone, 'Kitchen');
  await getButton(phone, 'Chicken nuggets').tap();
  await phone.page.getByRole('button', { name: 'Edit food' }).tap();
  await getButton(phone, 'Initials').tap();
  await captureScreen(phone, 'form-edit');
  await getButton(phone, 'Back').tap();
  await captureScreen(phone, 'form-discard');
});

test('food picker', async ({ openDevice }) => {
  const phone = await openDevice('phone', { foods });
  await getButton(phone, 'New menu').tap();
  await getButton(phone, 'Add foods to Main').tap();
  await getTile(phone, 'Cheese pizza').tap();
  await getTile(phone, 'Fish sticks').tap();
  await captureScreen(phone, 'food-picker');
});

test('food picker with an empty kitchen', async ({ openDevice }) => {
  const phone = await openDevice('phone');
  await openTab(phone, 'Menus');
  await getButton(phone, 'New menu').first().tap();
  await getButton(phone, 'Add foods to Main').tap();
  await captureScreen(phone, 'food-picker-empty');
});

test('starting foods', async ({ openDevice }) => {
  const phone = await openDevice('phone', { setupStep: 'startingFoods' });
  await captureScreen(phone, 'starting-foods');
  await getTile(phone, 'Chicken nuggets').tap();
  await getTile(phone, 'Apple slices').tap();
  await captureScreen(phone, 'starting-foods-picked');
  await phone.setTextSizePercent(200);
  await captureScreen(phone, 'large-starting-foods');
});

test('longest names at 200% text', async ({ openDevice }) => {
  const longFoods = ['strawberry', 'raspberry'].map((flavor) =>
    buildFood({
      id: flavor,
      name: `A small pot of the smooth yogurt with no bits in, ${flavor}`,
      image: { type: 'initials' },
    }),
  );
  const phone = await openDevice('phone', { foods: [...foods, ...longFoods] });
  await phone.setTextSizePercent(200);
  await openTab(phone, 'Kitchen');
  await captureScreen(phone, 'large-kitchen');
  await phone.page.getByRole('button', { name: /raspberry$/ }).tap();
  await captureScreen(phone, 'large-food-sheet');
  await phone.page.getByRole('button', { name: 'Edit food' }).tap();
  await captureScreen(phone, 'large-form');
});

test('library at 200% text', async ({ openDevice }) => {
  const phone = await openDevice('phone');
  await phone.setTextSizePercent(200);
  await openTab(phone, 'Kitchen');
  await getButton(phone, 'Add from library').tap();
  await phone.page.getByRole('searchbox').fill('berries');
  await getTile(phone, 'Strawberries').tap();
  await captureScreen(phone, 'large-library');
});
