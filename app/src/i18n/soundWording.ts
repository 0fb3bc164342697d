import type { SoundChoice } from '../engine/alarm';
import type { Settings } from '../engine/settings';
import { builtInToneOf, DEFAULT_TONE_URI, outputOf } from '../engine/sound';
import type { Words } from './words';

export function toneName({ t }: Words, uri: string | null, settings: Settings): string {
  const builtIn = builtInToneOf(uri ?? DEFAULT_TONE_URI);
  if (builtIn) return t(`tone.${builtIn}`);
  return settings.ringtones.find((ringtone) => ringtone.uri === uri)?.name ?? t('ringtone.unknown');
}

/** "Carillon, no vibration". */
export function describeOutput(words: Words, choice: SoundChoice, settings: Settings): string {
  const { toneUri, vibrate } = outputOf(choice, settings);
  if (toneUri === null) return words.t(vibrate ? 'detail.vibrationOnly' : 'detail.silent');
  const tone = toneName(words, toneUri, settings);
  return words.t(vibrate ? 'detail.toneAndVibration' : 'detail.toneOnly', { tone });
}

export function describeToneFailure(words: Words, uri: string, settings: Settings): string {
  return words.t('banner.toneFailed', { name: toneName(words, uri, settings) });
}
