import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './e2e/fixtures/chromiumPath';

export default defineConfig({
  testDir: `${__dirname}/e2e`,
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./e2e/fixtures/buildPreview'),
  fullyParallel: true,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // Skia needs WebGL, which SwiftShader provides with no GPU. Compositing is faster without it.
      args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
    },
  },
});
