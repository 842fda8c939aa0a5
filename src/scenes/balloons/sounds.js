import { createGlide, createSwell } from '../../audio/contours';
import { NOTE_HZ } from '../../audio/notes';
import { synthesizeSound } from '../../audio/synthesis';

// The noise from this seed has low peaks at 44.1 and 48 kHz, so it reaches the common loudness.
const PUFF_SEED = 849;

/** A puff of air that resonates at `frequencyHz`, then the rustle of confetti. */
function synthesizePop(sampleRate, frequencyHz) {
  const getRustleGain = createSwell(0.36, 0.12);
  return synthesizeSound(sampleRate, {
    durationS: 0.46,
    noises: [
      {
        seed: PUFF_SEED,
        resonance: 20,
        getFrequencyHz: createGlide(1.7 * frequencyHz, frequencyHz, 0.08),
        getGain: createSwell(0.09),
      },
      {
        startS: 0.08,
        seed: 7,
        resonance: 4,
        getFrequencyHz: createGlide(3000, 2000, 0.4),
        getGain: timeS => getRustleGain(timeS) * Math.sin(48 * timeS) ** 2,
      },
    ],
  });
}

/** A breath whose two resonances rise as the balloon stretches. */
function synthesizeInflation(sampleRate) {
  return synthesizeSound(sampleRate, {
    durationS: 0.42,
    noises: [
      {
        resonance: 18,
        getFrequencyHz: createGlide(NOTE_HZ.E4, NOTE_HZ.A5, 0.45),
        getGain: createSwell(0.4),
      },
      {
        seed: 7,
        resonance: 6,
        getFrequencyHz: createGlide(NOTE_HZ.E5, NOTE_HZ.A6, 0.45),
        getGain: createSwell(0.36, 0.4),
      },
    ],
  });
}

export const sounds = {
  popSmall: sampleRate => synthesizePop(sampleRate, NOTE_HZ.A5),
  popMedium: sampleRate => synthesizePop(sampleRate, NOTE_HZ.E5),
  popLarge: sampleRate => synthesizePop(sampleRate, NOTE_HZ.C5),
  popHuge: sampleRate => synthesizePop(sampleRate, NOTE_HZ.G4),
  inflate: synthesizeInflation,
};
