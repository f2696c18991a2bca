import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import { PIXEL_RATIO } from './fixtures/composeImage';

export default defineConfig(baseConfig, {
  testMatch: 'docsImages.ts',
  timeout: 300_000,
  use: { deviceScaleFactor: PIXEL_RATIO },
});
