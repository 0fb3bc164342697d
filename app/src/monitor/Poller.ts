import type { Prices } from '@belfry/contract';

import { isGoodPrice, marketKey, type Alarm, type FetchFailure } from '../engine/alarm';
import { nextCheckAfter } from '../engine/schedule';
import type { AlarmEvent } from '../engine/transition';
import { failureOf, type PriceClient } from '../ports/PriceClient';
import type { AlarmBook } from './AlarmBook';

type Outcome = Extract<AlarmEvent, { type: 'price' | 'failure' }>;
export type Outcomes = (readonly [alarmId: string, Outcome])[];

function outcomeFor(symbol: string, reply: Prices | FetchFailure): Outcome {
  if (typeof reply === 'string') return { type: 'failure', failure: reply };
  const price = reply.prices[symbol];
  if (isGoodPrice(price)) return { type: 'price', price };
  return { type: 'failure', failure: reply.unlisted?.includes(symbol) ? 'unlisted' : 'noPrice' };
}

/** Knows which alarms are due, and asks each exchange once for all of them. */
export class Poller {
  /** Off alarms get a price only while the list is on screen. */
  includesOff = false;

  private readonly checkedAt = new Map<string, number>();
  /** For each alarm, the number of the latest request that brought it a price. */
  private readonly pricedBy = new Map<string, number>();
  private readonly inFlight = new Set<Promise<void>>();
  private requestCount = 0;

  constructor(
    private readonly client: Pick<PriceClient, 'fetchPrices'>,
    private readonly book: AlarmBook,
    private readonly deliver: (outcomes: Outcomes) => void,
  ) {}

  makeDue(id: string): void {
    this.checkedAt.delete(id);
  }

  makeAllDue(): void {
    this.checkedAt.clear();
  }

  nextDueAt(): number {
    return Math.min(...this.book.all.map((alarm) => this.dueAt(alarm)));
  }

  /** A paused check is skipped, not put off. */
  poll(now: number, paused: boolean): void {
    const byExchange = new Map<string, Alarm[]>();
    for (const alarm of this.book.all) {
      if (this.dueAt(alarm) > now) continue;
      this.checkedAt.set(alarm.id, now);
      const group = byExchange.get(alarm.exchangeId);
      if (group) group.push(alarm);
      else byExchange.set(alarm.exchangeId, [alarm]);
    }
    if (paused) return;
    for (const [exchangeId, alarms] of byExchange) {
      const request = this.request(exchangeId, alarms).finally(() => this.inFlight.delete(request));
      this.inFlight.add(request);
    }
  }

  async repliesIn(): Promise<void> {
    await Promise.all(this.inFlight);
  }

  private dueAt(alarm: Alarm): number {
    if (alarm.state === 'off' && !this.includesOff) return Infinity;
    const checkedAt = this.checkedAt.get(alarm.id);
    return checkedAt === undefined ? -Infinity : nextCheckAfter(alarm, checkedAt);
  }

  private async request(exchangeId: string, asked: readonly Alarm[]): Promise<void> {
    const number = ++this.requestCount;
    const symbols = [...new Set(asked.map((alarm) => alarm.symbol))];
    const reply = await this.client.fetchPrices(exchangeId, symbols).catch(failureOf);
    const outcomes = asked
      .filter((alarm) => this.stillWants(alarm, number))
      .map((alarm) => [alarm.id, outcomeFor(alarm.symbol, reply)] as const);
    for (const [id, outcome] of outcomes) {
      if (outcome.type === 'price') this.pricedBy.set(id, number);
    }
    this.deliver(outcomes);
  }

  private stillWants(asked: Alarm, requestNumber: number): boolean {
    const alarm = this.book.get(asked.id);
    if (!alarm || (this.pricedBy.get(alarm.id) ?? 0) > requestNumber) return false;
    const switchedOff = alarm.state === 'off' && asked.state !== 'off';
    return !switchedOff && marketKey(alarm) === marketKey(asked);
  }
}
