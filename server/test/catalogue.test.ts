import { readFileSync } from 'node:fs';

import { CATEGORIES } from '@belfry/contract';
import ccxt, { exchanges } from 'ccxt';
import { describe, expect, test } from 'vitest';

import { CATALOGUE } from '../src/exchanges/catalogue';
import { QUIRKS } from '../src/exchanges/ccxt/quirks';
import { startProxy, status } from './proxy';

const IDS = CATALOGUE.map(({ id }) => id);
const venueOf = (id) => CATALOGUE.find((entry) => entry.id === id)?.twinOf ?? id;

/** The cells of each row of the table under a heading of docs/exchanges.md. */
function documented(heading) {
  const page = readFileSync(new URL('../../docs/exchanges.md', import.meta.url), 'utf8');
  const section = page.split('\n## ').find((text) => text.startsWith(heading));
  const [, , ...rows] = section.split('\n').filter((line) => line.startsWith('|'));
  return {
    page,
    rows: rows.map((row) =>
      row
        .replaceAll('`', '')
        .split(/ *\| */)
        .slice(1, -1),
    ),
  };
}

describe('the catalogue', () => {
  const venues = new Set(IDS.map(venueOf));

  test('has more than ninety distinct venues, in all four categories', () => {
    expect(new Set(IDS).size).toBe(IDS.length);
    expect([...venues].filter((id) => venueOf(id) !== id || !IDS.includes(id))).toEqual([]);
    expect(venues.size).toBeGreaterThan(90);
    expect(new Set(CATALOGUE.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  });

  test('counts once the exchanges that share a brand, or their code in ccxt', () => {
    const isKin = (id, other) =>
      id.startsWith(other) || (other in exchanges && ccxt[id]?.prototype instanceof ccxt[other]);
    const countedTwice = IDS.flatMap((id) =>
      IDS.filter((other) => isKin(id, other) && venueOf(id) !== venueOf(other)).map(() => id),
    );
    expect(countedTwice).toEqual([]);
  });

  test('asks for no bulk ticker where ccxt has none', () => {
    const lacking = IDS.filter((id) => id in exchanges && !new ccxt[id]().has.fetchTickers);
    expect(lacking).toContain('bitflyer');
    expect(lacking.filter((id) => !QUIRKS[id]?.request)).toEqual([]);
    expect(IDS).toEqual(expect.arrayContaining(Object.keys(QUIRKS)));
  });

  test('is what docs/exchanges.md lists and counts', () => {
    const { page, rows } = documented('The list');
    expect(rows.map((row) => row.slice(0, 4))).toEqual(
      CATALOGUE.map(({ name, id, category, twinOf = '' }) => [name, id, category, twinOf]),
    );
    expect(page).toContain(`${IDS.length} exchanges, which are ${venues.size} distinct venues`);
  });

  test("lacks only those of ccxt's exchanges that docs/exchanges.md accounts for", () => {
    expect(documented('Left out').rows.map(([id]) => id)).toEqual(
      Object.keys(exchanges).filter((id) => !IDS.includes(id)),
    );
  });
});

test.each([
  ['an HTML page', '<html>Back soon</html>'],
  ['an empty list', []],
  ['an empty object', {}],
  ['status 500', status(500)],
])('no exchange turns %s into a price or a delisting', async (_name, reply) => {
  // These lists are fixed, and rightly lack BTC/USDT.
  const ownPair = {
    bit2c: 'BTC/NIS',
    coincheck: 'BTC/JPY',
    coinspot: 'BTC/AUD',
    goldapi: 'XAU/USD',
    paymium: 'BTC/EUR',
    swissquote: 'XAU/USD',
  };
  const proxy = await startProxy({ '*': reply });
  const callers = IDS.map(async (id) => ({
    id,
    ...(await proxy.send(`/exchanges/${id}/prices?pairs=${ownPair[id] ?? 'BTC/USDT'}`)),
  }));
  const replies = await proxy.finish(Promise.all(callers));
  expect(replies.filter((each) => each.status !== 502)).toEqual([]);

  const isPlain = ({ url, redirect }) => url.startsWith('https://') && redirect === 'manual';
  expect(proxy.requests.length).toBeGreaterThanOrEqual(IDS.length);
  expect(proxy.requests.filter((request) => !isPlain(request))).toEqual([]);
});
