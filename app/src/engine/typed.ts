import Decimal from 'big.js';

import { parseNumber, type DecimalMark } from './numbers';
import type { Problem } from './validation';

export const SECONDS_IN = { s: 1, min: 60, h: 3600, d: 86_400 } as const;
export type TimeUnit = 's' | 'min' | 'h';

/** What a field holds. An empty one is null with no problem: whether it may be is not its call. */
export interface Reading {
  value: number | null;
  problem?: Problem;
}

export function readNumber(text: string, mark: DecimalMark, unit?: string): Reading {
  const parsed = parseNumber(text, mark, unit);
  if (parsed.kind === 'number') return { value: parsed.value };
  return parsed.kind === 'empty' ? { value: null } : { value: null, problem: parsed.kind };
}

/** In whole seconds. */
export function readDuration(text: string, unit: TimeUnit, mark: DecimalMark): Reading {
  const reading = readNumber(text, mark, unit);
  if (reading.value === null) return reading;
  const seconds = new Decimal(reading.value).times(SECONDS_IN[unit]).toNumber();
  return Number.isInteger(seconds) ? { value: seconds } : { value: null, problem: 'partSecond' };
}
