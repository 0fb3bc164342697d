import type { Exchange, exchanges, MarketInterface } from 'ccxt';

import type { Segment } from '../../symbols';

export type CcxtId = keyof typeof exchanges;

/** The ccxt call that prices a market. */
export type TickerRequest =
  | { method: 'fetchTicker' }
  | { method: 'fetchMarkets'; infoField: string }
  | {
      method: 'fetchTickers' | 'fetchMarkPrices';
      params?: object;
      /** The call must be given its symbols, and can take all that share this value. */
      symbolsBy?: string;
    };

export interface Quirks {
  /** Lists that load apart, each with the ccxt settings that load it. By default there is one. */
  lists?: Partial<Record<Segment, object>>;
  /** By default `fetchTickers()` with no params, since many exchanges would send them on. */
  request?: (market: MarketInterface) => TickerRequest;
  /** Markets that are listed but cannot be priced. */
  hide?: (market: MarketInterface) => boolean;
  /** No last trade is given, so every market takes its mark price. */
  markPriced?: true;
  /** Markets get their names from the list of currencies, which is otherwise not worth loading. */
  needsCurrencies?: true;
}

const SINGLY: TickerRequest = { method: 'fetchTicker' };
const tickers = (params?: object): TickerRequest => ({ method: 'fetchTickers', params });
const optionMarks = (params?: object): TickerRequest => ({
  method: 'fetchMarkPrices',
  params: { type: 'option', ...params },
});

export const rawField = ({ info }: MarketInterface, field: string): unknown =>
  (info as Record<string, unknown>)[field];

const byType = ({ spot }: MarketInterface): TickerRequest =>
  tickers({ type: spot ? 'spot' : 'swap' });
const INVERSE = tickers({ type: 'swap', subType: 'inverse' });
const byMargin = (market: MarketInterface): TickerRequest =>
  market.inverse ? INVERSE : byType(market);
const contractsSingly = ({ spot }: MarketInterface): TickerRequest => (spot ? tickers() : SINGLY);

const ofTypes = (types: object, more?: object): object => ({
  options: { fetchMarkets: { types, ...more } },
});
const oneEach = (...segments: Segment[]): Quirks['lists'] =>
  Object.fromEntries(segments.map((segment) => [segment, ofTypes([segment])]));
/** For exchanges that have a method for each list, and no setting to choose among them. */
const through = (method: string): object => ({
  fetchMarkets(this: Exchange): unknown {
    return (this[method] as (params: object) => unknown).call(this, {});
  },
});

const SPOT_AND_SWAP_TYPES = { spot: ofTypes(['spot']), contract: ofTypes(['swap']) };
const SPOT_AND_SWAP_METHODS = {
  spot: through('fetchSpotMarkets'),
  contract: through('fetchSwapMarkets'),
};
const PER_PAIR: Quirks = { request: () => SINGLY };
const PER_TYPE: Quirks = { request: byType };

const BYBIT: Quirks = {
  lists: {
    ...oneEach('spot', 'linear', 'inverse'),
    // Otherwise only the first page of each coin's options is read.
    option: ofTypes(['option'], { loadAllOptions: true }),
  },
  request: (market) =>
    market.option ? tickers({ type: 'option', baseCoin: market.baseId }) : byMargin(market),
};

const DERIBIT_BOOKS = ['BTC', 'ETH', 'USDC', 'USDT'];
const NO_HTX_TYPES = { spot: false, linear: false, inverse: false };

