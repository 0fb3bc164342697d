import type { Settings } from '@belfry/app/src/engine/settings';
import { expect, type Locator, type Page } from '@playwright/test';

import { CONTROL_PATH, type Command } from '../market/control';
import { DEFAULT_MARKET, type MarketName } from '../virtual/drafts';
import { storeAlarms, type StoredAlarm } from './storeAlarms';

type Name = string | RegExp;

/** Uses the app, its stand-in phone and the market, for the tests, screenshots and benchmark. */
export class AppDriver {
  readonly cards: Locator;
  readonly ringing: Locator;
  readonly sheet: Locator;
  readonly panel: Locator;
  readonly tone: Locator;
  readonly motor: Locator;
  readonly notices: Locator;

  constructor(readonly page: Page) {
    this.cards = page.getByTestId('alarm-card');
    this.ringing = page.getByRole('alertdialog');
    this.sheet = page.getByRole('dialog');
    this.panel = page.locator('aside');
    this.tone = this.panel.getByLabel('Tone', { exact: true });
    this.motor = this.panel.getByLabel('Motor', { exact: true });
    this.notices = this.panel.locator('li');
  }

  button(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  radio(name: Name, group?: Name): Locator {
    const within = group ? this.page.getByRole('radiogroup', { name: group }) : this.page;
    return within.getByRole('radio', { name, exact: true });
  }

  toggle(name: Name): Locator {
    return this.page.getByRole('switch', { name, exact: true });
  }

  text(text: Name): Locator {
    return this.page.locator('body > div').getByText(text).filter({ visible: true });
  }

  async open(alarms?: StoredAlarm[], settings?: Partial<Settings>): Promise<void> {
    if (alarms) await storeAlarms(this.page, alarms, settings);
    await this.page.goto('/');
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  async goTo(screen: string): Promise<void> {
    await this.button('Show navigation menu').click();
    await this.button(screen).click();
    await expect(this.page.getByRole('heading', { name: screen, exact: true })).toBeVisible();
  }

  async startAlarm(): Promise<void> {
    await this.button('Create alarm').click();
    await this.field('Search exchanges').fill('kraken');
    await this.button('Kraken').click();
    await this.button(/^BTC\/USD\b/)
      .first()
      .click();
  }

  async openDetail(index = 0): Promise<void> {
    await this.cards.nth(index).getByRole('button').first().click();
  }

  async openEditor(): Promise<void> {
    await this.openDetail();
    await this.button('Edit alarm').click();
  }

  async tellMarket(command: Partial<Command>): Promise<void> {
    await expect(
      await this.page.request.post(CONTROL_PATH, { data: { ...DEFAULT_MARKET, ...command } }),
    ).toBeOK();
  }

  setPrice(price: number, market?: Partial<MarketName>): Promise<void> {
    return this.tellMarket({ type: 'price', price, ...market });
  }

  /** The phone meets the price on its own next tick. */
  async feed(price: number, market?: Partial<MarketName>): Promise<void> {
    await this.setPrice(price, market);
    await this.simulate('+30 s');
  }

  /** Uses a control of the panel, which stays folded away. */
  async simulate(label: string): Promise<void> {
    await this.panel.getByText(label, { exact: true }).dispatchEvent('click');
    await expect(this.panel.locator('[aria-busy=false]')).toBeAttached({ timeout: 60_000 });
  }

  async restartBy(label: string): Promise<void> {
    const loaded = this.page.waitForEvent('load');
    await this.simulate(label);
    await loaded;
  }

  async drag(
    from: Locator,
    { x = 0, y = 0 }: { x?: number; y?: number },
    midway?: () => Promise<void>,
  ): Promise<void> {
    await from.hover();
    const box = (await from.boundingBox())!;
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.page.mouse.down();
    // A finger rests for a moment before it moves.
    await this.page.waitForTimeout(200);
    await this.page.mouse.move(start.x + x / 2, start.y + y / 2, { steps: 10 });
    await midway?.();
    await this.page.mouse.move(start.x + x, start.y + y, { steps: 10 });
    await this.page.mouse.up();
  }
}
