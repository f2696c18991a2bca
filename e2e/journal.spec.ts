import { expect } from '@playwright/test';
import { DAY_MS } from '../app/time/durations';
import { getButton, getTile } from './fixtures/locators';
import { openHistory } from './fixtures/menuActions';
import { test } from './fixtures/test';

const MENU = { title: 'Dinner', sections: [{ name: 'Main', foodIds: ['toast', 'peas', 'milk'] }] };
const PLATE = { ...MENU, mealDate: '2027-01-11', chosenFoodIds: ['toast'] };

function getPlateCard({ page }) {
  return page.getByRole('button', { name: 'Chosen: Toast. Also offered: Peas, Milk' });
}

test('the child’s answer appears in an open History, with offered beside chosen', async ({
  openDevices,
}) => {
  const { phone, tablet } = await openDevices({ subscription: 'active', sentMenu: MENU });
  await openHistory(phone);

  await getTile(tablet, 'Toast').tap();
  await getButton(tablet, 'Done').tap();

  await expect(getPlateCard(phone)).toBeVisible();
});

test('History locks when the trial ends with no purchase', async ({ openDevice, advanceClock }) => {
  const phone = await openDevice('phone', { subscription: 'trial', plates: [PLATE] });
  await openHistory(phone);
  await getPlateCard(phone).waitFor();

  await advanceClock(15 * DAY_MS);

  await expect(phone.page.getByText('Your plate is safe on this phone')).toBeVisible();
  await expect(getPlateCard(phone)).toBeHidden();
});

test('the plates reappear after a purchase', async ({ openDevice }) => {
  const phone = await openDevice('phone', { subscription: 'expired', plates: [PLATE] });
  await openHistory(phone);

  await getButton(phone, 'See plans').click();
  await getButton(phone, 'Subscribe').click();

  await expect(getPlateCard(phone)).toBeVisible();
});

test('the plates reappear after a restore', async ({ openDevice }) => {
  const phone = await openDevice('phone', { subscription: 'expired', plates: [PLATE] });
  await phone.evaluateServices(({ billing }) => billing.addRestorablePurchase());
  await openHistory(phone);

  await getButton(phone, 'See plans').click();
  await getButton(phone, 'Restore').click();

  await expect(getPlateCard(phone)).toBeVisible();
});

test('scrolling History loads earlier months', async ({ openDevice }) => {
  const phone = await openDevice('phone', {
    subscription: 'active',
    generatedPlates: { count: 120 },
    plates: [{ ...PLATE, mealDate: '2025-03-04' }],
  });
  await openHistory(phone);
  await phone.page.getByRole('button', { name: 'Chosen:' }).first().hover();
  const oldestHeading = phone.page.getByRole('heading', { name: 'Tuesday, March 4, 2025' });

  await expect(async () => {
    await phone.page.mouse.wheel(0, 30_000);
    await expect(oldestHeading).toBeVisible({ timeout: 500 });
  }).toPass();
});

test.describe('on a phone that has moved to Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a dinner in Los Angeles stays on January 11 at 6:30 PM', async ({ openDevice }) => {
    const plates = [{ ...PLATE, time: '18:30', utcOffsetMinutes: -480 }];
    const phone = await openDevice('phone', { subscription: 'active', plates });

    await openHistory(phone);

    await expect(phone.page.getByRole('heading', { name: 'Monday, January 11' })).toBeVisible();
    await expect(getPlateCard(phone)).toContainText('6:30 PM');
  });
});
