import { Fault } from '../Fault';
import type { Market, MarketList } from '../source';
import { folded, isInSegment, isPastExpiry, isSymbol, shapeOf, type Segment } from '../symbols';

export interface IndexedMarket extends Market {
  expiresAt: number;
}

/** One load of a section's list. */
export class MarketIndex {
  private readonly bySymbol = new Map<string, IndexedMarket>();
  private readonly byFoldedSymbol = new Map<string, IndexedMarket>();

  constructor(
    private readonly list: MarketList,
    segment: Segment,
  ) {
    for (const { listing, call } of list.markets) {
      const { symbol, expiry } = listing;
      if (!isSymbol(symbol) || !isInSegment(symbol, segment)) continue;
      const market = { listing, call, expiresAt: expiry ? Date.parse(expiry) : Infinity };
      this.bySymbol.set(symbol, market);
      this.byFoldedSymbol.set(folded(symbol), market);
    }
    if (this.bySymbol.size === 0) throw new Fault('bad_reply', 'The list of markets is empty');
  }

  /** Expired markets too. */
  find(symbol: string): IndexedMarket | undefined {
    return this.bySymbol.get(symbol) ?? this.byFoldedSymbol.get(folded(symbol));
  }

  unexpired(now: number): IndexedMarket[] {
    return [...this.bySymbol.values()].filter(({ expiresAt }) => expiresAt > now);
  }

  /** Whether a symbol that is not here may be listed all the same. */
  mayLack(symbol: string, now: number): boolean {
    return !isPastExpiry(symbol, now) && (this.list.mayLack?.(symbol) ?? false);
  }

  /** Exchanges delist a few markets at a time. To lose most of a family is to have lost a reply. */
  looksPartialAfter(previous: MarketIndex, now: number): boolean {
    const keptMinusLost = new Map<string, number>();
    for (const { listing } of previous.unexpired(now)) {
      const { family } = shapeOf(listing.symbol);
      const change = this.bySymbol.has(listing.symbol) ? 1 : -1;
      keptMinusLost.set(family, (keptMinusLost.get(family) ?? 0) + change);
    }
    return [...keptMinusLost.values()].some((balance) => balance < 0);
  }
}
