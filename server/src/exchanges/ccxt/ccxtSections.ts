import ccxt, { Exchange, type Ticker } from 'ccxt';

import { Fault } from '../../Fault';
import { Pacer } from '../../Pacer';
import type { MarketList, Section } from '../../source';
import { shapeOf, type Segment } from '../../symbols';
import { LIST_TIMEOUT_MS, PRICE_TIMEOUT_MS, type Outgoing, type Upstream } from '../Upstream';
import { loadMarkets } from './loadMarkets';
import { marketsOf } from './marketsOf';
import { QUIRKS, type CcxtId } from './quirks';
import { throwAsFault } from './throwAsFault';

/** A request for a list lets requests for prices go first, for up to this long. */
const LIST_YIELDS_MS = 5000;
const LONGEST_QUEUE_MS = 60_000;

const JSON_START = /^\s*[[{]/;

/** ccxt works a missing last price out from the day's open or average, and that could ring. */
function tickerAsTraded(this: Exchange, ...given: Parameters<Exchange['safeTicker']>): Ticker {
  const ticker = Exchange.prototype.safeTicker.apply(this, given);
  if (!Number(this.safeString2(given[0], 'close', 'last'))) ticker.last = undefined;
  return ticker;
}

export function ccxtSections(id: CcxtId, upstream: Upstream): Section[] {
  const quirks = QUIRKS[id] ?? {};
  const pacer = new Pacer();

  // Each load makes a new instance, so that nothing of a failed load sticks and a reload cannot
  // disturb the instance in use. They share one throttle, to stay within the one rate limit.
  async function load(settings: object): Promise<MarketList> {
    let listing = true;
    let requests = 0;
    const exchange: Exchange = new ccxt[id]({
      ...settings,
      has: quirks.needsCurrencies ? {} : { fetchCurrencies: false },
      timeout: LIST_TIMEOUT_MS,
      enableLastHttpResponse: false,
      throttle: (weight = 1) =>
        pacer.wait({
          costMs: weight * exchange.rateLimit!,
          rank: performance.now() + (listing ? LIST_YIELDS_MS : 0),
          patienceMs: LONGEST_QUEUE_MS,
        }),
      safeTicker: tickerAsTraded,
      async fetchImplementation(url: string, outgoing: Outgoing) {
        requests += 1;
        const text = await upstream.read(url, outgoing);
        // ccxt would read a maintenance page as an empty list.
        if (!JSON_START.test(text)) throw new Fault('bad_reply', `No JSON from ${url}`);
        return new Response(text);
      },
    });
    const loaded = await loadMarkets(exchange).catch(throwAsFault);
    listing = false;
    exchange.timeout = PRICE_TIMEOUT_MS;

    const cameInParts = requests > (quirks.needsCurrencies ? 2 : 1);
    const families = new Set(loaded.map(({ symbol }) => shapeOf(symbol).family));
    return {
      markets: marketsOf(exchange, loaded, quirks),
      mayLack(symbol) {
        const { type, family } = shapeOf(symbol);
        return cameInParts && exchange.has[type] !== false && !families.has(family);
      },
    };
  }

  return Object.entries(quirks.lists ?? { all: {} }).map(([segment, settings]) => ({
    segment: segment as Segment,
    load: () => load(settings),
  }));
}
