import { Fault } from '../Fault';
import { Pacer } from '../Pacer';
import type { PriceCall } from '../source';
import { SharedFetch, type Answer, type Context } from './SharedFetch';
import { DEADLINE_MS } from './timing';

/** A call that starts later than this would answer after its callers have gone. */
const LATEST_START_MS = DEADLINE_MS - 1000;

type PriceTable = Map<string, number>;

/** A section's prices, kept apart by call, so that no market is fed another call's price. */
export class Tickers {
  private readonly fetches = new Map<string, SharedFetch<PriceTable>>();
  private readonly singles = new Pacer();

  constructor(private readonly context: Context) {}

  recent(call: PriceCall, maxAgeMs: number): Answer<PriceTable> | undefined {
    return this.fetches.get(call.key)?.recent(maxAgeMs);
  }

  get(call: PriceCall, maxAgeMs: number): Promise<Answer<PriceTable> | Fault> {
    const shared = this.fetches.get(call.key) ?? new SharedFetch(call.key, this.context);
    this.fetches.set(call.key, shared);
    return shared.get(maxAgeMs, () => this.fetch(call, shared.last?.at ?? 0));
  }

  private async fetch(call: PriceCall, lastAnsweredAt: number): Promise<PriceTable> {
    if (call.spacingMs !== undefined) {
      // When not all fit, the stalest go first, so that no pair is always the one left out.
      const turn = { costMs: call.spacingMs, rank: lastAnsweredAt, patienceMs: LATEST_START_MS };
      await this.singles.wait(turn);
    }
    const prices: PriceTable = new Map();
    for (const [symbol, price = NaN] of await call.fetch()) {
      if (Number.isFinite(price) && price > 0) prices.set(symbol, price);
    }
    if (prices.size === 0) throw new Fault('bad_reply', 'The reply holds no price');
    return prices;
  }
}
