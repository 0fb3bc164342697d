import { test as base, expect } from '@playwright/test';

import { AppDriver } from '../dev/browser/AppDriver';
import { servePage } from '../dev/browser/servePage';

export const FIVE_PERCENT = {
  type: 'change',
  changeMode: 'percent',
  changeThreshold: 5,
  timeFrameSec: 900,
  updateIntervalSec: 30,
};

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: async ({}, provide) => {
    const { url, close } = await servePage();
    await provide(url);
    await close();
  },
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    const app = new AppDriver(page);
    await app.tellMarket({ type: 'hold', on: true });
    await provide(app);
    expect(errors).toEqual([]);
  },
});

export { expect };
