export const SAMPLE_RATE = 48_000;

export function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function sliceSeconds(samples, startS, endS) {
  return samples.subarray(Math.round(startS * SAMPLE_RATE), Math.round(endS * SAMPLE_RATE));
}

/** Returns the time until the amplitude first reaches 90% of its peak. */
export function getAttackMs(samples) {
  const threshold = 0.9 * getPeak(samples);
  return (1000 * samples.findIndex(sample => Math.abs(sample) >= threshold)) / SAMPLE_RATE;
}

/** Returns the RMS level of the loudest 50 ms, in dB relative to full scale. */
export function getLoudnessDb(samples) {
  const windowLength = 0.05 * SAMPLE_RATE;
  let maxEnergy = 0;
  for (let start = 0; start < samples.length; start += windowLength / 4) {
    const window = samples.subarray(start, start + windowLength);
    maxEnergy = Math.max(
      maxEnergy,
      window.reduce((energy, sample) => energy + sample ** 2, 0),
    );
  }
  return 10 * Math.log10(maxEnergy / windowLength);
}

/** Returns the power of `samples` at `frequencyHz`, by the Goertzel algorithm. */
export function getPowerAt(samples, frequencyHz) {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let current = 0;
  let previous = 0;
  for (let index = 0; index < samples.length; index++) {
    const next = samples[index] + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}

/** Returns the strongest frequency from 200 to 2,400 Hz, to the nearest hertz. */
export function getDominantFrequencyHz(samples) {
  const lowestHz = 200;
  const powers = Array.from({ length: 2201 }, (_, index) => getPowerAt(samples, lowestHz + index));
  return lowestHz + powers.indexOf(Math.max(...powers));
}
