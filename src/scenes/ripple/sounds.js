import { createDecay, createSwell } from '../../audio/contours';
import { NOTE_HZ } from '../../audio/notes';
import { createPitchedSounds } from '../../audio/pitchedSounds';
import { synthesizeSound } from '../../audio/synthesis';
import { easeInOut, lerp } from '../engine/math.worklet';
import { DRIP_NOTES, DROP_NOTES } from './touches.worklet';

/** The tone of a drop's air bubble, which rises an octave to `frequencyHz` as it surfaces. */
function createDropTone(frequencyHz, { startS = 0, peak = 1, riseS = 0.085, decayS = 0.06 } = {}) {
  return {
    startS,
    getFrequencyHz: timeS => frequencyHz * lerp(0.5, 1, easeInOut(timeS / riseS)),
    getGain: createDecay(decayS, peak),
  };
}

function synthesizeDrop(sampleRate, frequencyHz) {
  const echo = createDropTone(frequencyHz, { startS: 0.19, peak: 0.3, riseS: 0.05, decayS: 0.05 });
  return synthesizeSound(sampleRate, {
    durationS: 0.42,
    tones: [createDropTone(frequencyHz), echo],
    noises: [{ resonance: 3, getFrequencyHz: () => NOTE_HZ.A6, getGain: createSwell(0.08, 0.1) }],
  });
}

function synthesizeDrip(sampleRate, frequencyHz) {
  return synthesizeSound(sampleRate, {
    durationS: 0.14,
    tones: [createDropTone(frequencyHz, { riseS: 0.06, decayS: 0.03 })],
  });
}

function synthesizeFishGurgle(sampleRate) {
  return synthesizeSound(sampleRate, {
    durationS: 0.46,
    tones: ['C5', 'E5', 'D5', 'G5'].map((note, index) =>
      createDropTone(NOTE_HZ[note], { startS: 0.095 * index, riseS: 0.05, decayS: 0.035 }),
    ),
  });
}

function synthesizePadPlop(sampleRate) {
  const bell = { startS: 0.1, getFrequencyHz: () => NOTE_HZ.G6, getGain: createDecay(0.11, 0.25) };
  return synthesizeSound(sampleRate, {
    durationS: 0.55,
    tones: [createDropTone(NOTE_HZ.C5, { riseS: 0.13, decayS: 0.09 }), bell],
  });
}

export const sounds = {
  ...createPitchedSounds(DROP_NOTES, synthesizeDrop, 'drop'),
  ...createPitchedSounds(DRIP_NOTES, synthesizeDrip, 'drip'),
  fish: synthesizeFishGurgle,
  pad: synthesizePadPlop,
};
