import { expect, type Page } from '@playwright/test';
import { buildCredentials } from '../test/builders';
import { requestSignInCode } from '../test/server/families';
import { test } from './fixtures/test';

test.use({ viewport: { width: 1440, height: 900 }, isMobile: false });

async function openPreview(page: Page) {
  await page.goto('/');
  const phone = page.frameLocator('iframe[name="phone"]');
  const kitchenTab = phone.getByRole('tab', { name: 'Kitchen' });
  await kitchenTab.waitFor({ timeout: 60_000 });
  return { phone, kitchenTab, tablet: page.frameLocator('iframe[name="tablet"]') };
}

test('Start fresh gives a phone that is signed out', async ({ page }) => {
  const { phone, kitchenTab } = await openPreview(page);

  await page.getByRole('button', { name: 'Start fresh' }).click();

  await phone.getByLabel('Your email').waitFor();
  await expect(kitchenTab).toBeHidden();
});

test('advancing the clock in the side panel advances both devices', async ({ page }) => {
  const { phone, tablet } = await openPreview(page);

  await page.getByRole('button', { name: '+1 hour' }).click();

  await expect(phone.locator('#status-bar')).toHaveAttribute('data-time', /^6:3/);
  await expect(tablet.locator('#status-bar')).toHaveAttribute('data-time', /^6:3/);
});

test('the Online switch takes one device offline', async ({ page }) => {
  const { phone, tablet } = await openPreview(page);

  await page.getByRole('group', { name: 'Child’s tablet' }).getByRole('switch').uncheck();

  await expect(tablet.locator('#status-bar')).toHaveAttribute('data-offline');
  await expect(phone.locator('#status-bar')).not.toHaveAttribute('data-offline');
});

test('a device stays offline through a restart', async ({ openDevice }) => {
  const tablet = await openDevice('tablet');
  await tablet.setOffline(true);

  await tablet.restart();

  await expect(tablet.page.locator('#status-bar')).toHaveAttribute('data-offline');
});

test('the preview opens with a paired tablet', async ({ page }) => {
  const { tablet } = await openPreview(page);

  await expect(tablet.getByText('No menu yet')).toBeVisible();
});

test('a link in the inbox opens on the phone', async ({ page, server }) => {
  await openPreview(page);
  const code = await requestSignInCode(server, buildCredentials());
  const receivedUrl = page
    .frame('phone')
    .evaluate(() => new Promise((resolve) => window.services.links.addUrlListener(resolve)));

  await page.getByRole('link', { name: 'Open link' }).click();

  expect(await receivedUrl).toBe(`${server.url}/sign-in#code=${code}`);
});

test('a scaled device receives clicks', async ({ page }) => {
  const { kitchenTab } = await openPreview(page);

  await kitchenTab.click();

  await expect(kitchenTab).toHaveAttribute('aria-selected', 'true');
});
