import { expect, FIVE_PERCENT, test } from './belfry';

const RETRACING = { upperLimit: 100, snoozeOnRetrace: true, retracePercent: 2 };

test('the chart shows the baseline and both triggers, draws a gap, and reads out under a finger', async ({
  app,
  page,
}) => {
  await app.setPrice(100);
  await app.open([FIVE_PERCENT]);
  await app.simulate('+5 min');
  await app.simulate('Offline');
  await app.setPrice(102.5);
  await app.simulate('+5 min');
  await app.simulate('Wi-Fi');
  await app.simulate('+1 min');
  await app.openDetail();

  const chart = page.getByRole('img', { name: 'Price chart, from 100 to 102.5' });
  await expect(chart).toHaveText('Rings above 105BaselineRings below 95');
  await expect(chart.locator('path[fill=none]')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
  await app.drag(chart, { x: 300 }, () =>
    expect(app.text(/^10(0\.0|2\.5)0 · \d\d:\d\d:\d\d$/)).toBeVisible(),
  );
});

test('a wick leaves one trace and a line in the history, however often it comes', async ({
  app,
}) => {
  await app.setPrice(95);
  await app.open([RETRACING]);
  await app.simulate('Wick');
  await app.simulate('Wick');
  await expect(app.notices).toHaveText([
    /Watching 1 alarm/,
    /BTC\/USD crossed 100 at \d\d:\d\d, peaked at 102.4, retraced at \d\d:\d\d/,
  ]);
  await app.openDetail();
  await expect(app.text(/Crossed upper limit 100\sPeaked at 102.4 · Retraced at/)).toHaveCount(2);
});

test('a wobble around the limit is one unbroken ring', async ({ app }) => {
  await app.setPrice(95);
  await app.open([RETRACING]);
  await app.simulate('Wobble');
  await app.button('Turn off').click();
  await app.openDetail();
  await expect(app.text(/Peaked at/)).toHaveText([/Turned off at/]);
});

test('ending a snooze early rings at once if the breakout still stands', async ({ app }) => {
  await app.setPrice(100);
  await app.open([{ ...FIVE_PERCENT, timeFrameSec: 60 }]);
  await app.simulate('Breakout');
  await app.button('Snooze 5 min').click();
  await app.simulate('+1 min');
  await app.simulate('+1 min');
  await app.openDetail();
  await expect(app.text(/Snoozed until \d\d:\d\d/)).toBeVisible();
  await app.button('End snooze').click();
  await expect(app.ringing).toContainText('from 100 to 107.1');
});
