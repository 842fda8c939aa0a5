import { forEachBlock } from './blocks';
import { createWhiteNoise } from './noise';

/** The random change of a cycle's frequency at a roughness of 1, as a fraction. */
const MAX_JITTER = 0.09;

/**
 * Returns the source signal of a voice: a sawtooth at `getPitchHz(timeS)`, plus white noise at the
 * amplitude `getBreath(timeS)`. `getRoughness(timeS)`, from 0 to 1, detunes each cycle at random,
 * and weakens every second one, which adds the subharmonics of a growl.
 */
export function createGlottalSource(
  sampleCount,
  sampleRate,
  { getPitchHz, getBreath, getRoughness },
) {
  const samples = createWhiteNoise(sampleCount);
  const cycle = { phase: 0, detune: 1, gain: 1 };
  forEachBlock(samples, sampleRate, (start, end, timeS) => {
    const phaseStep = getPitchHz(timeS) / sampleRate;
    const breath = getBreath(timeS);
    let { phase, detune, gain } = cycle;
    for (let index = start; index < end; index++) {
      const noise = samples[index];
      phase += phaseStep * detune;
      if (phase >= 1) {
        const roughness = getRoughness(timeS);
        phase -= 1;
        detune = 1 + MAX_JITTER * roughness * noise;
        gain = gain === 1 ? 1 - roughness : 1;
      }
      let sawtooth = 2 * phase - 1;
      // A polynomial band-limited step (PolyBLEP) rounds the discontinuity, which would alias.
      if (phase < phaseStep) {
        sawtooth += (1 - phase / phaseStep) ** 2;
      } else if (phase > 1 - phaseStep) {
        sawtooth -= (1 - (1 - phase) / phaseStep) ** 2;
      }
      samples[index] = gain * sawtooth + breath * noise;
    }
    cycle.phase = phase;
    cycle.detune = detune;
    cycle.gain = gain;
  });
  return samples;
}
