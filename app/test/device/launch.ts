import { pass, phone } from './natives';

import { beforeEach, vi } from 'vitest';

import { draftOf } from '../../../dev/virtual/drafts';
import { HttpPriceClient } from '../../device/HttpPriceClient';
import { startOnPhone } from '../../device/startOnPhone';
import { FakeAlarmService } from './fakeAlarmService';

export const market = { price: 0, requests: 0 };

beforeEach(() => {
  Object.assign(market, { price: 99, requests: 0 });
  vi.spyOn(HttpPriceClient.prototype, 'fetchPrices').mockImplementation(async () => {
    market.requests += 1;
    return { fetchedAt: new Date().toISOString(), prices: { 'BTC/USD': market.price } };
  });
});

/** Starts a new process, with the real monitor on the real adapters and no screen. */
export async function launch() {
  vi.clearAllTimers();
  phone.events.removeAllListeners();
  phone.service = new FakeAlarmService(phone.service.presses);
  const services = startOnPhone('https://prices.example.com');
  await pass(10);
  return services;
}

/** The alarm rings at 100. */
export async function launchWithAlarm(fields = {}) {
  const services = await launch();
  const { id } = services.monitor.create(draftOf({ upperLimit: 100, ...fields }))!;
  await pass(10);
  return { ...services, id };
}

export function launchRinging(fields = {}) {
  market.price = 101;
  return launchWithAlarm(fields);
}
