import { createDecay, createGlide, createSwell } from '../../audio/contours';
import { NOTE_HZ } from '../../audio/notes';
import { synthesizeSound } from '../../audio/synthesis';

// The noise from this seed has low peaks at 44.1 and 48 kHz, so it reaches the common loudness.
const BODY_SEED = 398;

/**
 * A swell of air that settles on `bodyHz`, then a shimmer: noise filtered so narrowly that it
 * rings at `shimmerHz`, and a faint fizz that falls with the embers.
 */
function synthesizeBloom(sampleRate, bodyHz, shimmerHz) {
  const getBodySwell = createSwell(0.5, 4);
  const getBodyDecay = createDecay(0.12);
  const getFizzGain = createSwell(0.48, 0.1);
  return synthesizeSound(sampleRate, {
    durationS: 0.72,
    noises: [
      {
        seed: BODY_SEED,
        resonance: 16,
        getFrequencyHz: createGlide(0.7 * bodyHz, bodyHz, 0.16),
        getGain: timeS => getBodySwell(timeS) * getBodyDecay(timeS),
      },
      {
        startS: 0.12,
        seed: 3,
        resonance: 160,
        getFrequencyHz: () => shimmerHz,
        getGain: createSwell(0.52, 0.07),
      },
      {
        startS: 0.24,
        seed: 7,
        resonance: 5,
        getFrequencyHz: createGlide(3400, 2100, 0.7),
        getGain: timeS =>
          getFizzGain(timeS) * Math.abs(Math.sin(53 * timeS) * Math.sin(31 * timeS)),
      },
    ],
  });
}

export const sounds = {
  ring: sampleRate => synthesizeBloom(sampleRate, NOTE_HZ.C5, NOTE_HZ.G6),
  star: sampleRate => synthesizeBloom(sampleRate, NOTE_HZ.E5, NOTE_HZ.C7),
  heart: sampleRate => synthesizeBloom(sampleRate, NOTE_HZ.G4, NOTE_HZ.E6),
};
