import {
  getDominantFrequencyHz,
  getPowerAt,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../test/audioAnalysis';
import { synthesizeCall } from './vocalTract';

function createFormant(frequencyHz, endFrequencyHz = frequencyHz) {
  return { frequencyHz: [frequencyHz, endFrequencyHz], resonance: 10, level: 1 };
}

function synthesizeVowel(fields, sampleRate = SAMPLE_RATE) {
  return synthesizeCall(sampleRate, {
    syllables: [{ startS: 0 }],
    drive: 0.1,
    vibrato: { rateHz: 0, depth: 0 },
    timesS: [0, 0.3],
    mouthOpening: [1, 1],
    gain: [1, 1],
    pitchHz: [300, 300],
    breath: [0, 0],
    roughness: [0, 0],
    formants: [createFormant(880)],
    ...fields,
  });
}

function getLevelDifferenceDb(samples, referenceSamples, frequencyHz) {
  return (
    10 * Math.log10(getPowerAt(samples, frequencyHz) / getPowerAt(referenceSamples, frequencyHz))
  );
}

test('the harmonic nearest to a formant is the strongest', () => {
  expect(getDominantFrequencyHz(synthesizeVowel())).toBe(900);
});

test('a moving formant passes from one harmonic to another', () => {
  const samples = synthesizeVowel({ formants: [createFormant(500, 1300)] });

  const harmonicNumbers = [0, 0.2].map(startS =>
    Math.round(getDominantFrequencyHz(sliceSeconds(samples, startS, startS + 0.1)) / 300),
  );

  expect(harmonicNumbers).toEqual([2, 4]);
});

test("a syllable's pitchScale transposes its harmonics", () => {
  const samples = synthesizeVowel({ syllables: [{ startS: 0, pitchScale: 0.95 }] });

  expect(getDominantFrequencyHz(samples)).toBe(855);
});

test('breath adds noise between the harmonics', () => {
  const samples = synthesizeVowel({ breath: [1, 1] });

  expect(getLevelDifferenceDb(samples, synthesizeVowel(), 1050)).toBeGreaterThan(20);
});

test('roughness adds subharmonics', () => {
  const samples = synthesizeVowel({ roughness: [0.3, 0.3] });

  expect(getLevelDifferenceDb(samples, synthesizeVowel(), 450)).toBeGreaterThan(20);
});

test('a closed mouth attenuates the second formant', () => {
  const formants = [createFormant(600), createFormant(2100)];

  const samples = synthesizeVowel({ formants, mouthOpening: [0, 0] });

  expect(getLevelDifferenceDb(samples, synthesizeVowel({ formants }), 2100)).toBeLessThan(-12);
});

test.each([16_000, 44_100])('a call keeps its duration at %i Hz', sampleRate => {
  expect(synthesizeVowel({}, sampleRate).length / sampleRate).toBeCloseTo(0.3, 3);
});
