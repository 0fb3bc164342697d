import { DEFAULT_TONE_URI } from '../src/engine/sound';
import type { Ringtones } from '../src/ports/Ringtones';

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
    const { signal } = (this.playing = new AbortController());
    this.loop(uri, signal)
      .catch(() => {
        if (signal.aborted) return;
        // Apart from this chain, so that an error in the listener cannot hold the default back.
        Promise.resolve(uri).then(this.onFailed).catch(console.error);
        return this.loop(DEFAULT_TONE_URI, signal);
      })
      .catch(() => {
        // Forgetting the tone makes the ring's next update try again.
        if (!signal.aborted) this.uri = null;
      });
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