/** All that differs from one ccxt exchange to the next. It holds for the pinned version. */
export const QUIRKS: Partial<Record<CcxtId, Quirks>> = {
  aster: PER_TYPE,
  // Shares that trade by request for quote are priced only when named.
  backpack: {
    request: (market) =>
      rawField(market, 'marketType') === 'RFQ'
        ? { method: 'fetchTickers', symbolsBy: 'RFQ' }
        : tickers(),
  },
  bigone: PER_TYPE,
  binance: {
    lists: oneEach('spot', 'linear', 'inverse', 'option'),
    // Its option tickers have no mark price.
    request: (market) => (market.option ? optionMarks() : byMargin(market)),
  },
  bingx: {
    lists: {
      spot: through('fetchSpotMarkets'),
      linear: through('fetchSwapMarkets'),
      inverse: through('fetchInverseSwapMarkets'),
    },
    request: byMargin,
  },
  bit2c: PER_PAIR,
  bitbank: PER_PAIR,
  bitflyer: PER_PAIR,
  bitget: {
    lists: SPOT_AND_SWAP_TYPES,
    request: (market) =>
      market.settle === 'USDC'
        ? tickers({ type: 'swap', productType: 'USDC-FUTURES' })
        : byMargin(market),
    // Demo trading.
    hide: ({ contract, quote }) => contract === true && quote.startsWith('SUSD'),
  },
  bitrue: { lists: oneEach('spot', 'linear', 'inverse'), request: contractsSingly },
  bitso: PER_PAIR,
  // In the bulk reply ccxt leaves perpetuals under their raw names.
  bitstamp: { request: contractsSingly },
  // Its bulk reply comes back under raw ids.
  btcbox: PER_PAIR,
  btcmarkets: PER_PAIR,
  bullish: PER_PAIR,
  bybit: BYBIT,
  bybitid: BYBIT,
  coinbase: {
    request: (market) =>
      market.swap ? tickers({ type: 'swap', contract_expiry_type: 'PERPETUAL' }) : byType(market),
  },
  // Its bulk call demands symbols, and loops over them.
  coinbaseinternational: PER_PAIR,
  coincheck: PER_PAIR,
  // ccxt would throw on the whole reply for one row that the list of markets lacks.
  coinmate: {
    lists: {
      all: {
        market(this: Exchange, id: string): unknown {
          return this.safeMarket(id);
        },
      },
    },
  },
  // Its bulk call throws, and BTC/USDT would get the price in AUD.
  coinspot: { ...PER_PAIR, hide: ({ quote }) => quote !== 'AUD' },
  // Its options have no mark price.
  cryptocom: { hide: ({ option }) => option === true },
  deepcoin: { lists: SPOT_AND_SWAP_TYPES, request: byType },
  deribit: {
    request: ({ base, quote, settle, swap, type }) =>
      tickers({
        code: settle ?? (DERIBIT_BOOKS.includes(base) ? base : quote),
        kind: swap ? 'future' : type,
      }),
  },
  derive: { ...PER_PAIR, markPriced: true },
  digifinex: PER_TYPE,
  dydx: { request: () => ({ method: 'fetchMarkets', infoField: 'oraclePrice' }) },
  gate: {
    lists: oneEach('spot', 'swap', 'future', 'option'),
    request: ({ base, option, settleId, spot, type }) =>
      option
        ? { method: 'fetchTickers', symbolsBy: base }
        : tickers(spot ? { type } : { type, settle: settleId }),
  },
  grvt: PER_PAIR,
  // Nothing says that its bulk reply holds contracts.
  hashkey: { request: contractsSingly },
  hibachi: PER_PAIR,
  htx: {
    lists: {
      spot: ofTypes({ ...NO_HTX_TYPES, spot: true }),
      linear: ofTypes({ ...NO_HTX_TYPES, linear: true }),
      inverse: ofTypes({ ...NO_HTX_TYPES, inverse: true }),
    },
    request: ({ spot, subType, type }) => tickers(spot ? { type } : { type, subType }),
  },
  hyperliquid: {
    lists: { spot: ofTypes(['spot']), contract: ofTypes(['swap', 'hip3']) },
    // The bare call would also ask each builder's exchange, at half a second apiece.
    request: (market) => (rawField(market, 'hip3') ? tickers({ hip3: true }) : byType(market)),
    needsCurrencies: true,
  },
  independentreserve: PER_PAIR,
  kraken: { needsCurrencies: true },
  kucoin: {
    lists: { ...SPOT_AND_SWAP_TYPES, spot: ofTypes(['spot'], { fetchTickersFees: false }) },
    request: byType,
  },
  latoken: { needsCurrencies: true },
  lbank: { lists: SPOT_AND_SWAP_METHODS, request: byType },
  mercado: PER_PAIR,
  mexc: { lists: SPOT_AND_SWAP_METHODS, request: byType },
  myokx: { lists: SPOT_AND_SWAP_TYPES, request: byType },
  okx: {
    lists: oneEach('spot', 'swap', 'future', 'option'),
    // Its option tickers have no mark price.
    request: ({ baseId, option, type }) =>
      option ? optionMarks({ uly: `${baseId}-USD` }) : tickers({ type }),
  },
  paymium: PER_PAIR,
  phemex: { request: (market) => (market.settle === 'USD' ? INVERSE : byMargin(market)) },
  poloniex: { lists: SPOT_AND_SWAP_METHODS, request: byType },
  // Its bulk reply comes back under raw ids, and only the books shared with Binance have a ticker.
  tokocrypto: { ...PER_PAIR, hide: (market) => Number(rawField(market, 'type') ?? 1) !== 1 },
  toobit: PER_TYPE,
  weex: PER_TYPE,
  whitebit: PER_TYPE,
  woo: { hide: ({ spot }) => spot === true },
  xt: {
    lists: { ...SPOT_AND_SWAP_METHODS, contract: through('fetchSwapAndFutureMarkets') },
    request: byMargin,
  },
  zaif: PER_PAIR,
  zebpay: { lists: SPOT_AND_SWAP_TYPES, request: contractsSingly },
};
