import { LIBRARY } from '@child-meal-menu/catalog/library';
import { expect } from '@playwright/test';
import { captureScreen } from '../fixtures/captureScreen';
import { getButton, getHeading } from '../fixtures/locators';
import { openMenuActions, openTab, submitFoods } from '../fixtures/menuActions';
import { DINNER, LONG_TEXT_SETUP, LUNCHBOX, MORNINGS } from '../fixtures/menuSetups';
import { test } from '../fixtures/test';

const savedMenus = [DINNER, MORNINGS, LUNCHBOX];

test('no saved menus', async ({ openDevice }) => {
  const phone = await openDevice('phone');
  await openTab(phone, 'Menus');
  await captureScreen(phone, 'list-empty');
});

test('saved menus', async ({ openDevice }) => {
  const phone = await openDevice('phone', { savedMenus });
  await openTab(phone, 'Menus');
  await captureScreen(phone, 'list');

  await openMenuActions(phone, 'Mornings');
  await captureScreen(phone, 'list-actions');

  await getButton(phone, 'Delete').tap();
  await expect(getButton(phone, 'Undo')).toBeVisible();
  await captureScreen(phone, 'list-undo');
});

test('new menu', async ({ openDevice }) => {
  const phone = await openDevice('phone', { savedMenus });
  await getButton(phone, 'New menu').tap();
  await captureScreen(phone, 'builder-empty');

  await phone.setFailingDatabaseOperations(['write']);
  await phone.page.getByLabel('Menu name').fill('A dinner with a name that is far too long to fit');
  await captureScreen(phone, 'builder-errors');
});

test('editing a saved menu', async ({ openDevice }) => {
  const phone = await openDevice('phone', { savedMenus });
  await openMenuActions(phone, 'Tuesday dinner');
  await getButton(phone, 'Open and edit').tap();
  await captureScreen(phone, 'builder');

  await getButton(phone, 'Mac and cheese').tap();
  await captureScreen(phone, 'builder-food-sheet');

  await getButton(phone, 'Move earlier').tap();
  await getButton(phone, 'Edit section Side').tap();
  await captureScreen(phone, 'builder-section-sheet');

  await getButton(phone, 'Done').tap();
  await getButton(phone, 'Close').tap();
  await captureScreen(phone, 'builder-unsaved-sheet');
});

test('preview', async ({ openDevice }) => {
  const phone = await openDevice('phone', { savedMenus });
  await openMenuActions(phone, 'Mornings');
  await getButton(phone, 'Open and edit').tap();
  await getButton(phone, 'Preview').tap();
  await captureScreen(phone, 'preview');

  await submitFoods(phone, ['Pancakes', 'Milk']);
  await captureScreen(phone, 'preview-done');
});

test('a full menu', async ({ openDevice }) => {
  const foodIds = LIBRARY.slice(0, 17).map(({ food }) => food.id);
  const sections = [
    ...['Main', 'Side', 'Drink', 'Dessert', 'Snack'].map((name, index) => ({
      name,
      foodIds: [foodIds[index]],
    })),
    { name: 'Extra', pickLimit: 5, foodIds: foodIds.slice(5) },
  ];
  const phone = await openDevice('phone', { savedMenus: [{ title: 'Party', sections }] });
  await openMenuActions(phone, 'Party');
  await getButton(phone, 'Open and edit').tap();
  await phone.page.getByText('A menu holds up to 6 sections.').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'builder-full');
});

test('longest text', async ({ openDevice }) => {
  const phone = await openDevice('phone', LONG_TEXT_SETUP);
  await openMenuActions(phone, 'Wednesday');
  await getButton(phone, 'Open and edit').tap();
  await captureScreen(phone, 'builder-long-text');

  await phone.setTextSizePercent(200);
  await phone.page.getByRole('button', { name: 'with chicken' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'builder-large-text');
});

test('choosing on the phone', async ({ openDevice }) => {
  const phone = await openDevice('phone', { sentMenu: DINNER });
  await getButton(phone, 'Choose on this phone').tap();
  await expect(getButton(phone, 'Hold to leave')).toBeVisible();
  await captureScreen(phone, 'local-selection');

  await submitFoods(phone, ['Fish sticks']);
  await expect(getHeading(phone, 'Show your grown-up')).toBeVisible();
  await captureScreen(phone, 'local-selection-done');
});

test('choosing on the phone with large text', async ({ openDevice }) => {
  const phone = await openDevice('phone', { sentMenu: DINNER });
  await phone.setTextSizePercent(200);
  await getButton(phone, 'Choose on this phone').tap();
  await expect(getButton(phone, 'Hold to leave')).toBeVisible();
  await captureScreen(phone, 'local-selection-large-text');
});
