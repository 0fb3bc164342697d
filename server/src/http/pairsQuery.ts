import { MAX_SYMBOLS_PER_REQUEST } from '@belfry/contract';

import { BadRequest } from '../errors';
import { isSymbol, MAX_SYMBOL_LENGTH } from '../symbols';

/** The symbols in `?pairs=`, or undefined when it is absent. */
export function readPairsQuery(pairs: string | string[] | undefined): string[] | undefined {
  if (pairs === undefined) return undefined;
  if (typeof pairs !== 'string') {
    throw new BadRequest('Give "pairs" once, with commas between the symbols.');
  }
  const symbols = pairs.split(',', MAX_SYMBOLS_PER_REQUEST + 1).map((symbol) => symbol.trim());
  if (symbols.length > MAX_SYMBOLS_PER_REQUEST) {
    throw new BadRequest(`Ask for at most ${MAX_SYMBOLS_PER_REQUEST} pairs in one request.`);
  }
  const malformed = symbols.findIndex((symbol) => !isSymbol(symbol));
  if (malformed >= 0) {
    throw new BadRequest(
      `Pair ${malformed + 1} is not a symbol like BTC/USD of up to ${MAX_SYMBOL_LENGTH} characters.`,
    );
  }
  return [...new Set(symbols)];
}
