import { MARKET_KINDS, type Exchange, type Pair } from '@belfry/contract';

import { marketOf } from '../../engine/market';
import { createSearch } from '../../engine/search';
import { searchableMarket } from '../../i18n/marketWording';
import type { Words } from '../../i18n/words';

const LEADING_BASES = ['BTC', 'ETH', 'SOL', 'XRP', 'XAU', 'XAG'];
const LEADING_QUOTES = ['USD', 'USDT', 'USDC', 'EUR'];

const leading = (list: string[], code: string): string =>
  list.includes(code) ? String(list.indexOf(code)) : `~${code}`;

/** One string per pair, so that sorting thousands of them compares nothing else. */
function sortKey({ marketKind, base, quote, expiry = '', strike }: Pair): string {
  const pair = `${leading(LEADING_BASES, base)} ${leading(LEADING_QUOTES, quote)}`;
  return `${MARKET_KINDS.indexOf(marketKind)} ${pair} ${expiry} ${strike?.toFixed(6).padStart(20) ?? ''}`;
}

/** Among equal matches: spot first, then the most traded coins, then by expiry and strike. */
export function createPairSearch(
  words: Words,
  exchange: Pick<Exchange, 'id' | 'name'>,
  pairs: readonly Pair[],
): (query: string) => readonly Pair[] {
  const ordered = pairs
    .map((pair) => ({ pair, key: sortKey(pair) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ pair }) => pair);
  return createSearch(ordered, (pair) => searchableMarket(words, marketOf(exchange, pair)));
}
