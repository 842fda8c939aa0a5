const ONSET_S = 0.025;

/** Returns a `getGain` that rises to about `peak`, then falls by a factor of e every `decayS`. */
export function createDecay(decayS, peak = 1) {
  return timeS => peak * Math.min(timeS / ONSET_S, 1) * Math.exp(-timeS / decayS);
}

/** Returns a `getGain` that rises to `peak` and returns to zero within `durationS`. */
export function createSwell(durationS, peak = 1) {
  return timeS => peak * Math.sin(Math.PI * Math.min(timeS / durationS, 1));
}

/** Returns a `getFrequencyHz` that eases from `startHz` to `endHz` within `durationS`. */
export function createGlide(startHz, endHz, durationS) {
  return timeS => endHz + (startHz - endHz) * Math.max(1 - timeS / durationS, 0) ** 2;
}
