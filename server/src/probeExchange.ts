import type { Pair } from '@belfry/contract';

import { Fault } from './Fault';
import type { Feeds } from './feeds/Feeds';

/** One quiet market does not make an exchange broken. */
const PAIRS_TRIED = 3;

export interface Finding {
  pairs?: number;
  symbol?: string;
  price?: number;
  problem?: string;
}

const likelihood = ({ base, lastPrice, marketKind }: Pair): number =>
  (lastPrice ? 8 : 0) +
  (marketKind === 'option' ? 0 : 4) +
  (base === 'BTC' || base === 'XAU' ? 2 : 0) +
  (marketKind === 'future' ? 0 : 1);

/** Asks an exchange what a phone would: its pairs, then a price. */
export async function probeExchange(feeds: Feeds, id: string): Promise<Finding> {
  let pairs: Pair[] | undefined;
  try {
    pairs = (await feeds.pairs(id)).value;
    const likeliest = pairs.toSorted((a, b) => likelihood(b) - likelihood(a)).slice(0, PAIRS_TRIED);
    const symbols = likeliest.map(({ symbol }) => symbol);
    const { prices } = (await feeds.prices(id, symbols)).value;
    const symbol = symbols.find((each) => prices[each]);
    return symbol
      ? { pairs: pairs.length, symbol, price: prices[symbol]! }
      : { pairs: pairs.length, problem: `No price for ${symbols.join(', ')}` };
  } catch (error) {
    const { reason, detail } = Fault.from(error);
    return { pairs: pairs?.length ?? 0, problem: `${reason}: ${detail.replace(/\s+/g, ' ')}` };
  }
}
