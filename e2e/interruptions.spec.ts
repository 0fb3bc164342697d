import { expect, test } from './belfry';

const ETHER = { symbol: 'ETH/USD' };

/** Time stands still between the two taps, so that a slow machine cannot part them. */
async function doubleTap(page, control, showsFirstTap) {
  await control.click({ trial: true });
  const { x, y, height } = await control.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.mouse.click(x + 20, y + height / 2);
  await page.clock.runFor(100);
  await showsFirstTap();
  await page.mouse.click(x + 20, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Turn off does not reach the alarm that takes its place', async ({
  app,
  page,
}) => {
  await app.setPrice(101);
  await app.open(Array(6).fill({ upperLimit: 100 }));
  const ringing = page.getByTestId('ringing-alarm');
  await doubleTap(page, app.button('Turn off').first(), () => expect(ringing).toHaveCount(5));
  await app.button('Turn off all').click({ trial: true });
  await expect(ringing).toHaveCount(5);
});

test('a double tap on Snooze does not cancel the editor underneath', async ({ app, page }) => {
  await app.setPrice(99);
  await app.open([{ upperLimit: 100 }]);
  await app.startAlarm();
  await app.field('Lower limit').fill('42');
  await app.feed(101);
  await doubleTap(page, app.button('Snooze 5 min'), () => expect(app.ringing).toBeHidden());
  await app.button('Save').click();
  await expect(app.cards.filter({ hasText: '≤ 42' })).toBeVisible();
});

test('a double tap on Save does not answer the question about mobile data', async ({
  app,
  page,
}) => {
  await app.open();
  await app.startAlarm();
  await app.field('Lower limit').fill('42');
  await doubleTap(page, app.button('Save'), () => expect(app.button('Wi-Fi only')).toBeVisible());
  await app.button('Keep watching').click();
  await app.goTo('Settings');
  await expect(app.toggle('Allow mobile data')).toBeChecked();
});

test('one Undo brings back several alarms, and waits out a ring', async ({ app, page }) => {
  await app.setPrice(99);
  const others = ['first', 'second'].map((note) => ({ ...ETHER, lowerLimit: 1, note }));
  await app.open([...others, { upperLimit: 100 }]);
  for (const left of [2, 1]) {
    await app.openDetail();
    await app.button('Delete alarm').click();
    await expect(app.cards).toHaveCount(left);
  }
  await app.feed(101);
  await expect(app.ringing).toBeVisible();
  await page.clock.fastForward(20_000);
  await app.button('Turn off').click();
  await expect(app.text('2 alarms deleted')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.cards).toContainText(['first', 'second', 'BTC/USD']);
});

test('a half-typed limit outlasts a search and a look at the chart, but not a newer save', async ({
  app,
}) => {
  await app.open([{ lowerLimit: 1 }]);
  await app.button(/^Lower limit of/).click();
  await app.field('Lower limit').fill('42');
  const search = app.field('Search pair, exchange or note');
  await search.fill('zzz');
  await expect(app.cards).toHaveCount(0);
  await search.clear();
  await expect(app.field('Lower limit')).toHaveValue('42');
  await expect(search).toBeFocused();
  await app.openDetail();
  await app.button('Back').click();
  await expect(app.field('Lower limit')).toHaveValue('42');
  await app.openEditor();
  await app.field('Lower limit').fill('7');
  await app.button('Save').click();
  await expect(app.cards).toContainText('≤ 7');
});

test('an open editor outlasts the lock screen', async ({ app }) => {
  await app.open();
  await app.startAlarm();
  await app.field('Lower limit').fill('42');
  await app.simulate('Lock');
  await expect(app.field('Lower limit')).toBeHidden();
  await app.button('Unlock').click();
  await expect(app.field('Lower limit')).toHaveValue('42');
});

test('what was typed in a sheet outlasts a ring', async ({ app }) => {
  await app.setPrice(99);
  await app.open([{ upperLimit: 100 }]);
  await app.goTo('Settings');
  await app.button(/^Snooze length/).click();
  await app.field('Other').fill('45');
  await app.feed(101);
  await app.button('Turn off').click();
  await expect(app.field('Other')).toHaveValue('45');
});

test('the keyboard cannot reach the list behind a ring', async ({ app, page }) => {
  await app.setPrice(99);
  await app.open([{ upperLimit: 100 }, { ...ETHER, lowerLimit: 1 }]);
  await app.toggle('Watch ETH/USD').focus();
  await app.feed(101);
  await app.button('Turn off').click({ trial: true });
  await page.keyboard.press('Enter');
  await app.button('Turn off').click();
  await expect(app.toggle('Watch ETH/USD')).toBeChecked();
});
