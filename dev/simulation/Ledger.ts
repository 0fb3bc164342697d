import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { Alarm, AlarmDraft, Sample } from '@belfry/app/src/engine/alarm';
import type { Settings } from '@belfry/app/src/engine/settings';

import { outlineOfAlarm, outlineOfFacts } from './agreement';
import type { Reference } from './Reference';
import { ReferenceAlarm, type Facts } from './ReferenceAlarm';

interface Moment {
  /** In list order. */
  alarms: Map<string, Facts>;
  settings: Settings;
}

/** What a restart finds in storage. */
interface Found {
  alarms: { alarm: Alarm; samples: Sample[] }[];
  settings: Settings;
}

const sampleKey = ({ id, market }: ReferenceAlarm, { at, price }: Sample): string =>
  `${id} ${market} ${at} ${price}`;

/**
 * Remembers every state that the alarms have been in. A restart may find any of them since the app
 * last said that all was saved, and nothing else.
 */
export class Ledger {
  /** The alarms whose whole window must be in storage once the writes under way have finished. */
  readonly wholeWindows = new Set<string>();
  /** Whether the store and the backup file are both known to be undamaged. */
  isMended = false;

  private readonly moments: Moment[] = [];
  private readonly samplesSeen = new Set<string>();
  /** For each sample of this run, how often its alarm had fired once it had been judged. */
  private readonly firingsAfter = new Map<string, number>();
  private savedFrom = 0;
  private backedUpFrom = 0;
  private awaitsBackup: number | null = null;

  get isSaved(): boolean {
    return this.savedFrom === this.moments.length - 1;
  }

  get isBackedUp(): boolean {
    return this.backedUpFrom === this.moments.length - 1;
  }

  record({ alarms, settings }: Reference): void {
    const facts = alarms.map((alarm) => [alarm.id, { ...alarm.facts }] as const);
    this.moments.push({ alarms: new Map(facts), settings });
    for (const alarm of alarms) {
      const newest = alarm.samples.at(-1);
      const key = newest && sampleKey(alarm, newest);
      if (!key || this.samplesSeen.has(key)) continue;
      this.samplesSeen.add(key);
      this.firingsAfter.set(key, alarm.facts.firings);
    }
  }

  /** The next moment holds a change that must reach the backup file at once. */
  expectBackup(): void {
    this.awaitsBackup = this.moments.length;
  }

  noteFaultyDisk(): void {
    this.awaitsBackup = null;
    this.wholeWindows.clear();
  }

  noteSaved(): void {
    this.savedFrom = this.moments.length - 1;
    if (this.awaitsBackup === null) return;
    this.backedUpFrom = this.awaitsBackup;
    this.isMended = true;
  }

  noteDamage(): void {
    this.savedFrom = this.backedUpFrom;
    this.isMended = false;
    this.firingsAfter.clear();
    this.noteFaultyDisk();
  }

  /** Checks what a restart found, and returns the alarms as the reference must take them up. */
  resume(found: Found): ReferenceAlarm[] {
    const moments = this.moments.slice(this.savedFrom).reverse();
    const ids = found.alarms.map(({ alarm }) => alarm.id);
    const everHeld = (holds: (moment: Moment) => boolean, loss: string): void =>
      assert(moments.some(holds), `Lost at the restart: ${loss}`);

    everHeld(({ settings }) => isDeepStrictEqual(settings, found.settings), 'the settings');
    for (const id of moments[0]!.alarms.keys()) {
      everHeld(({ alarms }) => ids.includes(id) || !alarms.has(id), `alarm ${id}`);
    }
    const hasOrder = ({ alarms }: Moment): boolean =>
      ids.filter((id) => alarms.has(id)).join() ===
      [...alarms.keys()].filter((id) => ids.includes(id)).join();
    if (this.isMended) everHeld(hasOrder, 'the order of the list');

    const resumed = found.alarms.map(({ alarm, samples }) => {
      const history = moments.flatMap(({ alarms }) => alarms.get(alarm.id) ?? []);
      return this.resumeAlarm(alarm, samples, history);
    });
    this.firingsAfter.clear();
    return resumed;
  }

  private resumeAlarm(alarm: Alarm, samples: Sample[], history: Facts[]): ReferenceAlarm {
    const { id, lastPrice, lastFetchAt, windowReady } = alarm;
    const outline = outlineOfAlarm(alarm);
    const matches = history.filter(
      (facts) =>
        outlineOfFacts(facts) === outline &&
        (facts.warm === windowReady || samples.length === 0) &&
        (Object.keys(facts.draft) as (keyof AlarmDraft)[]).every(
          (field) => facts.draft[field] === alarm[field],
        ),
    );
    const barredTo = alarm.spentRanges.at(-1)?.to;
    const facts = matches.find(({ barred }) => barred.at(-1)?.to === barredTo) ?? matches[0];
    assert(facts, `Alarm ${id} came back as ${outline}, which it has not been since it was saved`);

    const resumed = new ReferenceAlarm(id, facts.draft);
    resumed.facts = { ...facts, warm: windowReady };
    resumed.samples = samples;
    resumed.latest = lastPrice && lastFetchAt ? { at: lastFetchAt, price: lastPrice } : null;
    for (const key of samples.map((sample) => sampleKey(resumed, sample))) {
      assert(this.samplesSeen.has(key), `A sample came back that was never taken: ${key}`);
      const firings = this.firingsAfter.get(key) ?? 0;
      assert(firings <= facts.firings, `A sample was saved without its firing: ${key}`);
    }
    return resumed;
  }
}
