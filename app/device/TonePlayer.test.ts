import { pass } from '../test/device/natives';

import { beforeEach, expect, test, vi } from 'vitest';

import { canPlay, loopTone } from './expoAudio';
import { audio, heard } from '../test/device/fakeAudio';
import { previewWith, TonePlayer } from './TonePlayer';

const SONG = 'kept:song.mp3';
const onFailed = vi.fn();
let player: TonePlayer;

beforeEach(() => {
  player = new TonePlayer(loopTone, onFailed);
  vi.spyOn(console, 'error').mockImplementation(() => {});
});

function play(uri: string | null) {
  player.play(uri);
  return pass();
}

function makeSong(fate) {
  audio.fateOf = (source) => (source.endsWith('song.mp3') ? fate : 'loads');
}

test('one tone plays at a time, and asking for it again does not restart it', async () => {
  await play(SONG);
  const [first] = audio.players;
  await play(SONG);
  expect(audio.players[0]).toBe(first);
  await play('belfry:siren');
  expect(heard()).toEqual(['siren.wav']);
  await play(null);
  expect([audio.players, vi.getTimerCount()]).toEqual([[], 0]);
});

test.each(['load', 'fail'])('a stop wins over a tone that has yet to %s', async (outcome) => {
  makeSong('hangs');
  await play(SONG);
  const [loading] = audio.players;
  const started = vi.spyOn(loading, 'play');
  await play(null);
  loading[outcome](2);
  await pass();
  expect(started).not.toHaveBeenCalled();
  expect(onFailed).not.toHaveBeenCalled();
  expect(audio.players).toEqual([]);
});

test.each([
  ['broken', 0],
  ['hangs', 5000],
])('a tone that is no good (%s) gives way to the default after %i ms', async (fate, waitMs) => {
  makeSong(fate);
  const verdict = canPlay(SONG);
  await play(SONG);
  await pass(waitMs);
  expect(heard()).toEqual(['carillon.wav']);
  expect(onFailed.mock.calls).toEqual([[SONG]]);
  expect(await verdict).toBe(false);
});

test('a tone that breaks off gives way even if reporting it throws', async () => {
  onFailed.mockImplementation(() => {
    throw new Error('Cannot report');
  });
  await play(SONG);
  audio.players[0]!.fail();
  await pass();
  expect(heard()).toEqual(['carillon.wav']);
});

test('when even the default fails, it is tried again until it plays or the ring ends', async () => {
  audio.fateOf = () => 'broken';
  await play(SONG);
  await pass(60_000);
  makeSong('broken');
  await pass(5000);
  expect(heard()).toEqual(['carillon.wav']);
  expect(onFailed).toHaveBeenCalledOnce();
  audio.players[0]!.fail();
  await pass();
  await play(null);
  await pass(5000);
  expect([audio.players, vi.getTimerCount()]).toEqual([[], 0]);
});

test('a tone that a phone call held back or paused plays when the call ends', async () => {
  audio.inCall = true;
  await play(SONG);
  audio.inCall = false;
  await pass(1000);
  expect(heard()).toEqual(['song.mp3']);
  audio.players[0]!.pause();
  await pass(1000);
  expect(heard()).toEqual(['song.mp3']);
});

test('a check tells a good tone from one with no length, and leaves no player behind', async () => {
  expect(await canPlay(SONG)).toBe(true);
  makeSong('empty');
  expect(await canPlay(SONG)).toBe(false);
  expect(audio.players).toEqual([]);
});

test('a preview replaces the one before, and a broken one has no substitute', async () => {
  const { preview, stopPreview } = previewWith(loopTone);
  const previews = [preview('belfry:pulse'), preview('belfry:siren')];
  await pass();
  expect(heard()).toEqual(['siren.wav']);
  stopPreview();
  await Promise.all(previews);
  makeSong('broken');
  await expect(preview(SONG)).rejects.toThrow('Cannot open');
  expect(audio.players).toEqual([]);
});
