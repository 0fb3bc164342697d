import { defineConfig } from '@playwright/test';

import { CHROMIUM, PHONE } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './dev/browser/exportPage.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
