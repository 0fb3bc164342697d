import { EventEmitter } from 'node:events';

import { vi } from 'vitest';

/** Plays expo-audio, which tells of a loaded or bad file only by a status update. */
class Player extends EventEmitter {
  isLoaded = false;
  playing = false;
  duration = 0;
  loop = false;

  constructor(readonly source: string) {
    super();
    const fate = audio.fateOf(source);
    queueMicrotask(() => {
      if (fate === 'hangs') return;
      if (fate === 'broken') this.fail();
      else this.load(fate === 'empty' ? 0 : 2);
    });
  }

  load(duration: number) {
    Object.assign(this, { isLoaded: true, duration });
    this.emit('playbackStatusUpdate', { isLoaded: true, error: null });
  }

  fail() {
    this.emit('playbackStatusUpdate', { isLoaded: false, error: 'Cannot open' });
  }

  play() {
    if (audio.inCall) throw new Error('The session cannot be activated');
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  remove() {}

  release() {
    audio.players = audio.players.filter((player) => player !== this);
  }
}

type FateOf = (source: string) => 'loads' | 'empty' | 'broken' | 'hangs';
const fresh = () => ({ players: [] as Player[], inCall: false, fateOf: (() => 'loads') as FateOf });

export const audio = fresh();
export const resetAudio = () => Object.assign(audio, fresh());
export const heard = () =>
  audio.players
    .filter((player) => player.playing && player.loop)
    .map(({ source }) => source.split('/').at(-1));

export const setAudioModeAsync = vi.fn(async () => {});

export function createAudioPlayer(source: string) {
  audio.players.push(new Player(source));
  return audio.players.at(-1);
}
