import { expect, test, vi } from 'vitest';

import { describeStatus } from './statusWording';
import { wordsFor } from './words';

// Hermes has none of these, so the words must do without them.
vi.hoisted(() => {
  for (const name of [
    'PluralRules',
    'Locale',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
  ]) {
    Reflect.deleteProperty(Intl, name);
  }
});

test.each([
  ['system', ['ru-RU'], 'ru'],
  ['system', ['de-DE', 'es-MX', 'en'], 'es'],
  ['system', ['zh-Hant-TW'], 'en'],
  ['system', [], 'en'],
  ['ja', ['ru-RU'], 'ja'],
])('the setting %s on a phone set to %j speaks %s', (setting, phone, language) => {
  expect(
    wordsFor(
      setting,
      phone.map((languageTag) => ({ languageTag })),
    ).language,
  ).toBe(language);
});

test.each([
  ['system', 'en-US', '70,000.5'],
  ['system', 'de-DE', '70\u00a0000,5'],
  ['system', 'es-ES', '70\u00a0000,5'],
  ['system', 'es-MX', '70,000.5'],
  ['ru', 'en-US', '70\u00a0000,5'],
  ['en', 'ru-RU', '70\u00a0000,5'],
])('the setting %s on a %s phone writes %s', (setting, phone, text) => {
  expect(wordsFor(setting, [{ languageTag: phone }]).number(70000.5)).toBe(text);
});

test('a decimal comma that was set apart from the language is followed', () => {
  expect(wordsFor('system', [{ languageTag: 'en-US', decimalSeparator: ',' }]).decimalMark).toBe(
    ',',
  );
});

test.each([
  ['en', 1, 'Watching 1 alarm'],
  ['en', 4, 'Watching 4 alarms'],
  ['es', 2, 'Vigilando 2 alarmas'],
  ['ja', 1, '1件を監視中'],
  ['ru', 3, 'Активно 3 сигнала'],
  ['ru', 11, 'Активно 11 сигналов'],
  ['ru', 21, 'Активен 21 сигнал'],
])('%s counts %i as "%s"', (language, count, text) => {
  expect(describeStatus(wordsFor(language, []), { kind: 'watching', count })).toBe(text);
});

test.each([
  ['en', '1 h 30 min', '2 min ago', '07:05\u00a0PM', '26 Mar 2027'],
  ['es', '1 h 30 min', 'hace 2 min', '19:05', '26 mar 2027'],
  ['ru', '1 ч 30 мин', '2 мин назад', '19:05', '26 мар. 2027\u00a0г.'],
  ['ja', '1時間30分', '2分前', '19:05', '2027年3月26日'],
])('%s words durations, ages, times and expiries', (language, ...expected) => {
  const words = wordsFor(language, []);
  const spaced = (texts) => texts.map((text) => text.replace(/\u00a0/g, ' '));
  expect(
    spaced([
      words.duration(5400),
      words.ago(150_000),
      words.time(new Date(2027, 0, 7, 19, 5).getTime()),
      words.expiry(Date.UTC(2027, 2, 26, 8)),
    ]),
  ).toEqual(spaced(expected));
});

test('a price keeps its digits, and the width of the one before it', () => {
  const words = wordsFor('en', []);
  expect(words.price(0.00000000172)).toBe('0.00000000172');
  expect(words.price(0.21, 0.2134)).toBe('0.2100');
  expect(words.price(3298)).toBe('3,298.00');
});

test("a user's text stays text inside a sentence", () => {
  const query = "<b>{{query}}</b> $t(nav.about) $& '";
  expect(wordsFor('en', []).t('common.noMatch', { query })).toBe(`Nothing matches “${query}”`);
});
