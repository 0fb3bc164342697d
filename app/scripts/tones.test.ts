import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';
import { WaveFile } from 'wavefile';

import { BUILT_IN_TONES } from '../src/engine/sound';
import { loudness, peak, SAMPLE_RATE } from './loudness';

const tones = BUILT_IN_TONES.map((name) => {
  const wave = new WaveFile(readFileSync(join(import.meta.dirname, `../assets/tones/${name}.wav`)));
  return { name, samples: wave.getSamples().map((sample) => sample / 2 ** 15) };
});

test('the built-in tones are loud, and within half a decibel of each other', () => {
  const levels = tones.map((tone) => loudness(tone.samples));
  expect(Math.min(...levels)).toBeGreaterThan(-14);
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.5);
});

test.each(tones)('$name is not clipped', ({ samples }) => {
  expect(peak(samples)).toBeLessThan(0.9);
});

test.each(tones)('$name bends no harder where it loops than anywhere else', ({ samples }) => {
  const bends = samples.map((sample, at) => sample - 2 * samples.at(at - 1) + samples.at(at - 2));
  expect(peak(bends.subarray(0, 2))).toBeLessThan(peak(bends.subarray(2)) / 2);
});

test('each has its own shape: the pulse rests, the bells fade, the siren holds', () => {
  const frame = SAMPLE_RATE / 50;
  const [carillon, pulse, siren] = tones.map(({ samples }) => {
    const levels = Array.from({ length: samples.length / frame }, (_, index) =>
      peak(samples.subarray(index * frame, (index + 1) * frame)),
    );
    return Math.min(...levels) / Math.max(...levels);
  });
  expect(pulse).toBe(0);
  expect(carillon).toBeGreaterThan(0.2);
  expect(carillon).toBeLessThan(0.6);
  expect(siren).toBeGreaterThan(0.9);
});
