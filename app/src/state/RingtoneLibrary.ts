import { MAX_RINGTONE_MB } from '../engine/limits';
import type { Ringtone } from '../engine/settings';
import type { Monitor } from '../monitor/Monitor';
import type { Ringtones } from '../ports/Ringtones';

export type Refusal = 'empty' | 'tooLarge' | 'notAudio' | 'unreadable';

/** Null when the user backed out. */
export type Addition = { uri: string } | { refusal: Refusal } | null;

/** Adds and removes the user's own tones. A tone gets in only if it plays. */
export class RingtoneLibrary {
  constructor(
    private readonly monitor: Monitor,
    private readonly device: Ringtones,
  ) {}

  addFile(): Promise<Addition> {
    return this.attempt(async () => {
      const file = await this.device.pickFile();
      if (!file) return null;
      if (file.size === 0) return { refusal: 'empty' };
      if (file.size > MAX_RINGTONE_MB * 2 ** 20) return { refusal: 'tooLarge' };
      return this.admit({ uri: await file.keep(), name: file.name.normalize() }, 'notAudio');
    });
  }

  addSystemSound(): Promise<Addition> {
    return this.attempt(async () => {
      const sound = await this.device.pickSystemSound?.();
      return sound ? this.admit(sound, 'unreadable') : null;
    });
  }

  async remove(uri: string): Promise<void> {
    this.monitor.removeRingtone(uri);
    // Until then, a restart would bring back alarms that still need the file.
    if (await this.monitor.saved()) await this.discardUnlessKept(uri);
  }

  private async admit(ringtone: Ringtone, refusal: Refusal): Promise<Addition> {
    const { uri } = ringtone;
    if (await this.device.canPlay(uri).catch(() => false)) {
      this.monitor.addRingtone(ringtone);
      return { uri };
    }
    await this.discardUnlessKept(uri);
    return { refusal };
  }

  /** The same sound always gets the same URI, so the list may hold it from another pick. */
  private async discardUnlessKept(uri: string): Promise<void> {
    const { ringtones } = this.monitor.store.getState().settings;
    if (ringtones.some((kept) => kept.uri === uri)) return;
    await this.device.discard(uri).catch(console.error);
  }

  private attempt(add: () => Promise<Addition>): Promise<Addition> {
    return add().catch(() => ({ refusal: 'unreadable' }));
  }
}
