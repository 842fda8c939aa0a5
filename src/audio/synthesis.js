import { finishSound } from './finishSound';

// Frequencies and gains are evaluated once per block, because Hermes interprets every call.
const BLOCK_LENGTH = 64;

/** Calls `renderBlock` for each block from `startS` on, with a linear ramp of `getGain`. */
function forEachBlock(samples, sampleRate, { startS = 0, getGain, getFrequencyHz }, renderBlock) {
  const firstIndex = Math.round(startS * sampleRate);
  let gain = getGain(0);
  for (let start = firstIndex; start < samples.length; start += BLOCK_LENGTH) {
    const end = Math.min(start + BLOCK_LENGTH, samples.length);
    const timeS = (end - firstIndex) / sampleRate;
    const endGain = getGain(timeS);
    const coefficient = 2 * Math.sin((Math.PI * getFrequencyHz(timeS)) / sampleRate);
    renderBlock(start, end, coefficient, gain, (endGain - gain) / (end - start));
    gain = endGain;
  }
}

// A coupled-form oscillator, which needs no Math.sin call per sample.
function addTone(samples, sampleRate, tone) {
  const oscillator = { sine: 0, cosine: 1 };
  forEachBlock(samples, sampleRate, tone, (start, end, coefficient, startGain, gainStep) => {
    let { sine, cosine } = oscillator;
    for (let index = start, gain = startGain; index < end; index++, gain += gainStep) {
      sine += coefficient * cosine;
      cosine -= coefficient * sine;
      samples[index] += sine * gain;
    }
    oscillator.sine = sine;
    oscillator.cosine = cosine;
  });
}

// White noise from a linear congruential generator, through a state-variable band-pass filter.
function addNoise(samples, sampleRate, noise) {
  const filter = { seed: noise.seed ?? 1, low: 0, band: 0, damping: 1 / noise.resonance };
  forEachBlock(samples, sampleRate, noise, (start, end, coefficient, startGain, gainStep) => {
    let { seed, low, band, damping } = filter;
    for (let index = start, gain = startGain; index < end; index++, gain += gainStep) {
      seed = (seed * 16807) % 2147483647;
      low += coefficient * band;
      band += coefficient * (seed / 1073741824 - 1 - low - damping * band);
      samples[index] += band * gain;
    }
    Object.assign(filter, { seed, low, band });
  });
}

/**
 * Returns the mono samples of a mix of sine `tones` and band-passed `noises`. Each has
 * `getFrequencyHz(timeS)`, `getGain(timeS)` and an optional `startS`, from which `timeS` counts.
 * A noise also has a `resonance` (the filter's Q) and an optional `seed`.
 */
export function synthesizeSound(sampleRate, { durationS, tones = [], noises = [] }) {
  const samples = new Float32Array(Math.round(durationS * sampleRate));
  tones.forEach(tone => addTone(samples, sampleRate, tone));
  noises.forEach(noise => addNoise(samples, sampleRate, noise));
  return finishSound(samples, sampleRate);
}
