import { synthesizeChime } from '../../audio/chime';
import { createDecay, createGlide, createSwell } from '../../audio/contours';
import { NOTE_HZ } from '../../audio/notes';
import { createPitchedSounds } from '../../audio/pitchedSounds';
import { synthesizeSound } from '../../audio/synthesis';
import { BLOW_NOTES, POP_NOTES, STREAM_NOTES } from './touches.worklet';

function synthesizePop(sampleRate, frequencyHz) {
  return synthesizeSound(sampleRate, {
    durationS: 0.3,
    tones: [
      {
        getFrequencyHz: createGlide(0.68 * frequencyHz, frequencyHz, 0.05),
        getGain: createDecay(0.065),
      },
    ],
  });
}

function synthesizeBlow(sampleRate, frequencyHz) {
  return synthesizeSound(sampleRate, {
    durationS: 0.28,
    tones: [
      {
        getFrequencyHz: createGlide(frequencyHz / 2, frequencyHz, 0.24),
        getGain: createSwell(0.28),
      },
    ],
  });
}

function synthesizeStreamBlip(sampleRate, frequencyHz) {
  return synthesizeSound(sampleRate, {
    durationS: 0.11,
    tones: [
      {
        getFrequencyHz: createGlide(frequencyHz / 2, frequencyHz, 0.09),
        getGain: createDecay(0.04),
      },
    ],
  });
}

function synthesizeWhaleCall(sampleRate) {
  const getGlideHz = createGlide(NOTE_HZ.E4, NOTE_HZ.C5, 0.5);
  const getFrequencyHz = timeS => getGlideHz(timeS) * (1 + 0.05 * timeS * Math.sin(44 * timeS));
  return synthesizeSound(sampleRate, {
    durationS: 0.65,
    tones: [
      { getFrequencyHz, getGain: createSwell(0.65) },
      { getFrequencyHz: timeS => 2 * getFrequencyHz(timeS), getGain: createSwell(0.55, 0.3) },
    ],
  });
}

function synthesizeFishDive(sampleRate) {
  return synthesizeSound(sampleRate, {
    durationS: 0.5,
    tones: [
      { getFrequencyHz: createGlide(NOTE_HZ.E6, NOTE_HZ.C5, 0.5), getGain: createSwell(0.5) },
    ],
  });
}

function synthesizeDuckSqueak(sampleRate) {
  return synthesizeSound(sampleRate, {
    durationS: 0.36,
    tones: [
      { getFrequencyHz: createGlide(NOTE_HZ.A5, NOTE_HZ.E6, 0.12), getGain: createSwell(0.15) },
      {
        startS: 0.17,
        getFrequencyHz: createGlide(NOTE_HZ.E6, NOTE_HZ.C6, 0.16),
        getGain: createSwell(0.18),
      },
    ],
  });
}

export const sounds = {
  ...createPitchedSounds(POP_NOTES, synthesizePop, 'pop'),
  ...createPitchedSounds(BLOW_NOTES, synthesizeBlow, 'blow'),
  ...createPitchedSounds(STREAM_NOTES, synthesizeStreamBlip, 'stream'),
  whale: synthesizeWhaleCall,
  star: sampleRate => synthesizeChime(sampleRate, [NOTE_HZ.C6, NOTE_HZ.E6, NOTE_HZ.G6]),
  fish: synthesizeFishDive,
  duck: synthesizeDuckSqueak,
};
