import { getDominantFrequencyHz, SAMPLE_RATE, sliceSeconds } from '../../../test/audioAnalysis';
import { sounds } from './sounds';

test.each([
  ['bearChime', 392, 523],
  ['bunnyChime', 784, 1047],
  ['pandaChime', 587, 784],
])('%s is two notes, at %i and %i Hz', (soundName, firstHz, secondHz) => {
  const samples = sounds[soundName](SAMPLE_RATE);

  const notes = [sliceSeconds(samples, 0.05, 0.15), sliceSeconds(samples, 0.4, 0.5)];

  expect(notes.map(note => getDominantFrequencyHz(note))).toEqual([
    expect.closeTo(firstHz, -1),
    expect.closeTo(secondHz, -1),
  ]);
});
