import { getPeak, getPowerAt, SAMPLE_RATE, sliceSeconds } from '../../../test/audioAnalysis';
import { sounds } from './sounds';

const CALL_SAMPLES = Object.fromEntries(
  Object.entries(sounds).map(([callName, synthesize]) => [callName, synthesize(SAMPLE_RATE)]),
);

/** Returns the fundamental frequency from `timeS`, between 90 and 1,000 Hz, by autocorrelation. */
function getPitchHz(samples, timeS) {
  const window = sliceSeconds(samples, timeS, timeS + 0.03);
  const minLag = SAMPLE_RATE / 1000;
  const correlations = Array.from({ length: SAMPLE_RATE / 90 - minLag }, (_, lagIndex) =>
    window
      .subarray(minLag + lagIndex)
      .reduce((sum, sample, index) => sum + sample * window[index], 0),
  );
  return SAMPLE_RATE / (minLag + correlations.indexOf(Math.max(...correlations)));
}

/** Returns the share of the power up to 6 kHz that lies above `cutoffHz`. */
function getPowerShareAbove(samples, cutoffHz) {
  let totalPower = 0;
  let upperPower = 0;
  for (let frequencyHz = 20; frequencyHz < 6000; frequencyHz += 20) {
    const power = getPowerAt(samples, frequencyHz);
    totalPower += power;
    upperPower += frequencyHz > cutoffHz ? power : 0;
  }
  return upperPower / totalPower;
}

function countSyllables(samples) {
  const audibleWindows = Array.from(
    { length: (100 * samples.length) / SAMPLE_RATE },
    (_, index) => getPeak(sliceSeconds(samples, index / 100, (index + 1) / 100)) > 0.001,
  );
  return audibleWindows.filter((isAudible, index) => isAudible && !audibleWindows[index - 1])
    .length;
}

test.each([
  ['meow', 1],
  ['woof', 2],
  ['moo', 1],
  ['quack', 3],
])('the syllable count of the %s is %i', (callName, expectedCount) => {
  expect(countSyllables(CALL_SAMPLES[callName])).toBe(expectedCount);
});

test.each([
  ['meow', [550, 760, 520], [0.03, 0.3, 0.74]],
  ['woof', [400, 280], [0.05, 0.125]],
  ['moo', [115, 170, 115], [0.08, 0.52, 1.2]],
  ['quack', [265, 240], [0.05, 0.11]],
])('the pitch of the %s passes within 6%% of %j Hz', (callName, expectedPitchesHz, timesS) => {
  const errors = timesS.map((timeS, index) =>
    Math.abs(getPitchHz(CALL_SAMPLES[callName], timeS) / expectedPitchesHz[index] - 1),
  );

  expect(Math.max(...errors)).toBeLessThan(0.06);
});

test('only the meow and the quack have most of their power above 1 kHz', () => {
  const brightCalls = Object.keys(CALL_SAMPLES).filter(
    callName => getPowerShareAbove(CALL_SAMPLES[callName], 1000) > 0.5,
  );

  expect(brightCalls).toEqual(['meow', 'quack']);
});

test.each(Object.keys(CALL_SAMPLES))(
  "80%% of the power of the %s is above 400 Hz, where a phone's speaker works",
  callName => {
    expect(getPowerShareAbove(CALL_SAMPLES[callName], 400)).toBeGreaterThan(0.8);
  },
);
