import type { SoundChoice } from '../engine/alarm';
import { pauseOf } from '../engine/schedule';
import { decideOutput, outputOf, ringingOrder, testedChoice } from '../engine/sound';
import { describeRinging, describeTestRing } from '../i18n/ringWording';
import { describeToneFailure } from '../i18n/soundWording';
import type { Words } from '../i18n/words';
import type { AlarmNotifier, Ring } from '../ports/AlarmNotifier';
import type { MonitorState } from './state';

/** What rings follows from the state alone, so that every way out of Ringing stops the sound. */
export function deriveRing(state: MonitorState, words: Words): Ring | null {
  const { settings, testRing, incidents } = state;
  const toneWarning = (choice: SoundChoice): string | null => {
    const { toneUri } = outputOf(choice, settings);
    const failed = toneUri !== null && toneUri === incidents.failedToneUri;
    return failed ? describeToneFailure(words, toneUri, settings) : null;
  };
  const turnOffAllLabel = words.t('ringing.turnOffAll');

  const ringing = ringingOrder([...state.alarms.values()]);
  if (ringing.length > 0) {
    const pause = pauseOf(state.network, settings);
    const alarms = ringing.map((alarm) =>
      describeRinging(words, alarm, { settings, pause, toneWarning: toneWarning(alarm) }),
    );
    return { ...decideOutput(ringing, settings), alarms, turnOffAllLabel };
  }
  if (!testRing) return null;
  const choice = testedChoice(testRing);
  const test = describeTestRing(words, testRing, settings, toneWarning(choice));
  return { ...decideOutput([choice], settings), alarms: [test], turnOffAllLabel };
}

/** Tells the notifier how the ring has changed since it was last told. */
export class Ringer {
  private told: Ring | null = null;
  private toldText = 'null';

  constructor(private readonly notifier: AlarmNotifier) {}

  sync(ring: Ring | null): void {
    const text = JSON.stringify(ring);
    if (text === this.toldText) return;
    const ended = new Map(this.told?.alarms.map((alarm) => [alarm.id, alarm.firing]));
    if (ring) this.notifier.ring(ring);
    // Oldest first, so that the newest notification ends up on top.
    for (const alarm of [...(ring?.alarms ?? [])].reverse()) {
      if (ended.get(alarm.id) !== alarm.firing) this.notifier.notifyFired(alarm, alarm.reason);
      ended.delete(alarm.id);
    }
    for (const id of ended.keys()) this.notifier.stop(id);
    this.told = ring;
    this.toldText = text;
  }
}
