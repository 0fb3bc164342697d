import type { LoopTone } from '@belfry/app/device/TonePlayer';
import { create } from 'zustand';

import { openTone } from './toneFiles';

interface Speaker {
  /** The tones that the browser is really playing. */
  playing: { uri: string }[];
  /** Browsers make no sound on a page that has not been touched. */
  awaitsTouch: boolean;
}

export const useSpeaker = create<Speaker>(() => ({ playing: [], awaitsTouch: false }));

const eventOn = (target: EventTarget, name: string): Promise<Event> =>
  new Promise((resolve) => target.addEventListener(name, resolve, { once: true }));

async function withAudio(uri: string, work: (audio: HTMLAudioElement) => unknown): Promise<void> {
  const { bytes, speed } = await openTone(uri);
  const audio = new Audio(URL.createObjectURL(bytes));
  try {
    await Promise.race([eventOn(audio, 'canplay'), eventOn(audio, 'error')]);
    if (audio.error || !(audio.duration > 0)) throw new Error('Not a sound');
    await work(Object.assign(audio, { loop: true, playbackRate: speed, preservesPitch: false }));
  } finally {
    audio.pause();
    URL.revokeObjectURL(audio.src);
  }
}

export function canPlay(uri: string): Promise<boolean> {
  // An audio element would also play a film that has no sound.
  const decode = async (): Promise<AudioBuffer> =>
    new OfflineAudioContext(1, 1, 8000).decodeAudioData(
      await (await openTone(uri)).bytes.arrayBuffer(),
    );
  return decode().then(
    () => true,
    () => false,
  );
}

export const loopTone: LoopTone = (uri, stop) =>
  withAudio(uri, async (audio) => {
    if (stop.aborted) return;
    const stopped = eventOn(stop, 'abort');
    await audio.play().catch(async (error: Error) => {
      if (error.name !== 'NotAllowedError') throw error;
      useSpeaker.setState({ awaitsTouch: true });
      await Promise.race([eventOn(document, 'click'), stopped]);
      useSpeaker.setState({ awaitsTouch: false });
      if (!stop.aborted) await audio.play();
    });
    const tone = { uri };
    useSpeaker.setState(({ playing }) => ({ playing: [...playing, tone] }));
    await Promise.race([stopped, eventOn(audio, 'error')]);
    useSpeaker.setState(({ playing }) => ({ playing: playing.filter((each) => each !== tone) }));
    if (audio.error) throw new Error('The sound broke off');
  });
