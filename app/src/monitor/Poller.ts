import type { Prices } from '@belfry/contract';

import { isGoodPrice, marketKey, type Alarm, type FetchFailure } from '../engine/alarm';
import { nextCheckAfter, REPLY_ALLOWANCE_MS } from '../engine/schedule';
import type { AlarmEvent } from '../engine/transition';
import type { MonitorPorts } from '../ports/Ports';
import { failureOf } from '../ports/PriceClient';
import type { AlarmBook } from './AlarmBook';

type Reply = Prices | FetchFailure;
type Outcome = Extract<AlarmEvent, { type: 'price' | 'failure' }>;
export type Outcomes = (readonly [alarmId: string, Outcome])[];

function outcomeFor(symbol: string, reply: Reply): Outcome {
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
  private readonly inFlight = new Map<number, Promise<void>>();
  private requestCount = 0;
  /** The number of the last request made before a pause. */
  private lastCutOff = 0;

  constructor(
    private readonly ports: Pick<MonitorPorts, 'prices' | 'clock'>,
    private readonly book: AlarmBook,
    private readonly deliver: (outcomes: Outcomes) => void,
  ) {}

  get awaitsReplies(): boolean {
    return this.inFlight.size > 0;
  }

  makeDue(id: string): void {
    this.checkedAt.delete(id);
  }

  makeAllDue(): void {
    this.checkedAt.clear();
  }

  /** A request that a pause cuts off is no failure, even if it ends after the pause does. */
  notePause(): void {
    this.lastCutOff = this.requestCount;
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
      const number = ++this.requestCount;
      const symbols = [...new Set(alarms.map((alarm) => alarm.symbol))];
      const judged = this.fetch(exchangeId, symbols).then((reply) => {
        this.inFlight.delete(number);
        this.deliver(this.outcomesOf(reply, alarms, number));
      });
      this.inFlight.set(number, judged);
    }
  }

  async repliesIn(): Promise<void> {
    await Promise.all(this.inFlight.values());
  }

  private dueAt(alarm: Alarm): number {
    if (alarm.state === 'off' && !this.includesOff) return Infinity;
    const checkedAt = this.checkedAt.get(alarm.id);
    return checkedAt === undefined ? -Infinity : nextCheckAfter(alarm, checkedAt);
  }

  private async fetch(exchangeId: string, symbols: readonly string[]): Promise<Reply> {
    const { prices, clock } = this.ports;
    const askedAt = clock.uptime();
    try {
      const reply = await prices.fetchPrices(exchangeId, symbols);
      // A frozen process can be handed a reply hours late, whose prices would be stamped as new.
      return clock.uptime() - askedAt > REPLY_ALLOWANCE_MS ? 'timeout' : reply;
    } catch (error) {
      return failureOf(error);
    }
  }

  private outcomesOf(reply: Reply, asked: readonly Alarm[], requestNumber: number): Outcomes {
    const outcomes: Outcomes = [];
    for (const alarm of asked) {
      if (!this.stillWants(alarm, requestNumber)) continue;
      const outcome = outcomeFor(alarm.symbol, reply);
      if (outcome.type === 'price') this.pricedBy.set(alarm.id, requestNumber);
      else if (requestNumber <= this.lastCutOff) continue;
      outcomes.push([alarm.id, outcome]);
    }
    return outcomes;
  }

  private stillWants(asked: Alarm, requestNumber: number): boolean {
    const alarm = this.book.get(asked.id);
    if (!alarm || (this.pricedBy.get(alarm.id) ?? 0) > requestNumber) return false;
    const switchedOff = alarm.state === 'off' && asked.state !== 'off';
    return !switchedOff && marketKey(alarm) === marketKey(asked);
  }
}
