import { addBandPassed } from './bandPass';
import { getSegment } from './blocks';
import { finishSound } from './finishSound';
import { createGlottalSource } from './glottis';
import { interpolateKeyframes } from './keyframes.worklet';
import { resampleSignal } from './resample';

/** Formants lie below 5 kHz, so the model runs at half the usual rate, in half the time. */
const MODEL_RATE_HZ = 24_000;

/** The gain of the formants above the first while the mouth is closed, as in "mm". */
const CLOSED_MOUTH_GAIN = 0.12;

function addSyllable(samples, call, { pitchScale = 1, gainScale = 1 }) {
  const { timesS, vibrato } = call;
  const createContour = values => timeS => interpolateKeyframes(timesS, values, timeS);
  const getSteadyPitchHz = createContour(call.pitchHz.map(pitchHz => pitchScale * pitchHz));
  const source = createGlottalSource(samples.length, MODEL_RATE_HZ, {
    getPitchHz: timeS =>
      getSteadyPitchHz(timeS) *
      (1 + vibrato.depth * Math.sin(2 * Math.PI * vibrato.rateHz * timeS)),
    getBreath: createContour(call.breath),
    getRoughness: createContour(call.roughness),
  });

  call.formants.forEach(({ frequencyHz, resonance, level }, formantIndex) => {
    // Parallel filters of one polarity would cancel between their peaks.
    const polarity = formantIndex % 2 === 0 ? 1 : -1;
    const closedGain = formantIndex === 0 ? 1 : CLOSED_MOUTH_GAIN;
    const gains = call.gain.map((gain, keyframeIndex) => {
      const mouthGain = closedGain + (1 - closedGain) * call.mouthOpening[keyframeIndex];
      return (polarity * level * gainScale * gain * mouthGain) / resonance;
    });
    addBandPassed(samples, MODEL_RATE_HZ, source, {
      resonance,
      getFrequencyHz: createContour(frequencyHz),
      getGain: createContour(gains),
    });
  });
}

function applySaturation(samples, drive) {
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = Math.tanh(drive * samples[index]);
  }
}

/**
 * Returns the mono samples of `call` from a source-filter model: a glottal source through parallel
 * formant filters.
 *
 * - `timesS` are the keyframe times of one syllable. `gain`, `pitchHz`, `breath`, `roughness` and
 *   `mouthOpening` (from 0 to 1) each have a value per keyframe.
 * - `formants` are `{ frequencyHz, resonance, level }`, with a frequency per keyframe.
 * - `vibrato` is `{ rateHz, depth }`, with the depth as a fraction of the pitch.
 * - `drive` is the gain into a soft clipper, which makes a call denser at the same peak.
 * - `syllables` are `{ startS, pitchScale, gainScale }`, in order. The scales are optional.
 */
export function synthesizeCall(sampleRate, call) {
  const { timesS, syllables } = call;
  const durationS = timesS[timesS.length - 1];
  const lastStartS = syllables[syllables.length - 1].startS;
  const samples = new Float32Array(Math.round((lastStartS + durationS) * MODEL_RATE_HZ));
  for (const syllable of syllables) {
    const segment = getSegment(samples, MODEL_RATE_HZ, { startS: syllable.startS, durationS });
    addSyllable(segment, call, syllable);
  }
  applySaturation(samples, call.drive);
  return finishSound(resampleSignal(samples, MODEL_RATE_HZ, sampleRate), sampleRate);
}
