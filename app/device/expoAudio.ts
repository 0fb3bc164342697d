import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { builtInToneOf } from '../src/engine/sound';
import { TONE_ASSETS } from './toneAssets';
import { locateTone } from './toneFiles';
import type { LoopTone } from './TonePlayer';

const LOAD_TIMEOUT_MS = 5000;
const RESUME_MS = 1000;

/** Runs `work` on the loaded tone. Rejects if the tone fails, before or during the work. */
async function withPlayer(
  uri: string,
  work: (player: AudioPlayer, broken: Promise<never>) => unknown,
): Promise<void> {
  const builtIn = builtInToneOf(uri);
  const player = createAudioPlayer(builtIn ? TONE_ASSETS[builtIn] : locateTone(uri));
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A bad file throws nothing: it is reported in a single status update.
  const broken = new Promise<never>((_, reject) => {
    player.addListener('playbackStatusUpdate', ({ error }) => error && reject(new Error(error)));
    timer = setTimeout(() => reject(new Error('The tone did not load')), LOAD_TIMEOUT_MS);
  });
  const loaded = new Promise<void>((resolve) => {
    if (player.isLoaded) resolve();
    player.addListener('playbackStatusUpdate', ({ isLoaded }) => isLoaded && resolve());
  });
  try {
    await Promise.race([broken, loaded]).finally(() => clearTimeout(timer));
    await work(player, broken);
  } finally {
    player.removeAllListeners('playbackStatusUpdate');
    // The first only takes the player off the library's list, and the second frees it.
    player.remove();
    player.release();
  }
}

export function canPlay(uri: string): Promise<boolean> {
  return withPlayer(uri, ({ duration }) => {
    if (!(duration > 0)) throw new Error('The tone is empty');
  }).then(
    () => true,
    () => false,
  );
}

export const loopTone: LoopTone = (uri, stop) =>
  withPlayer(uri, async (player, broken) => {
    if (stop.aborted) return;
    // A call or unplugged headphones pause the player, and during a call `play` throws.
    const resume = (): void => {
      try {
        if (!player.playing) player.play();
      } catch (error) {
        console.error(error);
      }
    };
    player.loop = true;
    resume();
    const timer = setInterval(resume, RESUME_MS);
    try {
      await Promise.race([broken, new Promise((end) => stop.addEventListener('abort', end))]);
    } finally {
      clearInterval(timer);
      player.pause();
    }
  });
