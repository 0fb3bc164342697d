import { test as base, expect } from '@playwright/test';

import { servePage } from '../dev/browser/servePage';
import { storeAlarms } from '../dev/browser/storeAlarms';
import { CONTROL_PATH } from '../dev/market/control';
import { DEFAULT_MARKET } from '../dev/virtual/drafts';

export const FIVE_PERCENT = {
  type: 'change',
  changeMode: 'percent',
  changeThreshold: 5,
  timeFrameSec: 900,
  updateIntervalSec: 30,
};

/** The app and its stand-in phone, on a market that moves only when told to. */
class Belfry {
  constructor(page) {
    this.page = page;
    this.cards = page.getByTestId('alarm-card');
    this.ringing = page.getByRole('alertdialog');
    this.sheet = page.getByRole('dialog');
    this.panel = page.locator('aside');
    this.tone = this.panel.getByLabel('Tone', { exact: true });
    this.motor = this.panel.getByLabel('Motor', { exact: true });
    this.notices = this.panel.locator('li');
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  radio(name, group) {
    const within = group ? this.page.getByRole('radiogroup', { name: group }) : this.page;
    return within.getByRole('radio', { name, exact: true });
  }

  toggle(name) {
    return this.page.getByRole('switch', { name, exact: true });
  }

  text(text) {
    return this.page.locator('body > div').getByText(text).filter({ visible: true });
  }

  async open(alarms, settings) {
    if (alarms) await storeAlarms(this.page, alarms, settings);
    await this.page.goto('/');
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  async goTo(screen) {
    await this.button('Show navigation menu').click();
    await this.button(screen).click();
    await expect(this.page.getByRole('heading', { name: screen, exact: true })).toBeVisible();
  }

  async startAlarm() {
    await this.button('Create alarm').click();
    await this.field('Search exchanges').fill('kraken');
    await this.button('Kraken').click();
    await this.button(/^BTC\/USD\b/)
      .first()
      .click();
  }

  async openDetail() {
    await this.cards.first().getByRole('button').first().click();
  }

  async openEditor() {
    await this.openDetail();
    await this.button('Edit alarm').click();
  }

  async tellMarket(command) {
    await expect(
      await this.page.request.post(CONTROL_PATH, { data: { ...DEFAULT_MARKET, ...command } }),
    ).toBeOK();
  }

  setPrice(price, market) {
    return this.tellMarket({ type: 'price', price, ...market });
  }

  /** The phone meets the price on its own next tick. */
  async feed(price, market) {
    await this.setPrice(price, market);
    await this.simulate('+30 s');
  }

  /** Uses a control of the panel, which stays folded away. */
  async simulate(label) {
    await this.panel.getByText(label, { exact: true }).dispatchEvent('click');
    await expect(this.panel.locator('[aria-busy=false]')).toBeAttached({ timeout: 60_000 });
  }

  async restartBy(label) {
    const loaded = this.page.waitForEvent('load');
    await this.simulate(label);
    await loaded;
  }

  async drag(from, { x = 0, y = 0 }, midway) {
    const box = await from.boundingBox();
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    // A finger rests for a moment before it moves.
    await this.page.waitForTimeout(200);
    await this.page.mouse.move(start.x + x / 2, start.y + y / 2, { steps: 10 });
    await midway?.();
    await this.page.mouse.move(start.x + x, start.y + y, { steps: 10 });
    await this.page.mouse.up();
  }
}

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
    const app = new Belfry(page);
    await app.tellMarket({ type: 'hold', on: true });
    await provide(app);
    expect(errors).toEqual([]);
  },
});

export { expect };
