import { synthesizeChime } from '../../audio/chime';
import { createDecay, createGlide, createSwell } from '../../audio/contours';
import { NOTE_HZ } from '../../audio/notes';
import { synthesizeSound } from '../../audio/synthesis';

const { G4, C5, D5, E5, G5, A5, C6, E6, G6, C7 } = NOTE_HZ;

function createBellTones(frequencyHz, startS, decayS) {
  return [
    { startS, getFrequencyHz: () => frequencyHz, getGain: createDecay(decayS) },
    { startS, getFrequencyHz: () => 2 * frequencyHz, getGain: createDecay(decayS / 2, 0.3) },
  ];
}

/** A rising two-note chime. The second note rings as the friend reaches full height. */
function synthesizeBells(sampleRate, firstHz, secondHz) {
  return synthesizeSound(sampleRate, {
    durationS: 0.85,
    tones: [...createBellTones(firstHz, 0, 0.13), ...createBellTones(secondHz, 0.28, 0.16)],
  });
}

/** Two short notes, each of which slides up to its pitch. */
function synthesizeGiggle(sampleRate, firstHz, secondHz) {
  return synthesizeSound(sampleRate, {
    durationS: 0.42,
    tones: [
      {
        getFrequencyHz: createGlide(0.75 * firstHz, firstHz, 0.07),
        getGain: createSwell(0.13, 0.7),
      },
      {
        startS: 0.14,
        getFrequencyHz: createGlide(0.75 * secondHz, secondHz, 0.07),
        getGain: createDecay(0.08),
      },
    ],
  });
}

export const sounds = {
  bearChime: sampleRate => synthesizeBells(sampleRate, G4, C5),
  bunnyChime: sampleRate => synthesizeBells(sampleRate, G5, C6),
  pandaChime: sampleRate => synthesizeBells(sampleRate, D5, G5),
  bearGiggle: sampleRate => synthesizeGiggle(sampleRate, C5, E5),
  bunnyGiggle: sampleRate => synthesizeGiggle(sampleRate, C6, E6),
  pandaGiggle: sampleRate => synthesizeGiggle(sampleRate, G5, A5),
  sun: sampleRate => synthesizeChime(sampleRate, [G6, C7], 0.14),
};
