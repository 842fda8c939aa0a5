import { synthesizeChime } from '../../audio/chime';
import { NOTE_HZ } from '../../audio/notes';
import { createPitchedSounds } from '../../audio/pitchedSounds';
import { synthesizeSound } from '../../audio/synthesis';
import { FULL_TURN } from '../engine/math.worklet';
import { SHIMMER_NOTES, TWINKLE_NOTES } from './lights.worklet';

const TREMOLO_HZ = 11;

/** Returns a `getGain` that swells to `peak` at `peakTimeS`, and then dies away. */
function createPulseEnvelope(peakTimeS, peak = 1) {
  return timeS => peak * (timeS / peakTimeS) * Math.exp(1 - timeS / peakTimeS);
}

// A note under its octave, which has a tremolo.
function synthesizeShimmer(sampleRate, frequencyHz) {
  const getOctaveGain = createPulseEnvelope(0.11, 0.22);
  return synthesizeSound(sampleRate, {
    durationS: 0.6,
    tones: [
      { getFrequencyHz: () => frequencyHz, getGain: createPulseEnvelope(0.08) },
      {
        getFrequencyHz: () => 2 * frequencyHz,
        getGain: timeS =>
          getOctaveGain(timeS) * (1 + 0.85 * Math.sin(FULL_TURN * TREMOLO_HZ * timeS)),
      },
    ],
  });
}

function synthesizeTwinkle(sampleRate, frequencyHz) {
  return synthesizeSound(sampleRate, {
    durationS: 0.28,
    tones: [
      {
        getFrequencyHz: timeS => frequencyHz * (1 + 0.004 * Math.sin(55 * timeS)),
        getGain: createPulseEnvelope(0.045),
      },
    ],
  });
}

export const sounds = {
  ...createPitchedSounds(SHIMMER_NOTES, synthesizeShimmer, 'shimmer'),
  ...createPitchedSounds(TWINKLE_NOTES, synthesizeTwinkle, 'twinkle'),
  firefly: sampleRate => synthesizeChime(sampleRate, [NOTE_HZ.G5, NOTE_HZ.D6, NOTE_HZ.C6], 0.11),
};
