import { expect, FIVE_PERCENT, test } from './belfry';

const THREE = [
  { lowerLimit: 1, note: 'take profit' },
  { symbol: 'ETH/USD', lowerLimit: 2 },
  { exchangeId: 'binance', symbol: 'ETH/USDT', lowerLimit: 3 },
];

test('a limit is edited in place while prices tick', async ({ app, page }) => {
  await app.setPrice(90);
  await app.open([{ upperLimit: 100, lowerLimit: 80 }]);
  await app.button(/^Upper limit of/).click();
  const field = app.field('Upper limit');
  await field.fill('85');
  await expect(app.text('it will ring at once')).toBeVisible();
  await field.fill('70');
  await field.press('Enter');
  await expect(app.text('Upper must exceed lower')).toBeVisible();

  await field.fill(' 70 000,5');
  await app.feed(91);
  await expect(app.cards).toContainText('91.00');
  await expect(field).toBeFocused();
  await app.button('Confirm').click();
  await page.reload();
  await expect(app.cards).toContainText('≥ 70,000.5');
});

test('editing the threshold of an Off alarm switches it on, and says so', async ({ app }) => {
  await app.open([FIVE_PERCENT]);
  await app.toggle('Watch BTC/USD').click();
  await expect(app.cards).toContainText('Off');
  await app.button(/^Moves by more than/).click();
  await app.field('Moves by more than').fill('2,5%');
  await app.button('Confirm').click();
  await expect(app.text('BTC/USD is active again')).toBeVisible();
  await expect(app.cards).toContainText('±2.5%');
});

test('a swipe deletes, and Undo brings the alarm back in its place with its window', async ({
  app,
}) => {
  await app.open([THREE[0], { ...FIVE_PERCENT, symbol: 'ETH/USD' }, THREE[2]]);
  await app.simulate('+5 min');
  await app.drag(app.cards.nth(1).getByRole('switch'), { x: -280 });
  await expect(app.cards).toHaveCount(2);
  await app.button('Undo').click();
  await expect(app.cards).toContainText([
    'BTC/USD',
    /ETH\/USD.*Active.*ready in 10 min/,
    'ETH/USDT',
  ]);
});

test('a short swipe neither deletes nor presses what it began on', async ({ app }) => {
  await app.open([THREE[0]]);
  await app.drag(app.toggle('Watch BTC/USD'), { x: -40 });
  await app.simulate('+30 s');
  await expect(app.toggle('Watch BTC/USD')).toBeChecked();
});

test('prices tick during a drag, and do not disturb it', async ({ app, page }) => {
  await app.open(THREE);
  await app.drag(page.getByLabel('Reorder BTC/USD'), { y: 320 }, async () => {
    await app.feed(1234);
    await expect(app.text('1,234.00')).toBeVisible();
  });
  await expect(app.cards).toContainText(['≤ 2', '≤ 3', '≤ 1']);
});

test('an alarm is moved and deleted without gestures', async ({ app }) => {
  await app.open(THREE);
  await app.openDetail();
  await app.button('Move down').click();
  await app.button('Back').click();
  await expect(app.cards).toContainText(['≤ 2', '≤ 1', '≤ 3']);
  await app.openDetail();
  await app.button('Delete alarm').click();
  await expect(app.cards).toHaveText([/≤ 1/, /≤ 3/]);
});

test('search finds alarms by pair, exchange or note', async ({ app }) => {
  await app.open(THREE);
  const search = app.field('Search pair, exchange or note');
  for (const [query, found] of [
    ['eth', [/≤ 2/, /≤ 3/]],
    ['BINANCE ', [/≤ 3/]],
    ['profit', [/≤ 1/]],
    ['zebra', []],
  ]) {
    await search.fill(query);
    await expect(app.cards).toHaveText(found);
  }
  await expect(app.text('Nothing matches “zebra”')).toBeVisible();
  await app.button('Clear search').click();
  await expect(app.cards).toHaveCount(3);
});

test('offline, prices show their age under a notice that a setting hides', async ({ app }) => {
  await app.open([THREE[0]]);
  await expect(app.cards).toContainText('to lower');
  await app.simulate('Offline');
  await expect(app.text('No connection — prices paused')).toBeVisible();
  await app.simulate('+5 min');
  await expect(app.cards).toContainText('5 min ago');
  await expect(app.notices).toContainText(['No connection', 'Watching has stopped']);
  await app.goTo('Settings');
  await app.toggle('Hide no-internet notice').click();
  await app.goTo('Alarms');
  await expect(app.text('No connection — prices paused')).toBeHidden();
});

test('one tap allows mobile data', async ({ app }) => {
  await app.open([THREE[0]]);
  await app.simulate('Mobile data');
  await app.setPrice(4321);
  await app.button('Allow').click();
  await expect(app.cards).toContainText('4,321.00');
});

test('a failing exchange and an unlisted pair are errors that mend themselves', async ({ app }) => {
  await app.open([THREE[0]]);
  await app.simulate('Fail this exchange');
  await app.simulate('+30 s');
  await expect(app.cards).toContainText("ErrorThe exchange isn't answering");
  await expect(app.notices).toContainText(["1 alarm can't get prices"]);
  await app.simulate('Fail this exchange');
  await expect(app.cards).toContainText('Active');
  await app.simulate('Unlist this pair');
  await expect(app.cards).toContainText('ErrorPair no longer listed');
});

test('a denied permission is named, with the way to its setting', async ({ app }) => {
  await app.open([THREE[0]]);
  await app.simulate('Deny notifications');
  await expect(app.text('alarms cannot ring in the background')).toBeVisible();
  await app.button('Fix').click();
  await expect(app.text('alarms cannot ring in the background')).toBeHidden();
});

test('the list says from when to when nothing was watched', async ({ app }) => {
  await app.open([THREE[0]]);
  await app.restartBy('Force-quit');
  await app.simulate('+1 h');
  await app.button('Open Belfry').click();
  await expect(app.text(/Nothing was watched from .*\d\d:\d\d to \d\d:\d\d/)).toBeVisible();
});

test('an unreadable alarm is reported, and costs no other', async ({ app, page }) => {
  await app.open(THREE);
  await page.evaluate(() => localStorage.setItem('belfry/alarm/torn', '{"id":'));
  await page.reload();
  await expect(app.text('1 saved record could not be read')).toBeVisible();
  await expect(app.cards).toHaveCount(3);
});
