import { setAudioModeAsync } from 'expo-audio';
import { AppState, Vibration } from 'react-native';

import { builtInToneOf, DEFAULT_TONE_URI } from '../../src/engine/sound';
import type {
  AlarmNotifier,
  NotifierListener,
  Ring,
  RingingAlarm,
} from '../../src/ports/AlarmNotifier';
import { loopTone } from '../expoAudio';
import { TonePlayer, type LoopTone } from '../TonePlayer';
import { withoutAlarm } from '../withoutAlarm';
import { dismiss, post, RING_PREFIX } from './notifications';

/** On iOS a pattern lists the pauses, and each buzz has a fixed length. */
const VIBRATION_MS = [0, 1000];

/** Plays whatever the silent switch says, and over any other app's sound. */
export const loopAloud: LoopTone = async (uri, stop) => {
  const mode = { playsInSilentMode: true, interruptionMode: 'doNotMix' } as const;
  await setAudioModeAsync(mode).catch(console.error);
  await loopTone(uri, stop);
};

/** A notification can play the tones in the app's bundle, but not the user's own files. */
const soundFileOf = (uri: string): string =>
  `${builtInToneOf(uri) ?? builtInToneOf(DEFAULT_TONE_URI)}.wav`;

/** Rings while the app is open. In the background, the notification is all that iOS allows. */
export class IosNotifier implements AlarmNotifier {
  private readonly player = new TonePlayer(loopAloud, (uri) => this.listener?.onToneFailed(uri));
  private listener: NotifierListener | null = null;
  private current: Ring | null = null;

  constructor() {
    AppState.addEventListener('change', () => this.ring(this.current));
  }

  ring(ring: Ring | null): void {
    this.current = ring;
    const output = AppState.currentState === 'background' ? null : ring;
    this.player.play(output?.toneUri ?? null);
    // A pattern that is already running goes on undisturbed.
    if (output?.vibrate) Vibration.vibrate(VIBRATION_MS, true);
    else Vibration.cancel();
  }

  notifyFired({ id, title, subtitle }: RingingAlarm, reason: string): void {
    const toneUri = this.current?.toneUri ?? null;
    post(RING_PREFIX + id, {
      title,
      subtitle,
      body: reason,
      sound: toneUri !== null && soundFileOf(toneUri),
      interruptionLevel: 'timeSensitive',
    });
  }

  stop(alarmId: string): void {
    this.ring(withoutAlarm(this.current, alarmId));
    dismiss(RING_PREFIX + alarmId);
  }

  listen(listener: NotifierListener): void {
    this.listener = listener;
  }
}
