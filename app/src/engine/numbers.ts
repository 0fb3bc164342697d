import Decimal from 'big.js';

export type DecimalMark = '.' | ',';

type ParsedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; readings: [grouped: number, decimal: number] }
  | { kind: 'empty' }
  | { kind: 'invalid' | 'negative' | 'outOfRange' };

const LONGEST_INPUT = 64;
const MAGNITUDE = { min: 1e-24, max: 1e18 };

/** "70,000" or "1.234": thousands to some readers, decimals to others. */
const TWO_READINGS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Groups of three, or the Indian twos, with one separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const CURRENCY_SIGN = /^[$€£¥₽₿₩₹]|[$€£¥₽₿₩₹円]$/;

function normalise(text: string, unit: string): string {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/[−–ー]/g, '-')
    .replace(/[\s'’]+/g, ' ')
    .trim();
  const suffix = unit.toLowerCase();
  const bare = suffix && plain.endsWith(suffix) ? plain.slice(0, -suffix.length).trim() : plain;
  return (unit === '%' ? bare : bare.replace(CURRENCY_SIGN, '')).replace(/^[+±]/, '').trim();
}

/** Rewrites digits and separators as JavaScript reads them; null if they make no number. */
function canonical(digits: string, mark: DecimalMark): string | null {
  const isDecimal = TWO_READINGS.test(digits) && digits.includes(mark);
  if (/^\d+$/.test(digits) || (GROUPED.test(digits) && !isDecimal)) {
    return digits.replace(/\D/g, '');
  }
  const [, whole = '', point = '', fraction = ''] = /^(.*)([.,])([\d ]*)$/.exec(digits) ?? [];
  const wholeReads = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(point));
  if (!wholeReads || !/\d/.test(whole + fraction)) return null;
  return `${whole.replace(/\D/g, '')}.${fraction.replace(/ /g, '')}`;
}

/** Reads a number as people type it. `unit` is the field's own, which may follow the digits. */
export function parseNumber(text: string, mark: DecimalMark, unit = ''): ParsedNumber {
  if (text.trim() === '') return { kind: 'empty' };
  if (text.length > LONGEST_INPUT) return { kind: 'outOfRange' };
  const parts = /^(-?) ?([\d., ]+)(e[+-]?\d+)?$/.exec(normalise(text, unit));
  const [, minus, digits = '', exponent = ''] = parts ?? [];
  // Before an exponent, nobody groups thousands.
  const plain = exponent ? canonical(digits.replace(',', '.'), '.') : canonical(digits, mark);
  if (plain === null) return { kind: 'invalid' };
  if (minus) return { kind: 'negative' };
  if (mark === ',' && !exponent && TWO_READINGS.test(digits)) {
    const read = (point: string): number => Number(digits.replace(/[.,]/, point));
    return { kind: 'ambiguous', readings: [read(''), read('.')] };
  }
  const value = Number(plain + exponent);
  const fits = Number(plain) === 0 || (value >= MAGNITUDE.min && value <= MAGNITUDE.max);
  return fits ? { kind: 'number', value } : { kind: 'outOfRange' };
}

export function decimalPlaces(value: number): number {
  const { c: digits, e: exponent } = new Decimal(value);
  return Math.max(0, digits.length - exponent - 1);
}

/** Every digit and no exponent, in a form that `parseNumber` reads back without asking. */
export function formatNumber(value: number, mark: DecimalMark, minDecimals = 0): string {
  const fixed = new Decimal(value).abs().toFixed(Math.max(minDecimals, decimalPlaces(value)));
  const [whole = '', fraction] = fixed.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, mark === '.' ? ',' : '\u00a0');
  const text = fraction ? grouped + mark + fraction : grouped;
  const padding = mark === ',' && TWO_READINGS.test(text) ? '0' : '';
  return (value < 0 ? '−' : '') + text + padding;
}

/** Shortens a computed price, such as 5 % above another, to the digits that a reader can use. */
export function roundComputed(value: number): number {
  const exact = new Decimal(value);
  return exact.prec(Math.max(6, exact.e + 3)).toNumber();
}
