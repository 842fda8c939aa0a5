import { addBandPassed } from './bandPass';
import { forEachTunedBlock, getSegment } from './blocks';
import { finishSound } from './finishSound';
import { createWhiteNoise } from './noise';

// A coupled-form oscillator, which needs no Math.sin call per sample.
function addTone(samples, sampleRate, tone) {
  const oscillator = { sine: 0, cosine: 1 };
  forEachTunedBlock(samples, sampleRate, tone, (start, end, coefficient, startGain, gainStep) => {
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

function addNoise(samples, sampleRate, noise) {
  addBandPassed(samples, sampleRate, createWhiteNoise(samples.length, noise.seed), noise);
}

/**
 * Returns the mono samples of a mix of sine `tones` and band-passed `noises`. Each has
 * `getFrequencyHz(timeS)`, `getGain(timeS)` and an optional `startS`, from which `timeS` counts.
 * One that is silent before the sound ends can have its own `durationS`, which saves time.
 * A noise also has a `resonance` (the filter's Q) and an optional `seed`.
 */
export function synthesizeSound(sampleRate, { durationS, tones = [], noises = [] }) {
  const samples = new Float32Array(Math.round(durationS * sampleRate));
  tones.forEach(tone => addTone(getSegment(samples, sampleRate, tone), sampleRate, tone));
  noises.forEach(noise => addNoise(getSegment(samples, sampleRate, noise), sampleRate, noise));
  return finishSound(samples, sampleRate);
}
