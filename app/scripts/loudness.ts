export const SAMPLE_RATE = 48_000;

type Biquad = [b0: number, b1: number, b2: number, a1: number, a2: number];

/** The K-weighting of ITU-R BS.1770 at 48 kHz: a treble shelf, then a high-pass. */
const K_WEIGHTING: Biquad[] = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];

function filter(input: Float64Array, [b0, b1, b2, a1, a2]: Biquad): Float64Array {
  let near = 0;
  let far = 0;
  return input.map((sample) => {
    const output = b0 * sample + near;
    near = b1 * sample - a1 * output + far;
    far = b2 * sample - a2 * output;
    return output;
  });
}

/** In LUFS, ungated: a loop's rests are too short to be left out. */
export function loudness(samples: Float64Array): number {
  const energy = K_WEIGHTING.reduce(filter, samples).reduce((sum, value) => sum + value ** 2, 0);
  return -0.691 + 10 * Math.log10(energy / samples.length);
}

export function peak(samples: Float64Array): number {
  return samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
}
