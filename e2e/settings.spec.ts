import { version } from '../app/package.json';
import { expect, test } from './belfry';

test('a change of language reaches the screens and the notices at once, and is kept', async ({
  app,
  page,
}) => {
  await app.open([{ lowerLimit: 1 }, { lowerLimit: 2 }]);
  await app.goTo('Settings');
  await app.button('Language System').click();
  await app.radio('Русский').click();
  await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();
  await expect(app.notices).toContainText(['Активно 2 сигнала']);
  await page.reload();
  await expect(app.button('Создать сигнал')).toBeVisible();
});

test.describe('on a Japanese phone', () => {
  test.use({ locale: 'ja-JP' });

  test('the app starts in Japanese', async ({ app }) => {
    await app.open();
    await expect(app.text('アラームはまだありません')).toBeVisible();
  });
});

test('the theme, snooze length and default interval take effect at once', async ({ app, page }) => {
  await app.setPrice(99);
  await app.open([{ upperLimit: 100 }]);
  await app.goTo('Settings');
  for (const [row, choice] of [
    ['Theme System', 'Dark'],
    ['Snooze length 5 min', '10 min'],
    ['Default update interval 30 s', '1 min'],
  ]) {
    await app.button(row).click();
    await app.radio(choice).click();
  }
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(230, 237, 243)',
  );
  await app.goTo('Alarms');
  await app.startAlarm();
  await expect(app.button('Check every 1 min')).toBeVisible();
  await app.feed(101);
  await expect(app.button('Snooze 10 min')).toBeVisible();
});

test('About gives the version, the credits and the licence', async ({ app }) => {
  await app.open();
  await app.goTo('About');
  for (const text of [`Version ${version}`, 'CCXT', 'IBM Plex', 'Permission is hereby granted']) {
    await expect(app.text(text)).toBeVisible();
  }
});

test('storage from a newer version is left alone, with a message', async ({ app, page }) => {
  await app.open([{ lowerLimit: 1 }]);
  await app.restartBy('Force-quit');
  const stored = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key !== 'dev-phone')
        .sort(),
    );
  await page.evaluate(() => localStorage.setItem('belfry/format', '2'));
  const before = await stored();
  await app.button('Open Belfry').click();
  await expect(app.text('Update Belfry')).toBeVisible();
  expect(await stored()).toEqual(before);
});
