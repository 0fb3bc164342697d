import { chromium, type BrowserContextOptions } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { CHROMIUM, PHONE } from './chromium';
import { servePage } from './servePage';

/** Lends `work` a new browser and market, on the page that was last exported. */
export async function withApp<T>(
  options: BrowserContextOptions,
  work: (app: AppDriver) => Promise<T>,
): Promise<T> {
  const browser = await chromium.launch(CHROMIUM);
  const served = await servePage();
  try {
    const page = await browser.newPage({ ...PHONE, ...options, baseURL: served.url });
    return await work(new AppDriver(page));
  } finally {
    await browser.close();
    await served.close();
  }
}
