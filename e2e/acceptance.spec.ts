import { expect, FIVE_PERCENT, test } from './belfry';

test('1. a fresh install shows the empty state and the create button', async ({ app }) => {
  await app.open();
  await expect(app.text('No alarms yet')).toBeVisible();
  await expect(app.button('Create alarm')).toBeVisible();
});

test('2. searching "kra" lists only matching exchanges, and picking one loads its pairs', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Create alarm').click();
  await app.field('Search exchanges').fill('kra');
  await expect(app.button('Kraken')).toBeVisible();
  await expect(
    page.getByRole('main').getByRole('button').filter({ hasText: /./, hasNotText: /kra/i }),
  ).toHaveCount(0);
  await app.button('Kraken').click();
  await expect(app.button(/^ETH\/USD [\d,.]+$/)).toBeVisible();
});

test('3. upper limit 100, fed 99 then 101, shows the ringing screen and is Ringing', async ({
  app,
}) => {
  await app.setPrice(99);
  await app.open();
  await app.startAlarm();
  await app.field('Upper limit').fill('100');
  await app.button('Save').click();
  await app.button('Wi-Fi only').click();
  await expect(app.cards).toContainText('Active1.01% to upper');

  await app.feed(101);
  await expect(app.ringing).toContainText('Crossed upper limit 100');
  await expect(app.cards).toContainText('Ringing');
  await expect(app.tone).toHaveText('Carillon');

  await app.button('Turn off').click();
  await expect(app.cards).toContainText('Off');
  await expect(app.tone).toHaveText('Silent');
});

test('4. upper 50 and lower 60 shows "Upper must exceed lower" and saves nothing', async ({
  app,
  page,
}) => {
  await app.open();
  await app.startAlarm();
  await app.field('Upper limit').fill('50');
  await app.field('Lower limit').fill('60');
  await app.button('Save').click();
  await expect(app.text('Upper must exceed lower')).toBeVisible();
  await page.reload();
  await expect(app.text('No alarms yet')).toBeVisible();
});

test('5. 5 % in 15 min, with 100 held for 15 min, fires at 106', async ({ app }) => {
  await app.setPrice(100);
  await app.open([]);
  await app.startAlarm();
  await app.radio('Price Change').click();
  await app.field('Moves by more than').fill('5');
  await expect(app.radio('15 min')).toBeChecked();
  await expect(app.button('Check every 30 s')).toBeVisible();
  await app.button('Save').click();
  await expect(app.cards).toContainText('Collecting · ready in 15 min');

  await app.simulate('+15 min');
  await app.feed(106);
  await expect(app.ringing).toContainText('Up 6.00% in 15 min, from 100 to 106');
});

test('5. 5 % in 15 min, with 100 held for 15 min, does not fire at 104', async ({ app }) => {
  await app.setPrice(100);
  await app.open([FIVE_PERCENT]);
  await app.simulate('+15 min');
  await app.feed(104);
  await expect(app.cards).toContainText('+4.00%ActiveRings above 105');
  await expect(app.ringing).toBeHidden();
});

test('6. on a locked phone, Turn off works without unlocking and the sound stops', async ({
  app,
}) => {
  await app.setPrice(99);
  await app.open([{ upperLimit: 100, note: 'sell half' }]);
  await app.simulate('Lock');
  await app.feed(101);
  await expect(app.tone).toHaveText('Carillon');
  await expect(app.text('Kraken · sell half')).toBeVisible();
  await app.button('Turn off').click();
  await expect(app.tone).toHaveText('Silent');
  await expect(app.button('Unlock')).toBeVisible();
});

test('7. with auto-snooze at 1 min, a ring left alone is Snoozed and the sound stops', async ({
  app,
}) => {
  await app.setPrice(101);
  await app.open([]);
  await app.startAlarm();
  await app.field('Upper limit').fill('100');
  await app.button('Auto-snooze Default (never)').click();
  await app.radio('1 min').click();
  await app.button('Save').click();
  await expect(app.tone).toHaveText('Carillon');
  await app.simulate('+1 min');
  await expect(app.cards).toContainText(/Snoozed until \d\d:\d\d/);
  await expect(app.tone).toHaveText('Silent');
});

test('8. upper 100 with a 2 % retrace, fed 101 then 97, becomes Snoozed', async ({ app }) => {
  await app.setPrice(101);
  await app.open([]);
  await app.startAlarm();
  await app.field('Upper limit').fill('100');
  await app.toggle('Snooze on retrace').click();
  await app.field('Retrace margin').fill('2');
  await expect(app.text('After a rise, goes quiet at 98.')).toBeVisible();
  await app.button('Save').click();
  await expect(app.ringing).toContainText('Snoozes at 98');
  await app.feed(97);
  await expect(app.cards).toContainText('SnoozedRetraced · rings at 100');
  await expect(app.tone).toHaveText('Silent');
});

test('9. on mobile data nothing is fetched and rows show Paused; Wi-Fi resumes', async ({
  app,
  page,
}) => {
  await app.setPrice(90);
  await app.open([{ upperLimit: 100 }]);
  await expect(app.cards).toContainText('90.00');
  await app.simulate('Mobile data');
  await expect(app.cards).toContainText('Paused (mobile data)');
  const fetches = [];
  page.on('request', (request) => request.url().includes('/prices') && fetches.push(request.url()));
  await app.feed(95);
  expect(fetches).toEqual([]);
  await app.simulate('Wi-Fi');
  await expect(app.cards).toContainText('95.00');
});

test('10. the order of two reordered alarms is kept across a force-quit', async ({ app, page }) => {
  await app.open([{ lowerLimit: 1 }, { symbol: 'ETH/USD', lowerLimit: 1 }]);
  await app.drag(page.getByLabel('Reorder BTC/USD'), { y: 170 });
  await expect(app.cards).toContainText(['ETH/USD', 'BTC/USD']);
  await app.restartBy('Force-quit');
  await app.button('Open Belfry').click();
  await expect(app.cards).toContainText(['ETH/USD', 'BTC/USD']);
});

test('11. with vibration on globally, an alarm overridden to off fires without it', async ({
  app,
}) => {
  await app.setPrice(99);
  await app.open([{ upperLimit: 100 }, { upperLimit: 110 }]);
  await app.openEditor();
  await app.radio('Off', 'Vibration').click();
  await app.button('Save').click();
  await expect(app.cards.first().getByLabel('Vibration off')).toBeVisible();
  await app.feed(101);
  await expect(app.tone).toHaveText('Carillon');
  await expect(app.motor).toHaveText('Still');
  await app.feed(111);
  await expect(app.motor).toHaveText('Vibrating');
});

test('12. after a reboot an active alarm fetches again without the app being opened', async ({
  app,
}) => {
  await app.setPrice(99);
  await app.open([{ upperLimit: 100 }]);
  await app.restartBy('Reboot');
  await expect(app.text('Watching 1 alarm')).toBeVisible();
  await app.feed(101);
  await expect(app.text('Crossed upper limit 100')).toBeVisible();
  await expect(app.tone).toHaveText('Carillon');
  await expect(app.cards).toHaveCount(0);
});
