import { createDecay, createGlide } from '../../audio/contours';
import { NOTE_HZ } from '../../audio/notes';
import { createPitchedSounds } from '../../audio/pitchedSounds';
import { synthesizeSound } from '../../audio/synthesis';
import { STEP_NOTES } from './touches.worklet';

const FLUTTER_NOTES = ['D6', 'E6', 'G6', 'A6'];
const FLUTTER_DELAY_S = 0.18;
const FLUTTER_INTERVAL_S = 0.085;

/** A marimba-like note: a fundamental that bends up to pitch, and a brief fourth harmonic. */
function synthesizeStepNote(sampleRate, frequencyHz) {
  const getFrequencyHz = createGlide(0.86 * frequencyHz, frequencyHz, 0.06);
  return synthesizeSound(sampleRate, {
    durationS: 0.55,
    tones: [
      { getFrequencyHz, getGain: createDecay(0.15) },
      { getFrequencyHz: timeS => 4 * getFrequencyHz(timeS), getGain: createDecay(0.05, 0.14) },
    ],
  });
}

/** A rising run that follows the step's note as the wings unfold. */
function synthesizeFlutter(sampleRate) {
  return synthesizeSound(sampleRate, {
    durationS: 0.75,
    tones: FLUTTER_NOTES.map((note, index) => ({
      startS: FLUTTER_DELAY_S + index * FLUTTER_INTERVAL_S,
      getFrequencyHz: () => NOTE_HZ[note],
      getGain: createDecay(0.07, 0.75 ** index),
    })),
  });
}

export const sounds = {
  ...createPitchedSounds(STEP_NOTES, synthesizeStepNote),
  flutter: synthesizeFlutter,
};
