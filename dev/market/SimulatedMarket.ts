import type { Exchange } from '@belfry/contract';
import { NotFound } from '@belfry/server/errors';
import { Fault } from '@belfry/server/Fault';
import type { Listing, PriceCall, Section, Source } from '@belfry/server/source';

import type { Command, MarketStatus } from './control';
import { listingsOf } from './listings';

const STEP_MS = 5000;
/** A price strays about this far from where it was put, and forgets over this many steps. */
const STRAY = 0.004;
const MEMORY_STEPS = 360;

interface Ticker {
  listing: Listing;
  anchor: number;
  price: number;
  movedAt: number;
  unlisted: boolean;
}

const toTick = (price: number): number =>
  Number(price.toPrecision(price >= 1000 ? 6 : price >= 1 ? 5 : 4));

/** Prices that wander by themselves, and do as they are told. */
export class SimulatedMarket {
  private readonly tickers = new Map<string, Map<string, Ticker>>();
  private readonly failing = new Map<string, boolean>();
  private held = false;
  private skippedMs = 0;

  constructor(private readonly exchanges: readonly Exchange[]) {}

  get sources(): Source[] {
    return this.exchanges.map(({ id, name, category }) => {
      const listed = (): Promise<Ticker[]> =>
        this.failing.get(id)
          ? Promise.reject(new Fault('unavailable', 'The panel made this exchange fail'))
          : Promise.resolve([...this.tickersOf(id).values()].filter((ticker) => !ticker.unlisted));
      const call: PriceCall = {
        key: 'prices',
        fetch: async () =>
          (await listed()).map((ticker) => [ticker.listing.symbol, this.priceOf(ticker)]),
      };
      const section: Section = {
        segment: 'all',
        load: async () => ({ markets: (await listed()).map(({ listing }) => ({ listing, call })) }),
      };
      return { id, name, category, sections: [section] };
    });
  }

  status(exchangeId: string, symbol: string): MarketStatus {
    const tickers = this.tickersOf(exchangeId);
    const ticker = tickers.get(symbol);
    return {
      held: this.held,
      failing: this.failing.get(exchangeId) ?? false,
      unlisted: ticker?.unlisted ?? false,
      price: ticker ? this.priceOf(ticker) : null,
      symbols: [...tickers.keys()],
    };
  }

  run(command: Command): void {
    if (command.type === 'hold') this.held = command.on;
    else if (command.type === 'skip') this.skippedMs += command.ms;
    else if (command.type === 'fail') this.failing.set(command.exchangeId, command.on);
    else {
      const ticker = this.tickersOf(command.exchangeId).get(command.symbol);
      if (!ticker) throw new NotFound(`${command.exchangeId} has no ${command.symbol}`);
      if (command.type === 'unlist') ticker.unlisted = command.on;
      else {
        const price =
          command.type === 'price'
            ? command.price
            : toTick(ticker.price * (1 + command.percent / 100));
        Object.assign(ticker, { anchor: price, price, movedAt: this.now() });
      }
    }
  }

  private now(): number {
    return Date.now() + this.skippedMs;
  }

  private priceOf(ticker: Ticker): number {
    const steps = Math.floor((this.now() - ticker.movedAt) / STEP_MS);
    ticker.movedAt += steps * STEP_MS;
    if (steps > 0 && !this.held) {
      const kept = Math.exp(-steps / MEMORY_STEPS);
      const noise = (Math.random() + Math.random() + Math.random() - 1.5) * 2;
      const fresh = ticker.anchor * STRAY * noise * Math.sqrt(1 - kept ** 2);
      ticker.price = toTick(ticker.anchor + (ticker.price - ticker.anchor) * kept + fresh);
    }
    return ticker.price;
  }

  private tickersOf(exchangeId: string): Map<string, Ticker> {
    const known = this.tickers.get(exchangeId);
    if (known) return known;
    const exchange = this.exchanges.find(({ id }) => id === exchangeId);
    if (!exchange) throw new NotFound(`There is no exchange ${exchangeId}`);
    const tickers = new Map<string, Ticker>();
    for (const { listing, price } of listingsOf(exchange)) {
      tickers.set(listing.symbol, {
        listing,
        anchor: price,
        price: toTick(price),
        movedAt: this.now(),
        unlisted: false,
      });
    }
    this.tickers.set(exchangeId, tickers);
    return tickers;
  }
}
