import { expect, FIVE_PERCENT, test } from './belfry';

test('Back keeps what was typed, and Cancel discards it', async ({ app }) => {
  await app.open();
  await app.startAlarm();
  await app.field('Upper limit').fill('123456');
  await app.button('Back').click();
  await app
    .button(/^ETH\/USD\b/)
    .first()
    .click();
  await expect(app.field('Upper limit')).toHaveValue('123456');
  await app.button('Cancel').click();
  await expect(app.text('No alarms yet')).toBeVisible();
});

test('leaving an edited alarm by Back asks first', async ({ app }) => {
  await app.open([{ lowerLimit: 1 }]);
  await app.openEditor();
  await app.field('Note').fill('<b>{{pair}}</b> & co');
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.button('Save').click();
  await expect(app.cards).toContainText('Kraken · <b>{{pair}}</b> & co');
});

test('only the first alarm asks about mobile data, and a double tap saves once', async ({
  app,
}) => {
  await app.open();
  for (const isFirst of [true, false]) {
    await app.startAlarm();
    await app.field('Lower limit').fill('1');
    await app.button('Save').evaluate((save) => [save.click(), save.click()]);
    if (isFirst) await app.button('Keep watching').click();
  }
  await expect(app.cards).toHaveCount(2);
  await app.goTo('Settings');
  await expect(app.toggle('Allow mobile data')).toBeChecked();
});

test('the Price Change sentence is live, and each rule has its error', async ({ app }) => {
  await app.setPrice(3400);
  await app.open([]);
  await app.startAlarm();
  await app.radio('Price Change').click();
  await app.field('Moves by more than').fill('5');
  await expect(
    app.text('above 3,570 or below 3,230. Ready to ring 15 min after you save.'),
  ).toBeVisible();

  await app.button('Check every 30 s').click();
  await app.field('Other').fill('5');
  await app.button('Confirm').click();
  await expect(app.text('The interval must be from 10 s to 1 h')).toBeVisible();
  await app.field('Other').fill('120');
  await app.button('Confirm').click();

  await app.field('Moves by more than').fill('1001');
  await app.radio('Other').click();
  await app.field('Time frame').fill('0.5');
  await app.button('Save').click();
  await expect(app.text('At most 1000%')).toBeVisible();
  await expect(app.text('The time frame must be from 60 s to 24 h')).toBeVisible();
  await app.field('Time frame').fill('2');
  await expect(app.text('The interval must be shorter than the time frame')).toBeVisible();

  await app.radio('USD').click();
  await app.radio('h').click();
  await app.button('Save').click();
  await expect(app.cards).toContainText('±1,001 USDin 2 h');
});

test('the retrace sentence says where a wide margin ends', async ({ app }) => {
  await app.setPrice(95);
  await app.open([{ upperLimit: 100, lowerLimit: 90, snoozeOnRetrace: true, retracePercent: 20 }]);
  await app.openEditor();
  await expect(app.text('The margin reaches past the other limit')).toBeVisible();
  await app.radio('Price Change').click();
  await app.field('Moves by more than').fill('5');
  await expect(app.text('it stops at the baseline')).toBeVisible();
  await app.field('Retrace margin').fill('100');
  await expect(app.text('Must be at least 0 and less than 100')).toBeVisible();
});

test('moving an alarm to another market starts a new window', async ({ app }) => {
  await app.open([FIVE_PERCENT]);
  await app.simulate('+5 min');
  await app.openEditor();
  await expect(app.text('Ready to ring 10 min after you save.')).toBeVisible();
  await app.button(/^Market/).click();
  await app.field('Search exchanges').fill('deribit');
  await app.button('Deribit').click();
  await app.radio('Options').click();
  await app.field('Search pairs').fill('xbt 80000 call');
  await app
    .button(/^BTC \d+ \w+ \d{4} 80,000 Call/)
    .first()
    .click();
  await app.button('Save').click();
  await expect(app.cards).toContainText(
    /80,000 Call.*Deribit · Mark price in BTC.*ready in 15 min/,
  );
});

test('with the proxy unreachable, lists come from the cache with their age, or offer Retry', async ({
  app,
  page,
}) => {
  await app.open();
  await app.startAlarm();
  await page.route('**/exchanges{,/**}', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 49 * 3600_000);
  await page.reload();

  await app.button('Create alarm').click();
  await expect(app.text('This list was saved 2 d ago.')).toBeVisible();
  await app.field('Search exchanges').fill('kraken');
  await app.button('Kraken').click();
  await expect(app.button('ETH/USD')).toBeVisible();
  await expect(app.text('This list was saved 2 d ago.')).toBeVisible();

  await app.button('Back').click();
  await app.field('Search exchanges').fill('bitstamp');
  await app.button('Bitstamp').click();
  await expect(app.text("Can't reach the price server")).toBeVisible();
  await page.unrouteAll();
  await app.button('Retry').click();
  await expect(app.button(/^ETH\/USD\b/)).toBeVisible();
});

test.describe('where the decimal mark is a comma', () => {
  test.use({ locale: 'de-DE' });

  test('an ambiguous number offers both readings, and saves neither unasked', async ({ app }) => {
    await app.open([]);
    await app.startAlarm();
    await app.field('Lower limit').fill('1.234');
    await app.button('Save').click();
    await expect(app.button('1,2340')).toBeVisible();
    await app.button('1 234').click();
    await app.button('Save').click();
    await expect(app.cards).toContainText('≤ 1 234');
  });
});

test('an edit is forecast from the baseline that the alarm keeps', async ({ app }) => {
  await app.setPrice(100);
  await app.open([FIVE_PERCENT]);
  await app.simulate('+15 min');
  await app.feed(104);
  await app.openEditor();
  await expect(app.text('From the baseline, 100, that is above 105 or below 95.')).toBeVisible();
  await app.field('Moves by more than').fill('3');
  await expect(app.text('already moved that far, so it will ring at once')).toBeVisible();
  await app.button('Save').click();
  await expect(app.ringing).toContainText('from 100 to 104');
});

test('the editor says whether saving rings at once or leaves the alarm off', async ({ app }) => {
  await app.setPrice(101);
  await app.open([{ upperLimit: 100 }]);
  await app.button('Turn off').click();
  await app.button(/^Upper limit of/).click();
  await expect(app.text('This alarm is off')).toBeVisible();
  await app.openEditor();
  await app.field('Note').fill('only a note');
  await expect(app.text('This alarm is off')).toBeVisible();
  await expect(app.text('ring at once')).toBeHidden();
  await app.field('Upper limit').fill('100.5');
  await expect(app.text('already past the limit, so it will ring at once')).toBeVisible();
});
