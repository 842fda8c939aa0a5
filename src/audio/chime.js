import { createDecay } from './contours';
import { synthesizeSound } from './synthesis';

const NOTE_DECAY_S = 0.12;
const NOTE_DURATION_S = 0.45;

/** Returns the samples of soft notes at `frequenciesHz`, one every `intervalS`. */
export function synthesizeChime(sampleRate, frequenciesHz, intervalS = 0.08) {
  return synthesizeSound(sampleRate, {
    durationS: (frequenciesHz.length - 1) * intervalS + NOTE_DURATION_S,
    tones: frequenciesHz.map((frequencyHz, index) => ({
      startS: index * intervalS,
      getFrequencyHz: () => frequencyHz,
      getGain: createDecay(NOTE_DECAY_S),
    })),
  });
}
