import { expect, test } from 'vitest';

import { createSearch } from './search';

const search = createSearch(
  [
    'Kraken Futures',
    'Kraken',
    'Korbit',
    'Bitkub',
    'Crypto.com',
    'Mercado Bitcóin',
    'Фиксация прибыли',
    'ビットコイン 利確',
  ],
  (name) => ({ names: [name], text: name }),
);

test.each([
  ['kra', ['Kraken Futures', 'Kraken']],
  ['  KRAKEN ', ['Kraken', 'Kraken Futures']],
  ['ｋｒａｋｅｎ　ｆ', ['Kraken Futures']],
  ['futures kraken', ['Kraken Futures']],
  ['krakan', ['Kraken Futures', 'Kraken']],
  ['crypto.com', ['Crypto.com']],
  ['bitcoin', ['Mercado Bitcóin']],
  ['ПРИБЫЛ', ['Фиксация прибыли']],
  ['利確', ['ビットコイン 利確']],
  ['zzzz', []],
  ['.*', []],
  ['k'.repeat(200), []],
])('"%s" finds %j', (query, found) => {
  expect(search(query)).toEqual(found);
});
