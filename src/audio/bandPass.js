import { forEachTunedBlock } from './blocks';

/**
 * Adds `input` to `samples` through a state-variable band-pass filter. `filter` has
 * `getFrequencyHz(timeS)`, `getGain(timeS)` and `resonance`, which is its Q and its peak gain.
 */
export function addBandPassed(samples, sampleRate, input, filter) {
  const state = { low: 0, band: 0, damping: 1 / filter.resonance };
  forEachTunedBlock(samples, sampleRate, filter, (start, end, coefficient, startGain, gainStep) => {
    let { low, band, damping } = state;
    for (let index = start, gain = startGain; index < end; index++, gain += gainStep) {
      low += coefficient * band;
      band += coefficient * (input[index] - low - damping * band);
      samples[index] += band * gain;
    }
    state.low = low;
    state.band = band;
  });
}
