import {
  getDominantFrequencyHz,
  getPowerAt,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../../test/audioAnalysis';
import { sounds } from './sounds';

function getOctaveLevelDb(samples) {
  return 10 * Math.log10(getPowerAt(samples, 1046.5) / getPowerAt(samples, 523.25));
}

test.each([
  ['C5', 523],
  ['D5', 587],
  ['E5', 659],
  ['G5', 784],
  ['A5', 880],
  ['C6', 1046.5],
])('%s sounds within 1 Hz of %d Hz', (note, expectedHz) => {
  const samples = sliceSeconds(sounds[note](SAMPLE_RATE), 0, 0.3);

  expect(Math.abs(getDominantFrequencyHz(samples) - expectedHz)).toBeLessThan(1);
});

test('a note starts with an audible overtone', () => {
  expect(getOctaveLevelDb(sliceSeconds(sounds.C5(SAMPLE_RATE), 0, 0.1))).toBeGreaterThan(-12);
});

test('the overtone decays before the fundamental', () => {
  expect(getOctaveLevelDb(sliceSeconds(sounds.C5(SAMPLE_RATE), 0.6, 0.7))).toBeLessThan(-30);
});
