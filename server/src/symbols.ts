export const MAX_SYMBOL_LENGTH = 80;
const DAY_MS = 24 * 60 * 60_000;

// Real names hold spaces, lower case and Chinese, so only the separators are ruled out.
const SYMBOL = /^[^/:,\p{C}]+\/[^/:,\p{C}]+(:[^/:,\p{C}]+)?$/u;
const CONTRACT = /^([^/]*)\/[^:]*:(.+?)(?:-(\d\d)(\d\d)(\d\d)(-.+)?)?$/;

type MarketType = 'spot' | 'swap' | 'future' | 'option';

/** A part of an exchange's markets, in ccxt's words. */
export type Segment = MarketType | 'linear' | 'inverse' | 'contract' | 'all';

interface Shape {
  type: MarketType;
  /** Markets that any exchange lists in one and the same reply. */
  family: string;
  inverse?: boolean;
  /** Midnight UTC at the start of the day of expiry. */
  expiryDay?: number;
}

export const isSymbol = (text: string): boolean =>
  text.length <= MAX_SYMBOL_LENGTH && SYMBOL.test(text);

/** The form in which symbols that differ only by spaces and letter case are equal. */
export const folded = (symbol: string): string => symbol.replace(/\s/g, '').toUpperCase();

/** What a unified symbol says of its market, which may no longer be listed. */
export function shapeOf(symbol: string): Shape {
  const contract = CONTRACT.exec(folded(symbol));
  if (!contract) return { type: 'spot', family: 'spot' };
  const [, base, settle, year, month, day, strike] = contract;
  const type = strike ? 'option' : day ? 'future' : 'swap';
  const inverse = base === settle;
  return {
    type,
    family: `${type} ${inverse ? 'inverse' : settle} ${strike ? base : ''}`,
    inverse,
    expiryDay: day ? Date.parse(`20${year}-${month}-${day}`) : undefined,
  };
}

export const isPastExpiry = (symbol: string, now: number): boolean =>
  now >= (shapeOf(symbol).expiryDay ?? Infinity) + DAY_MS;

export function isInSegment(symbol: string, segment: Segment): boolean {
  if (segment === 'all') return true;
  const { type, inverse } = shapeOf(symbol);
  switch (segment) {
    case 'contract':
      return type !== 'spot';
    case 'linear':
    case 'inverse':
      return type !== 'option' && inverse === (segment === 'inverse');
    default:
      return type === segment;
  }
}
