import { DEFAULT_TONE_URI } from '../src/engine/sound';
import type { Ringtones } from '../src/ports/Ringtones';

const RETRY_MS = 2000;

/**
 * Loops a tone until `stop` is aborted, and makes no sound if that came while it was loading.
 * Rejects if the tone cannot be played, at the start or later.
 */
export type LoopTone = (uri: string, stop: AbortSignal) => Promise<void>;

/** Keeps one tone looping. A tone that fails gives way to the default, never to silence. */
export class TonePlayer {
  private uri: string | null = null;
  private playing = new AbortController();

  constructor(
    private readonly loop: LoopTone,
    private readonly onFailed: (uri: string) => void,
  ) {}

  play(uri: string | null): void {
    if (uri === this.uri) return;
    this.uri = uri;
    this.playing.abort();
    if (uri === null) return;
    this.playing = new AbortController();
    void this.loopOrGiveWay(uri, this.playing.signal);
  }

  private async loopOrGiveWay(uri: string, stop: AbortSignal): Promise<void> {
    await this.loop(uri, stop).catch(() => undefined);
    if (stop.aborted) return;
    // Not awaited, so that an error in the listener cannot hold the default back.
    Promise.resolve(uri).then(this.onFailed).catch(console.error);
    while (!stop.aborted) {
      await this.loop(DEFAULT_TONE_URI, stop).catch(
        () => new Promise((retry) => setTimeout(retry, RETRY_MS)),
      );
    }
  }
}

/** The preview half of the Ringtones port. */
export function previewWith(loop: LoopTone): Pick<Ringtones, 'preview' | 'stopPreview'> {
  let playing = new AbortController();
  return {
    preview(uri) {
      playing.abort();
      playing = new AbortController();
      return loop(uri, playing.signal);
    },
    stopPreview: () => playing.abort(),
  };
}
