import type { Pair } from '@belfry/contract';

import { Fault } from '../Fault';
import type { PriceCall, Section } from '../source';
import { Directory } from './Directory';
import type { IndexedMarket } from './MarketIndex';
import type { Context } from './SharedFetch';
import type { Tally } from './Tally';
import { Tickers } from './Tickers';
import { MINUTE, PRICES_FRESH_MS, waitAtMost } from './timing';

/** `lastPrice` is a hint in a picker: it may be this old, and is not worth a longer wait. */
const HINT_FRESH_MS = MINUTE;
const HINT_WAIT_MS = 3000;

/** Markets that cost a request each are fetched unnamed only where there are this few. */
const FEW_MARKETS = 10;

const isBulk = ({ call }: IndexedMarket): boolean => call.spacingMs === undefined;

function byCall(markets: IndexedMarket[]): { call: PriceCall; markets: IndexedMarket[] }[] {
  const groups = new Map<string, { call: PriceCall; markets: IndexedMarket[] }>();
  for (const market of markets) {
    const { call } = market;
    const group = groups.get(call.key);
    if (group) group.markets.push(market);
    else groups.set(call.key, { call, markets: [market] });
  }
  return [...groups.values()];
}

/** The markets and prices of one section of an exchange. */
export class SectionFeed {
  private readonly directory: Directory;
  private readonly tickers: Tickers;

  constructor(
    section: Section,
    private readonly context: Context,
  ) {
    this.directory = new Directory(section, context);
    this.tickers = new Tickers(context);
  }

  async price(symbol: string, tally: Tally): Promise<void> {
    const market = await this.directory.find(symbol);
    if (market instanceof Fault) tally.fail(market);
    else if (market === 'unlisted') tally.unlist(symbol);
    else {
      await this.priceTogether(market.call, [market], tally);
      if (tally.has(market)) this.directory.notePriced(symbol);
      else this.directory.noteUnpriced(symbol);
    }
    // Last, so that the list takes no turn from the price.
    void this.directory.refresh();
  }

  async priceAll(tally: Tally): Promise<void> {
    const index = await this.directory.index();
    if (index instanceof Fault) return tally.fail(index);
    const all = index.unexpired(this.context.now());
    const bulk = all.filter(isBulk);
    const wanted = all.length - bulk.length <= FEW_MARKETS ? all : bulk;
    if (wanted !== all) tally.skipped = true;
    await Promise.all(
      byCall(wanted).map(({ call, markets }) => this.priceTogether(call, markets, tally)),
    );
    void this.directory.refresh();
  }

  /** Gets ready what `pairs` reads. */
  async preparePairs(): Promise<Fault | undefined> {
    const index = await this.directory.index();
    if (index instanceof Fault) return index;
    const hints = byCall(index.unexpired(this.context.now()).filter(isBulk)).map(({ call }) =>
      this.tickers.get(call, HINT_FRESH_MS),
    );
    await waitAtMost(HINT_WAIT_MS, [...hints, this.directory.refresh()]);
    return undefined;
  }

  pairs(): Pair[] {
    return (this.directory.loaded?.unexpired(this.context.now()) ?? []).map(
      ({ listing, call }) => ({
        ...listing,
        lastPrice: this.tickers.recent(call, HINT_FRESH_MS)?.value.get(listing.symbol) ?? null,
      }),
    );
  }

  private async priceTogether(
    call: PriceCall,
    markets: IndexedMarket[],
    tally: Tally,
  ): Promise<void> {
    const answer = await this.tickers.get(call, PRICES_FRESH_MS);
    if (answer instanceof Fault) return tally.fail(answer);
    for (const market of markets) {
      tally.add(market, answer.value.get(market.listing.symbol), answer.at);
    }
  }
}
