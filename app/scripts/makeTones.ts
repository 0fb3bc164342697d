import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { BUILT_IN_TONES, type BuiltInTone } from '../src/engine/sound';
import { loudness, peak, SAMPLE_RATE } from './loudness';

const CEILING = 0.87;

const sine = (cycles: number): number => Math.sin(2 * Math.PI * cycles);
const ramp = (progress: number): number =>
  Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, progress))) ** 2;
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Hum, prime, minor third, fifth, nominal and two overtones: [ratio, level, seconds to fade]. */
const BELL_PARTIALS = [
  [0.5, 0.25, 1.1],
  [1, 1, 0.8],
  [1.2, 0.35, 0.55],
  [1.5, 0.15, 0.4],
  [2, 0.75, 0.6],
  [3, 0.25, 0.3],
  [4.07, 0.12, 0.18],
] as const;
const PEAL_HZ = [1318.5, 1046.5, 1174.7, 784, 784, 1174.7, 1318.5, 1046.5];
const PEAL_SECONDS = 3.6;

function bell(hz: number, age: number): number {
  const partials = BELL_PARTIALS.map(
    ([ratio, level, fade]) => level * Math.exp(-age / fade) * sine(hz * ratio * age),
  );
  return ramp(age / 0.004) * ramp((PEAL_SECONDS - age) / 0.5) * sum(partials);
}

const VOICES: Record<BuiltInTone, { seconds: number; at: (time: number) => number }> = {
  // Each bell's tail wraps round to the start, so the loop has no seam.
  carillon: {
    seconds: PEAL_SECONDS,
    at(time) {
      const bells = PEAL_HZ.map((hz, index) => {
        const struckAt = index * 0.4 + Math.floor(index / 4) * 0.2;
        return bell(hz, (time - struckAt + PEAL_SECONDS) % PEAL_SECONDS);
      });
      // Rounding off the strikes' peaks lets the whole peal be louder.
      return Math.tanh(0.4 * sum(bells));
    },
  },
  // Four quick beeps and a rest, like a bedside clock.
  pulse: {
    seconds: 2,
    at(time) {
      const age = (time % 1) % 0.18;
      const level = time % 1 < 0.72 ? ramp(age / 0.008) * ramp((0.11 - age) / 0.015) : 0;
      return level * (sine(1760 * time) + 0.25 * sine(3520 * time));
    },
  },
  // Sweeps from 600 to 1,400 Hz and back, in a whole number of cycles.
  siren: {
    seconds: 2,
    at(time) {
      const cycles = 1000 * time - (400 / Math.PI) * sine(time / 2);
      return sine(cycles) + 0.3 * sine(2 * cycles) + 0.2 * sine(3 * cycles);
    },
  },
};

const tones = BUILT_IN_TONES.map((name) => {
  const { seconds, at } = VOICES[name];
  const raw = Float64Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) =>
    at(index / SAMPLE_RATE),
  );
  const gain = 10 ** (-loudness(raw) / 20);
  return { name, samples: raw.map((sample) => sample * gain) };
});

// All are now equally loud, and rise together until the peakiest meets the ceiling.
const scale = (CEILING * 2 ** 15) / Math.max(...tones.map((tone) => peak(tone.samples)));
for (const { name, samples } of tones) {
  const wave = new WaveFile();
  wave.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    samples.map((sample) => Math.round(sample * scale)),
  );
  writeFileSync(join(__dirname, '../assets/tones', `${name}.wav`), wave.toBuffer());
}
