import { shallow } from 'zustand/vanilla/shallow';

import type { Alarm, SoundChoice } from '../engine/alarm';
import { pauseOf } from '../engine/schedule';
import { decideOutput, outputOf, ringingOrder, TEST_RING_ID, testedChoice } from '../engine/sound';
import { describeRinging, describeTestRing } from '../i18n/ringWording';
import { describeToneFailure } from '../i18n/soundWording';
import type { Words } from '../i18n/words';
import type { AlarmNotifier, Ring, RingingAlarm } from '../ports/AlarmNotifier';
import type { MonitorState } from './state';

function isSameRing(a: Ring | null, b: Ring | null): boolean {
  if (!a || !b) return a === b;
  return (
    shallow({ ...a, alarms: a.alarms.length }, { ...b, alarms: b.alarms.length }) &&
    a.alarms.every((alarm, index) => shallow(alarm, b.alarms[index]))
  );
}

/** Works out the ring, and tells the notifier how it has changed since it was last told. */
export class Ringer {
  private told: Ring | null = null;
  /** The firing that each notification shows; null for one that an earlier run may have left. */
  private readonly notified = new Map<string, number | null>();
  /** Wording is slow, and one reply changes few of the alarms that ring. */
  private worded = new WeakMap<Alarm, RingingAlarm>();
  private wordedFor: unknown[] = [];

  constructor(private readonly notifier: AlarmNotifier) {}

  /** A notification outlives the process, so one whose ring ends at the restart must be stopped. */
  resume(stored: readonly Alarm[]): void {
    this.notified.set(TEST_RING_ID, null);
    for (const { id } of ringingOrder(stored)) this.notified.set(id, null);
  }

  /** What rings follows from the state alone, so that every way out of Ringing stops the sound. */
  derive(state: MonitorState, words: Words): Ring | null {
    const { settings, testRing } = state;
    const { failedToneUri } = state.incidents;
    const pause = pauseOf(state.network, settings);
    const wordedFor = [words, settings, pause, failedToneUri];
    if (!shallow(wordedFor, this.wordedFor)) this.worded = new WeakMap();
    this.wordedFor = wordedFor;

    const toneWarning = (choice: SoundChoice): string | null => {
      const { toneUri } = outputOf(choice, settings);
      const failed = toneUri !== null && toneUri === failedToneUri;
      return failed ? describeToneFailure(words, toneUri, settings) : null;
    };
    const describe = (alarm: Alarm): RingingAlarm => {
      const described =
        this.worded.get(alarm) ??
        describeRinging(words, alarm, { settings, pause, toneWarning: toneWarning(alarm) });
      this.worded.set(alarm, described);
      return described;
    };
    const ringOf = (choices: SoundChoice[], alarms: RingingAlarm[]): Ring => ({
      ...decideOutput(choices, settings),
      alarms,
      turnOffAllLabel: words.t('ringing.turnOffAll'),
    });

    const ringing = ringingOrder([...state.alarms.values()]);
    if (ringing.length > 0) return ringOf(ringing, ringing.map(describe));
    if (!testRing) return null;
    const choice = testedChoice(testRing);
    return ringOf([choice], [describeTestRing(words, testRing, settings, toneWarning(choice))]);
  }

  sync(ring: Ring | null): void {
    const alarms = ring?.alarms ?? [];
    if (ring && !isSameRing(ring, this.told)) this.notifier.ring(ring);
    this.told = ring;
    const ended = new Set(this.notified.keys());
    // Oldest first, so that the newest notification ends up on top.
    for (const alarm of [...alarms].reverse()) {
      ended.delete(alarm.id);
      if (this.notified.get(alarm.id) === alarm.firing) continue;
      // Listed before the call, so that it is stopped later even if the call throws.
      this.notified.set(alarm.id, null);
      this.notifier.notifyFired(alarm, alarm.reason);
      this.notified.set(alarm.id, alarm.firing);
    }
    for (const id of ended) {
      this.notifier.stop(id);
      this.notified.delete(id);
    }
  }
}
