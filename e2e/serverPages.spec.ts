import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './fixtures/test';

test('the sign-in page passes its code to the app', async ({ page }) => {
  await page.goto('/sign-in#code=BCDF2345');

  await expect(page.getByRole('link', { name: 'Open Child Meal Menu' })).toHaveAttribute(
    'href',
    'childmealmenu://sign-in#code=BCDF2345',
  );
});

test('the sign-in page shows the code to type on another device', async ({ page }) => {
  await page.goto('/sign-in#code=BCDF2345');

  await expect(page.getByText('BCDF2345')).toBeVisible();
});

test('the sign-in page says what to do when the link is truncated', async ({ page }) => {
  await page.goto('/sign-in#code=BCD');

  await expect(page.getByRole('heading')).toHaveText('Sign in with your code');
});

for (const path of ['/sign-in#code=BCDF2345', '/privacy', '/terms', '/delete-account']) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${path} has no accessibility violation in the ${colorScheme} theme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.goto(path);

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

      expect(violations).toEqual([]);
    });
  }
}
