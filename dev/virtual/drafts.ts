import { DRAFT_DEFAULTS, type AlarmDraft, type Market } from '@belfry/app/src/engine/alarm';
import { marketOf } from '@belfry/app/src/engine/market';

export type MarketName = Pick<Market, 'exchangeId' | 'symbol'>;

export const DEFAULT_MARKET: MarketName = { exchangeId: 'kraken', symbol: 'BTC/USD' };

/** A whole draft from what differs from a Price Hit alarm on Kraken's BTC/USD, every 10 s. */
export function draftOf(fields: Partial<AlarmDraft>): AlarmDraft {
  const { exchangeId: id, symbol } = { ...DEFAULT_MARKET, ...fields };
  const [base = '', quote = ''] = symbol.split(/[/:]/);
  const exchange = { id, name: id.charAt(0).toUpperCase() + id.slice(1) };
  return {
    ...marketOf(exchange, { symbol, base, quote, marketKind: 'spot', lastPrice: null }),
    ...DRAFT_DEFAULTS,
    type: 'hit',
    updateIntervalSec: 10,
    ...fields,
  };
}

/** The fields of a Price Change alarm for a move of `percent` within the frame. */
export function percentMove(percent: number, timeFrameSec: number): Partial<AlarmDraft> {
  return { type: 'change', changeMode: 'percent', changeThreshold: percent, timeFrameSec };
}
