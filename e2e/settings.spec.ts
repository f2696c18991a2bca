import { expect } from '@playwright/test';
import { openSettingsRow, requestSignInEmail } from './fixtures/accountActions';
import type { BrowserDevice } from './fixtures/BrowserDevice';
import { getButton } from './fixtures/locators';
import { test } from './fixtures/test';

const sentMenu = { title: 'Dinner', sections: [{ name: 'Main', foodIds: ['toast'] }] };
const ONE_PLATE = { sentMenu, chosenFoodIds: ['toast'] };

async function deleteAccount(phone: BrowserDevice) {
  await openSettingsRow(phone, 'Delete account');
  await getButton(phone, 'Delete my account').click();
  await getButton(phone, 'Delete and erase').click();
}

test('a nickname that was changed offline is kept through a restart', async ({ openDevice }) => {
  const phone = await openDevice('phone', ONE_PLATE);
  await phone.setOffline(true);
  await openSettingsRow(phone, 'Nickname');
  await phone.page.getByLabel('Name or nickname').fill(' <b>Jo</b> ');
  await getButton(phone, 'Save').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  await phone.restart();

  await expect(phone.page.getByText('<b>Jo</b> has chosen')).toBeVisible();
});

test('Delete all history works on the free tier', async ({ openDevice }) => {
  const phone = await openDevice('phone', ONE_PLATE);
  await openSettingsRow(phone, 'Delete all history');

  await getButton(phone, 'Delete 1 plate').click();

  await expect(phone.page.getByText('No plates on this phone')).toBeVisible();
});

test('a parent who signs out and in again returns to Home', async ({ openDevice, server }) => {
  const phone = await openDevice('phone', ONE_PLATE);
  await openSettingsRow(phone, 'Sign out');
  await getButton(phone, 'Sign out').click();

  const { link } = await requestSignInEmail(phone, server, 'parent@example.com');
  await phone.openLink(link);

  await expect(phone.page.getByText('Sam has chosen')).toBeVisible();
});

test('deleting the account erases the phone and returns the tablet to Join, erased', async ({
  openDevices,
}) => {
  const { phone, tablet } = await openDevices(ONE_PLATE);

  await deleteAccount(phone);

  await expect(phone.page.getByText('Your account was deleted')).toBeVisible();
  await expect(getButton(tablet, 'K')).toBeVisible();
  const databases = await phone.page.evaluate(() => indexedDB.databases());
  expect(databases.filter(({ name }) => /(family|tablet)-[0-9a-f]{8}/.test(name))).toEqual([]);
});

test('deleting the account offline says that nothing was erased', async ({ openDevice }) => {
  const phone = await openDevice('phone', ONE_PLATE);
  await phone.setOffline(true);

  await deleteAccount(phone);

  await expect(phone.page.getByText(/nothing on this phone was erased/)).toBeVisible();
});
