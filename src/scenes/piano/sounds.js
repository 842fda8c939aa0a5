import { createDecay } from '../../audio/contours';
import { NOTE_HZ } from '../../audio/notes';
import { createPitchedSounds } from '../../audio/pitchedSounds';
import { synthesizeSound } from '../../audio/synthesis';
import { KEY_NOTES, NOTE_DURATION_S } from './scale.worklet';

/** As on a felt-struck string, the higher a harmonic is, the weaker and the shorter it is. */
const HARMONICS = [
  { ratio: 1, peak: 1, decayS: 0.5, durationS: NOTE_DURATION_S },
  { ratio: 2, peak: 0.45, decayS: 0.24, durationS: 0.55 },
  { ratio: 3, peak: 0.17, decayS: 0.13, durationS: 0.26 },
  { ratio: 4, peak: 0.09, decayS: 0.07, durationS: 0.14 },
];

function createHarmonic(fundamentalHz, { ratio, peak, decayS, durationS }) {
  // High notes get weaker overtones, so that they are no shriller than low ones.
  const rolloff = (NOTE_HZ.C5 / fundamentalHz) ** ((ratio - 1) / 2);
  const getDecayGain = createDecay(decayS, peak * rolloff);
  return {
    durationS,
    getFrequencyHz: () => ratio * fundamentalHz,
    getGain: timeS => {
      const progress = timeS / durationS;
      return getDecayGain(timeS) * (1 - progress * progress);
    },
  };
}

function synthesizeNote(sampleRate, frequencyHz) {
  return synthesizeSound(sampleRate, {
    durationS: NOTE_DURATION_S,
    tones: HARMONICS.map(harmonic => createHarmonic(frequencyHz, harmonic)),
  });
}

export const sounds = createPitchedSounds(KEY_NOTES, synthesizeNote);
