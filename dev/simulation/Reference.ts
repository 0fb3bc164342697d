import { DEFAULT_SETTINGS } from '@belfry/app/src/engine/settings';
import type { NetworkKind } from '@belfry/app/src/engine/schedule';
import { DEFAULT_TONE_URI, type RingOutput } from '@belfry/app/src/engine/sound';
import type { Prices } from '@belfry/contract';

import type { ReferenceAlarm } from './ReferenceAlarm';

export interface ReferenceRequest {
  number: number;
  exchangeId: string;
  asked: { id: string; market: string; symbol: string }[];
}

/** What the rules expect of the monitor as a whole. */
export class Reference {
  alarms: ReferenceAlarm[] = [];
  settings = DEFAULT_SETTINGS;
  network: NetworkKind = 'wifi';

  private requestCount = 0;
  private lastCutOff = 0;
  private readonly pricedBy = new Map<string, number>();

  get isPaused(): boolean {
    const { network, settings } = this;
    return network === 'offline' || (network === 'mobile' && !settings.allowMobileData);
  }

  get nextWorkAt(): number {
    const times = this.alarms.flatMap((alarm) => [alarm.dueAt, alarm.deadline(this.settings)]);
    return Math.min(...times);
  }

  /** Newest first. The sort is stable, so a tie keeps the list's order. */
  get ringing(): ReferenceAlarm[] {
    return this.alarms
      .filter(({ facts }) => facts.state === 'ringing')
      .sort((a, b) => b.facts.firing!.at - a.facts.firing!.at);
  }

  get output(): RingOutput {
    const { soundOn, vibrateOn, ringtoneUri } = this.settings;
    const drafts = this.ringing.map(({ facts }) => facts.draft);
    const heard = drafts.find((draft) => draft.soundOverride ?? soundOn);
    return {
      toneUri: heard ? (heard.ringtoneUri ?? ringtoneUri ?? DEFAULT_TONE_URI) : null,
      vibrate: drafts.some((draft) => draft.vibrateOverride ?? vibrateOn),
    };
  }

  find(id: string): ReferenceAlarm | undefined {
    return this.alarms.find((alarm) => alarm.id === id);
  }

  change(changes: Partial<Pick<Reference, 'network' | 'settings'>>): void {
    const wasPaused = this.isPaused;
    Object.assign(this, changes);
    if (this.isPaused) this.lastCutOff = this.requestCount;
    else if (wasPaused) for (const alarm of this.alarms) alarm.checkedAt = null;
  }

  /** Deadlines, and then one request for each exchange with an alarm that is due. */
  tick(now: number): ReferenceRequest[] {
    const requests: ReferenceRequest[] = [];
    for (const alarm of this.alarms) {
      alarm.passDeadline(now, this.settings);
      if (alarm.dueAt > now) continue;
      alarm.checkedAt = now;
      if (this.isPaused) continue;
      const { exchangeId, symbol } = alarm.facts.draft;
      const asked = { id: alarm.id, market: alarm.market, symbol };
      const shared = requests.find((request) => request.exchangeId === exchangeId);
      if (shared) shared.asked.push(asked);
      else requests.push({ number: ++this.requestCount, exchangeId, asked: [asked] });
    }
    return requests;
  }

  /** A null reply is a failure. Returns the ids of the alarms that got a price. */
  answer({ number, asked }: ReferenceRequest, reply: Prices | null, now: number): string[] {
    for (const { id, market, symbol } of asked) {
      const alarm = this.find(id);
      if (!alarm || alarm.facts.state === 'off' || alarm.market !== market) continue;
      if (number < (this.pricedBy.get(id) ?? 0)) continue;
      const price = reply?.prices[symbol] ?? 0;
      if (price > 0) {
        this.pricedBy.set(id, number);
        alarm.price(now, price);
      } else if (number > this.lastCutOff) {
        alarm.fail(reply?.unlisted?.includes(symbol) ?? false);
      }
    }
    return asked.map(({ id }) => id).filter((id) => this.pricedBy.get(id) === number);
  }
}
