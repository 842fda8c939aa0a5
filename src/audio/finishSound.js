const ATTACK_S = 0.035;
const RELEASE_S = 0.05;
const LOUDNESS_WINDOW_S = 0.05;
const TARGET_RMS = 0.09;

/** Six voices at this amplitude sum to less than full scale, so a six-key chord doesn't clip. */
const MAX_AMPLITUDE = 0.16;

function getFadeGain(index, fadeLength) {
  const progress = index / fadeLength;
  return progress * progress * (3 - 2 * progress);
}

function applyFades(samples, sampleRate) {
  const attackLength = Math.round(ATTACK_S * sampleRate);
  const releaseLength = Math.round(RELEASE_S * sampleRate);
  const lastIndex = samples.length - 1;
  for (let index = 0; index < attackLength; index++) {
    samples[index] *= getFadeGain(index, attackLength);
  }
  for (let index = 0; index < releaseLength; index++) {
    samples[lastIndex - index] *= getFadeGain(index, releaseLength);
  }
}

/** Returns the peak amplitude, and the RMS of the loudest window. */
function measureLevels(samples, sampleRate) {
  const windowLength = Math.round(LOUDNESS_WINDOW_S * sampleRate);
  let peakPower = 0;
  let maxEnergy = 0;
  for (let start = 0; start < samples.length; start += windowLength) {
    const end = Math.min(start + windowLength, samples.length);
    let energy = 0;
    for (let index = start; index < end; index++) {
      const sample = samples[index];
      const power = sample * sample;
      energy += power;
      if (power > peakPower) {
        peakPower = power;
      }
    }
    maxEnergy = Math.max(maxEnergy, energy);
  }
  return { peak: Math.sqrt(peakPower), rms: Math.sqrt(maxEnergy / windowLength) };
}

/** Gives `samples`, in place, the soft attack, silent end and loudness that all sounds share. */
export function finishSound(samples, sampleRate) {
  applyFades(samples, sampleRate);
  const { peak, rms } = measureLevels(samples, sampleRate);
  const gain = Math.min(TARGET_RMS / rms, MAX_AMPLITUDE / peak);
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    samples[index] *= gain;
  }
  return samples;
}
