// Frequencies and gains are evaluated once per block, because Hermes interprets every call.
const BLOCK_LENGTH = 64;

/**
 * Calls `renderBlock(start, end, timeS)` for consecutive index ranges of `samples`. `end` is
 * exclusive, and `timeS` is its time.
 */
export function forEachBlock(samples, sampleRate, renderBlock) {
  const sampleCount = samples.length;
  for (let start = 0; start < sampleCount; start += BLOCK_LENGTH) {
    const end = Math.min(start + BLOCK_LENGTH, sampleCount);
    renderBlock(start, end, end / sampleRate);
  }
}

/**
 * Calls `renderBlock(start, end, coefficient, startGain, gainStep)` for each block, with the
 * coefficient that tunes an oscillator or filter to `getFrequencyHz`, and a ramp of `getGain`.
 */
export function forEachTunedBlock(samples, sampleRate, { getGain, getFrequencyHz }, renderBlock) {
  let gain = getGain(0);
  forEachBlock(samples, sampleRate, (start, end, timeS) => {
    const endGain = getGain(timeS);
    const coefficient = 2 * Math.sin((Math.PI * getFrequencyHz(timeS)) / sampleRate);
    renderBlock(start, end, coefficient, gain, (endGain - gain) / (end - start));
    gain = endGain;
  });
}

/** Returns a view of `samples` from `startS`, for `durationS` or to their end. */
export function getSegment(samples, sampleRate, { startS = 0, durationS = Infinity }) {
  const start = Math.round(startS * sampleRate);
  return samples.subarray(start, start + Math.round(durationS * sampleRate));
}
