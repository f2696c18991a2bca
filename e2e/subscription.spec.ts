import { LIBRARY } from '@child-meal-menu/catalog/library';
import { expect } from '@playwright/test';
import { DAY_MS } from '../app/time/durations';
import { openSettingsRow, readFamilyCode } from './fixtures/accountActions';
import type { BrowserDevice } from './fixtures/BrowserDevice';
import { getButton, getHeading, getTile } from './fixtures/locators';
import { buildLibrarySection, connectParent, typeFamilyCode } from './fixtures/tabletActions';
import { test } from './fixtures/test';

const TWENTY_FOOD_IDS = LIBRARY.slice(0, 20).map(({ food }) => food.id);
const COMMERCE_PATTERN =
  /[$€£]|subscri|trial|price|purchase|\bbuy|\bplans?\b|upgrade|restore|settings|- link|https?:/i;

async function addPeasFromLibrary({ page }: BrowserDevice) {
  await page.getByRole('tab', { name: 'Kitchen' }).click();
  await page.getByRole('button', { name: 'Add from library' }).click();
  await page.getByLabel('Search the library').fill('peas');
  await page.getByRole('checkbox', { name: 'Peas', exact: true }).click();
}

/** Waits for the screen with expectedText, then checks all of its roles, labels and text. */
async function expectNoCommerce({ page }: BrowserDevice, expectedText: string) {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(COMMERCE_PATTERN);
}

test('food 21 on the free tier opens Subscription, and the kitchen stays at 20', async ({
  openDevice,
}) => {
  const phone = await openDevice('phone', { foods: TWENTY_FOOD_IDS });

  await addPeasFromLibrary(phone);

  await expect(getHeading(phone, 'See the whole picture')).toBeVisible();
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Back').click();
  await expect(phone.page.getByText('20/20')).toBeVisible();
});

test('Subscription opens from the starting foods, and a trial returns there', async ({
  openDevice,
}) => {
  const foods = LIBRARY.slice(-20).map(({ food }) => food.id);
  const phone = await openDevice('phone', { foods, setupStep: 'startingFoods' });
  await phone.page.getByRole('checkbox', { checked: false }).first().click();

  await getButton(phone, 'Start 14-day free trial').click();

  await expect(getHeading(phone, 'Fill your kitchen')).toBeVisible();
});

test('a trial shows its banner on Home, also after a restart', async ({ openDevice }) => {
  const phone = await openDevice('phone');
  await openSettingsRow(phone, 'Free plan');
  await getButton(phone, 'Start 14-day free trial').click();
  await expect(phone.page.getByText('Your plan has started.')).toBeVisible();

  await phone.restart();

  await expect(getButton(phone, 'Free trial ends in 14 days')).toBeVisible();
});

test('a trial that ends returns to the free plan', async ({ openDevice, advanceClock }) => {
  const phone = await openDevice('phone', { subscription: 'trial' });
  await getButton(phone, 'Settings').click();

  await advanceClock(14 * DAY_MS);

  await expect(phone.page.getByText('Your subscription has ended')).toBeVisible();
});

test('no tablet screen has a price, a purchase or a link', async ({
  openDevices,
  server,
  advanceClock,
}) => {
  const { phone, tablet } = await openDevices({
    stage: 'signedIn',
    setupStep: 'pairing',
    subscription: 'expired',
  });
  const parent = await connectParent(server);
  const sections = [buildLibrarySection('Main', 1, ['toast'])];

  await getButton(tablet, 'This is my child’s tablet').tap();
  await expectNoCommerce(tablet, 'family code');
  await typeFamilyCode(tablet, await readFamilyCode(phone));
  await expectNoCommerce(tablet, 'No menu yet');
  await parent.sendMenu({ sections });
  await expectNoCommerce(tablet, 'Toast');
  await getTile(tablet, 'Toast').tap();
  await tablet.setClockPaused(true);
  await getButton(tablet, 'Done').tap();
  await expectNoCommerce(tablet, 'Sent to your grown-up');
  await advanceClock(60_000);
  await expectNoCommerce(tablet, 'You chose');
  const secondMenu = await parent.sendMenu({ sections });
  await getButton(tablet, 'Not now').tap();
  await expectNoCommerce(tablet, 'Keep choosing');
  await parent.cancelMenu(secondMenu);
  await expectNoCommerce(tablet, 'Menu put away');

  expect(await tablet.evaluateServices(({ billing }) => billing.getRequestCount())).toBe(0);
});

test.describe('preview panel', () => {
  test.use({ viewport: { width: 1440, height: 900 }, isMobile: false });

  test('Expired ends the demo family’s trial', async ({ page }) => {
    await page.goto('/');
    const trialBanner = page.frameLocator('iframe[name="phone"]').getByText('Free trial ends');
    await trialBanner.waitFor({ timeout: 60_000 });

    await page.getByRole('button', { name: 'Expired' }).click();

    await expect(trialBanner).toBeHidden();
  });
});
