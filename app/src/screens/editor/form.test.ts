import { expect, test } from 'vitest';

import { marketOf } from '../../engine/market';
import { wordsFor } from '../../i18n/words';
import { initialValues, readForm } from './form';

const market = marketOf(
  { id: 'kraken', name: 'Kraken' },
  { symbol: 'BTC/USD', base: 'BTC', quote: 'USD', marketKind: 'spot' },
);
const context = { market, decimalMark: '.', defaultIntervalSec: 45 };
const read = (values) => readForm({ ...initialValues(wordsFor('en', [])), ...values }, context);
const change = { type: 'change', changeThreshold: '5' };
const typedFrame = (timeFrameSec, frameUnit) => ({
  ...change,
  framePreset: null,
  timeFrameSec,
  frameUnit,
});

test.each([
  [{}, { upperLimit: 'limitMissing' }],
  [{ upperLimit: '50', lowerLimit: '50' }, { upperLimit: 'upperNotAboveLower' }],
  [{ lowerLimit: 'abc' }, { lowerLimit: 'invalid' }],
  [{ upperLimit: '100', lowerLimit: '0' }, { lowerLimit: 'notPositive' }],
  [{ upperLimit: '1', note: 'x'.repeat(201) }, { note: 'noteTooLong' }],
  [{ upperLimit: '1', note: '🔔'.repeat(200) }, {}],
  [
    { upperLimit: '1', snoozeOnRetrace: true, retracePercent: '100' },
    { retracePercent: 'retraceOutOfRange' },
  ],
  [
    { upperLimit: '1', snoozeOnRetrace: true, retracePercent: '' },
    { retracePercent: 'retraceOutOfRange' },
  ],
  [{ upperLimit: '1', snoozeOnRetrace: true, retracePercent: '0' }, {}],
  [{ type: 'change' }, { changeThreshold: 'thresholdMissing' }],
  [{ ...change, changeThreshold: '1000.1' }, { changeThreshold: 'percentTooLarge' }],
  [{ ...change, changeThreshold: '5000', changeMode: 'amount' }, {}],
  [typedFrame('59', 's'), { timeFrameSec: 'frameOutOfRange' }],
  [typedFrame('24.5', 'h'), { timeFrameSec: 'frameOutOfRange' }],
  [
    { ...typedFrame('1', 'min'), updateIntervalSec: 60 },
    { updateIntervalSec: 'intervalNotBelowFrame' },
  ],
])('%j has the problems %j', (values, problems) => {
  expect(read(values).problems).toEqual(problems);
});

test('fields that are hidden neither block a save nor get saved', () => {
  const { draft, problems } = read({
    ...change,
    upperLimit: '9',
    lowerLimit: 'x',
    retracePercent: 'x',
  });
  expect(problems).toEqual({});
  expect(draft).toMatchObject({ upperLimit: null, lowerLimit: null, retracePercent: 0.5 });
});

test('the interval follows the frame, or the setting, until the user sets it', () => {
  const intervals = [
    {},
    typedFrame('60', 's'),
    change,
    { ...change, framePreset: 86_400 },
    { ...change, framePreset: 86_400, updateIntervalSec: 10 },
  ].map((values) => read(values).draft.updateIntervalSec);
  expect(intervals).toEqual([45, 10, 30, 300, 10]);
});

test.each(['en', 'ru'])('opening an alarm in %s and saving it changes nothing', (language) => {
  const words = wordsFor(language, []);
  for (const values of [
    { upperLimit: '70000', lowerLimit: '1.234', retracePercent: '12.345' },
    {
      ...typedFrame('5401', 's'),
      changeMode: 'amount',
      changeThreshold: '1.72e-9',
      updateIntervalSec: 11,
    },
    change,
  ]) {
    const { draft } = read(values);
    const reopened = readForm(initialValues(words, draft), {
      ...context,
      decimalMark: words.decimalMark,
    });
    expect(reopened).toEqual({ draft, problems: {} });
  }
});
