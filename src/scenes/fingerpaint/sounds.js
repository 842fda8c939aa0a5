import { createDecay, createGlide, createSwell } from '../../audio/contours';
import { createPitchedSounds } from '../../audio/pitchedSounds';
import { synthesizeSound } from '../../audio/synthesis';
import { SMEAR_NOTES } from './blobs.worklet';
import { DAB_NOTES } from './simulation.worklet';

const SMEAR_DURATION_S = 0.3;

// A tone that drops to its note, under a wet, falling band of noise.
function synthesizeDab(sampleRate, frequencyHz) {
  return synthesizeSound(sampleRate, {
    durationS: 0.3,
    tones: [
      {
        getFrequencyHz: createGlide(1.6 * frequencyHz, frequencyHz, 0.06),
        getGain: createDecay(0.06),
      },
    ],
    noises: [
      {
        getFrequencyHz: createGlide(2000, 700, 0.14),
        getGain: createDecay(0.04, 0.8),
        resonance: 4,
      },
    ],
  });
}

// A narrow band of noise that rises to its note, like a finger that slides on wet paper.
function synthesizeSmear(sampleRate, frequencyHz) {
  const getFrequencyHz = createGlide(0.8 * frequencyHz, frequencyHz, 0.16);
  return synthesizeSound(sampleRate, {
    durationS: SMEAR_DURATION_S,
    tones: [{ getFrequencyHz, getGain: createSwell(SMEAR_DURATION_S, 0.7) }],
    noises: [
      {
        getFrequencyHz: timeS => 2 * getFrequencyHz(timeS),
        getGain: createSwell(SMEAR_DURATION_S),
        resonance: 7,
      },
    ],
  });
}

export const sounds = {
  ...createPitchedSounds(DAB_NOTES, synthesizeDab, 'dab'),
  ...createPitchedSounds(SMEAR_NOTES, synthesizeSmear, 'smear'),
};
