const MULTIPLIER = 16807;
const MODULUS = 2147483647;

/** Returns white noise from -1 to 1, from a linear congruential generator. `seed` is positive. */
export function createWhiteNoise(sampleCount, seed = 1) {
  const samples = new Float64Array(sampleCount);
  let value = seed;
  for (let index = 0; index < sampleCount; index++) {
    const product = value * MULTIPLIER;
    // eslint-disable-next-line no-bitwise -- On Hermes, this remainder is faster than `%`.
    value = product - MODULUS * ((product / MODULUS) | 0);
    samples[index] = value / 1073741824 - 1;
  }
  return samples;
}
