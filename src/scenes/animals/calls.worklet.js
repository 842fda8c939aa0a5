'worklet';

import { interpolateKeyframes } from '../../audio/keyframes.worklet';

/** "M-ee-a-oo": a high, clear arch, whose second formant falls as the first rises and falls. */
const MEOW = {
  syllables: [{ startS: 0 }],
  drive: 1.2,
  vibrato: { rateHz: 8, depth: 0.008 },
  timesS: [0, 0.06, 0.14, 0.26, 0.4, 0.56, 0.7, 0.84],
  mouthOpening: [0, 0.1, 0.55, 0.9, 1, 0.7, 0.35, 0],
  gain: [0, 0.3, 0.55, 1, 0.9, 0.85, 0.5, 0],
  pitchHz: [480, 570, 700, 770, 750, 670, 570, 450],
  breath: [0.03, 0.03, 0.06, 0.1, 0.12, 0.12, 0.16, 0.3],
  roughness: [0.15, 0.06, 0.03, 0.03, 0.04, 0.05, 0.1, 0.25],
  formants: [
    { frequencyHz: [500, 540, 820, 1250, 1500, 1200, 800, 560], resonance: 3.5, level: 1 },
    { frequencyHz: [2500, 2800, 3100, 2850, 2300, 1800, 1350, 1100], resonance: 6, level: 1.5 },
    { frequencyHz: [4000, 4200, 4500, 4400, 4000, 3600, 3300, 3100], resonance: 8, level: 0.7 },
  ],
};

/** "Woof woof": two short, breathy growls, whose pitch leaps and drops. */
const WOOF = {
  syllables: [{ startS: 0 }, { startS: 0.3, pitchScale: 0.92, gainScale: 0.95 }],
  drive: 1.6,
  vibrato: { rateHz: 55, depth: 0.04 },
  timesS: [0, 0.025, 0.055, 0.095, 0.14, 0.18, 0.25],
  mouthOpening: [0, 0.5, 1, 1, 0.6, 0.3, 0],
  gain: [0, 0.35, 1, 0.9, 0.4, 0.1, 0],
  pitchHz: [200, 310, 420, 380, 270, 190, 150],
  breath: [0.4, 0.8, 1.1, 0.9, 1.1, 2.1, 2.8],
  roughness: [0.6, 0.6, 0.5, 0.55, 0.7, 0.9, 0.9],
  formants: [
    { frequencyHz: [350, 520, 800, 740, 540, 420, 380], resonance: 3.5, level: 1 },
    { frequencyHz: [750, 1000, 1450, 1320, 1020, 880, 820], resonance: 5, level: 0.9 },
    { frequencyHz: [2200, 2350, 2600, 2550, 2400, 2300, 2200], resonance: 7, level: 0.3 },
  ],
};

/** "Mm-oo": a long, low hum that opens, climbs and sinks. Its harmonics carry it on a phone. */
const MOO = {
  syllables: [{ startS: 0 }],
  drive: 1.8,
  vibrato: { rateHz: 5, depth: 0.008 },
  timesS: [0, 0.06, 0.2, 0.34, 0.52, 0.85, 1.05, 1.2, 1.35],
  mouthOpening: [0, 0.2, 0.3, 0.8, 1, 1, 0.75, 0.45, 0],
  gain: [0, 0.5, 0.65, 0.9, 1, 1, 0.85, 0.55, 0],
  pitchHz: [100, 112, 128, 158, 170, 164, 144, 118, 92],
  breath: [0.03, 0.03, 0.05, 0.12, 0.18, 0.18, 0.22, 0.3, 0.6],
  roughness: [0.2, 0.1, 0.08, 0.12, 0.07, 0.08, 0.16, 0.3, 0.5],
  formants: [
    { frequencyHz: [330, 400, 440, 500, 570, 550, 500, 440, 370], resonance: 5, level: 1 },
    { frequencyHz: [750, 760, 780, 880, 1020, 980, 860, 760, 700], resonance: 8, level: 1.2 },
    {
      frequencyHz: [1650, 1650, 1700, 1800, 1950, 1900, 1800, 1700, 1650],
      resonance: 10,
      level: 0.4,
    },
  ],
};

/** "Quack quack quack": a nasal rasp with high formants, lower and softer each time. */
const QUACK = {
  syllables: [
    { startS: 0 },
    { startS: 0.28, pitchScale: 0.96, gainScale: 0.9 },
    { startS: 0.55, pitchScale: 0.91, gainScale: 0.7 },
  ],
  drive: 2.8,
  vibrato: { rateHz: 70, depth: 0.008 },
  timesS: [0, 0.02, 0.05, 0.1, 0.15, 0.18, 0.21],
  mouthOpening: [0, 0.5, 1, 1, 0.8, 0.4, 0],
  gain: [0, 0.4, 0.95, 1, 0.9, 0.45, 0],
  pitchHz: [210, 245, 270, 255, 228, 200, 170],
  breath: [0.4, 0.2, 0.12, 0.12, 0.16, 0.35, 0.6],
  roughness: [0.4, 0.2, 0.12, 0.12, 0.2, 0.4, 0.6],
  formants: [
    { frequencyHz: [560, 780, 1120, 1180, 1080, 900, 750], resonance: 6, level: 1 },
    { frequencyHz: [1000, 1350, 1850, 2000, 1950, 1850, 1800], resonance: 9, level: 1.6 },
    { frequencyHz: [2300, 2500, 2850, 2950, 2800, 2550, 2400], resonance: 11, level: 1.5 },
  ],
};

/** The calls by sound name, in the format of `synthesizeCall`. They drive voice and mouth alike. */
export const CALLS = { meow: MEOW, woof: WOOF, moo: MOO, quack: QUACK };

/** Returns how far the mouth is open, from 0 to 1, at `elapsedS` after the start of `call`. */
export function getMouthOpening({ syllables, timesS, mouthOpening }, elapsedS) {
  let opening = 0;
  for (let index = 0; index < syllables.length; index++) {
    opening += interpolateKeyframes(timesS, mouthOpening, elapsedS - syllables[index].startS);
  }
  return opening;
}
