import { AxeBuilder } from '@axe-core/playwright';

import { expect, FIVE_PERCENT, test } from './belfry';

async function audit(page, screen) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(-120)} ${node.failureSummary}`),
    );
  expect.soft(serious, screen).toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme, axe finds nothing serious`, () => {
    // Colours are judged wrongly in the middle of a fade.
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('while creating an alarm', async ({ app, page }) => {
      await app.open();
      await audit(page, 'empty list');
      await app.button('Create alarm').click();
      await app.field('Search exchanges').fill('bin');
      await expect(app.button('Binance')).toBeVisible();
      await audit(page, 'exchanges');
      await app.button('Binance').click();
      await expect(app.radio('Spot')).toBeVisible();
      await audit(page, 'pairs');
      await app
        .button(/^ETH\/USDT/)
        .first()
        .click();
      await app.toggle('Snooze on retrace').click();
      await app.button('Save').click();
      await audit(page, 'Price Hit with an error');
      await app.radio('Price Change').click();
      await app.field('Moves by more than').fill('5');
      await audit(page, 'Price Change');
      await app.button('Save').click();
      await expect(app.sheet).toBeVisible();
      await audit(page, 'mobile data question');
    });

    test('with alarms in every state', async ({ app, page }) => {
      await app.setPrice(101);
      await app.open([
        { upperLimit: 100 },
        { upperLimit: 99, snoozeOnRetrace: true },
        FIVE_PERCENT,
        { symbol: 'GONE/USD', lowerLimit: 1 },
      ]);
      await expect(app.button('Turn off all')).toBeVisible();
      await audit(page, 'several ringing');
      await app.button('Snooze 5 min').first().click();
      await audit(page, 'one ringing');
      await app.button('Turn off').click();
      await app.simulate('Mobile data');
      await audit(page, 'list');
      await app.openDetail();
      await audit(page, 'detail');
    });

    test('in the drawer, Settings and About', async ({ app, page }) => {
      await app.open();
      await app.button('Show navigation menu').click();
      await expect(app.button('Settings')).toBeInViewport({ ratio: 1 });
      await audit(page, 'drawer');
      await app.button('Settings').click();
      for (const row of [/^Ringtone/, /^Auto-snooze/]) {
        await app.button(row).click();
        await expect(app.sheet).toBeVisible();
        await audit(page, String(row));
        await app.button('Close').click();
      }
      await audit(page, 'Settings');
      await app.goTo('About');
      await audit(page, 'About');
    });
  });
}
