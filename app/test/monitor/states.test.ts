import { describe, expect, test } from 'vitest';

import { ABOVE_110, phoneIn, phoneWith, SITUATIONS } from '../TestPhone';

const situationOf = ({ state, snoozeUntil }) =>
  state === 'snoozed' && snoozeUntil === null ? 'retraced' : state;

const ALL_ACTIVE = { off: 'active', ringing: 'active', retraced: 'active', snoozed: 'active' };
const GIVES_UP = { active: 'error', retraced: 'error' };

function unlist(phone) {
  phone.prices.setUnlisted(true);
  return phone.runFor(10);
}

/** Each event, with the situations that it changes. It must leave every other one alone. */
const TABLE = [
  ['switching on', (phone) => phone.send('switchOn', 'a'), { off: 'active' }],
  [
    'switching off',
    (phone) => phone.send('switchOff', 'a'),
    Object.fromEntries(SITUATIONS.map((situation) => [situation, 'off'])),
  ],
  [
    'a price on the limit',
    (phone) => phone.feed(110),
    { active: 'ringing', error: 'ringing', retraced: 'ringing' },
  ],
  ['a price well inside', (phone) => phone.feed(100), { error: 'active', ringing: 'retraced' }],
  ['a second failure', (phone) => phone.feed(0, 0), {}],
  ['a third failure', (phone) => phone.feed(0, 0, 0), GIVES_UP],
  ['an unlisted pair', unlist, GIVES_UP],
  ['Turn off', (phone) => phone.press('turnOff', 'a'), { ringing: 'off' }],
  ['Snooze', (phone) => phone.press('snooze', 'a'), { ringing: 'snoozed' }],
  [
    'ending a snooze',
    (phone) => phone.send('endSnooze', 'a'),
    { retraced: 'active', snoozed: 'active' },
  ],
  ['a new limit', (phone) => phone.edit('a', { upperLimit: 120 }), ALL_ACTIVE],
  [
    'a new market',
    (phone) => phone.edit('a', { symbol: 'ETH/USD' }),
    { ...ALL_ACTIVE, error: 'active' },
  ],
  [
    'a new note and sound',
    (phone) => phone.edit('a', { ...ABOVE_110, note: 'Sell', soundOverride: false }),
    {},
  ],
  ['a restart', (phone) => phone.restart(), {}],
];

describe.each(TABLE)('%s', (_, act, changes) => {
  const rows = SITUATIONS.map((from) => [from, changes[from] ?? from]);
  test.each(rows)('leaves an alarm that was %s %s', async (from, to) => {
    const phone = await phoneIn(from);
    expect(situationOf(phone.alarm('a'))).toBe(from);
    await act(phone);
    expect(situationOf(phone.alarm('a'))).toBe(to);
    expect(phone.ring !== null).toBe(to === 'ringing');
    expect(phone.outputs.state.notified).toEqual(to === 'ringing' ? ['a'] : []);
  });
});

describe('failures', () => {
  test.each([0, -1, NaN, Infinity, null, '111'])('a price of %o is one', async (price) => {
    const phone = await phoneWith({ a: { upperLimit: 110, lowerLimit: 90 } });
    await phone.feed(price);
    const unmoved = { state: 'active', lastPrice: 100 };
    expect(phone.alarm('a')).toMatchObject({ ...unmoved, lastError: 'noPrice', failureCount: 1 });
  });

  test('count only when they come in a row', async () => {
    const phone = await phoneIn('active');
    await phone.feed(0, 0, 100, 0, 0);
    expect(phone.stateOf('a')).toBe('active');
  });

  test('are counted across a restart', async () => {
    const phone = await phoneIn('active');
    await phone.feed(0, 0);
    await phone.restart();
    await phone.runFor(0);
    expect(phone.stateOf('a')).toBe('error');
  });

  test('are forgotten when the alarm is switched on', async () => {
    const phone = await phoneIn('error');
    phone.send('switchOff', 'a');
    phone.send('switchOn', 'a');
    await phone.runFor(0);
    expect(phone.alarm('a')).toMatchObject({ state: 'active', failureCount: 1 });
  });

  test('of one exchange or pair cost the others nothing', async () => {
    const phone = await phoneWith({
      down: { ...ABOVE_110, exchangeId: 'bitstamp' },
      gone: { ...ABOVE_110, symbol: 'LUNA/USD' },
      fine: ABOVE_110,
    });
    phone.prices.setFailing(true, 'bitstamp');
    phone.prices.setUnlisted(true, { symbol: 'LUNA/USD' });
    await phone.feed(100, 100, 111);
    expect([...phone.state.alarms.values()]).toMatchObject([
      { state: 'error', lastError: 'exchange' },
      { state: 'error', lastError: 'unlisted' },
      { state: 'ringing', lastError: null },
    ]);
  });

  test('mark the price of a ring as not live', async () => {
    const phone = await phoneIn('ringing');
    await phone.feed(0);
    const warning = expect.stringContaining('The exchange gave no price');
    expect(phone.ring.alarms).toMatchObject([{ price: '111.00', priceIsLive: false, warning }]);
  });
});
