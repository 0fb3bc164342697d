import { DDoSProtection, ExchangeNotAvailable, RateLimitExceeded } from 'ccxt';

import { Fault } from '../../Fault';

/** Some exchanges refuse with status 200, and ccxt reads why from the body. */
export function throwAsFault(error: unknown): never {
  if (error instanceof RateLimitExceeded || error instanceof DDoSProtection) {
    throw new Fault('rate_limited', error);
  }
  throw error instanceof ExchangeNotAvailable ? new Fault('unavailable', error) : Fault.from(error);
}
