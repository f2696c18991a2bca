import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  globalTeardown: require.resolve('./fixtures/writeContactSheets'),
  timeout: 300_000,
});
