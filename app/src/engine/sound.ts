import { DRAFT_DEFAULTS, type Alarm, type AlarmDraft, type SoundChoice } from './alarm';
import type { Settings } from './settings';

export const BUILT_IN_TONES = ['carillon', 'pulse', 'siren'] as const;
export type BuiltInTone = (typeof BUILT_IN_TONES)[number];

export const builtInUri = (tone: BuiltInTone): string => `belfry:${tone}`;
export const DEFAULT_TONE_URI = builtInUri('carillon');

export function builtInToneOf(uri: string): BuiltInTone | undefined {
  return BUILT_IN_TONES.find((tone) => builtInUri(tone) === uri);
}

export const TEST_RING_ID = 'test';

export interface TestRing {
  /** Counts tests, as `firingCount` counts an alarm's rings. */
  firing: number;
  /** Null tries the settings alone. */
  draft: AlarmDraft | null;
}

export const testedChoice = (test: TestRing): SoundChoice => test.draft ?? DRAFT_DEFAULTS;

/** What is heard and felt. Players carry it out and decide nothing. */
export interface RingOutput {
  toneUri: string | null;
  vibrate: boolean;
}

export function outputOf(choice: SoundChoice, settings: Settings): RingOutput {
  const audible = choice.soundOverride ?? settings.soundOn;
  return {
    toneUri: audible ? (choice.ringtoneUri ?? settings.ringtoneUri ?? DEFAULT_TONE_URI) : null,
    vibrate: choice.vibrateOverride ?? settings.vibrateOn,
  };
}

/** Newest first; on a tie, the higher in the list. */
export function ringingOrder(alarms: readonly Alarm[]): Alarm[] {
  return alarms
    .filter((alarm) => alarm.state === 'ringing')
    .sort((a, b) => (b.firedAt ?? 0) - (a.firedAt ?? 0) || a.position - b.position);
}

/** The first audible one gives the tone; any of them can vibrate. */
export function decideOutput(ringing: readonly SoundChoice[], settings: Settings): RingOutput {
  const outputs = ringing.map((choice) => outputOf(choice, settings));
  return {
    toneUri: outputs.find((output) => output.toneUri !== null)?.toneUri ?? null,
    vibrate: outputs.some((output) => output.vibrate),
  };
}

/** Neither heard nor felt. */
export function isUnnoticed(choice: SoundChoice, settings: Settings): boolean {
  const { toneUri, vibrate } = outputOf(choice, settings);
  return toneUri === null && !vibrate;
}
