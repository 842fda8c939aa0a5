import {
  getDominantFrequencyHz,
  getPeak,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../test/audioAnalysis';
import { synthesizeSound } from './synthesis';

const STEADY_LAYER = { getFrequencyHz: () => 880, getGain: () => 1 };

function synthesizeTone(fields) {
  return synthesizeSound(SAMPLE_RATE, { durationS: 0.3, tones: [{ ...STEADY_LAYER, ...fields }] });
}

test('a sound lasts durationS at the given sample rate', () => {
  expect(synthesizeSound(44_100, { durationS: 0.3, tones: [STEADY_LAYER] })).toHaveLength(13_230);
});

test('a tone sounds at its frequency', () => {
  expect(getDominantFrequencyHz(synthesizeTone())).toBe(880);
});

test('a tone is silent before its startS', () => {
  expect(getPeak(sliceSeconds(synthesizeTone({ startS: 0.1 }), 0, 0.1))).toBe(0);
});

test("a tone's contours count from its startS", () => {
  const samples = synthesizeTone({
    startS: 0.1,
    getFrequencyHz: timeS => (timeS <= 0.1 ? 1000 : 500),
  });

  expect(getDominantFrequencyHz(sliceSeconds(samples, 0.1, 0.2))).toBe(1000);
});

test('a tone is silent after its own durationS', () => {
  expect(getPeak(sliceSeconds(synthesizeTone({ durationS: 0.1 }), 0.1, 0.3))).toBe(0);
});

test('a resonant noise is strongest within 50 Hz of its frequency', () => {
  const noises = [{ ...STEADY_LAYER, resonance: 20 }];

  const samples = synthesizeSound(SAMPLE_RATE, { durationS: 0.3, noises });

  expect(Math.abs(getDominantFrequencyHz(samples) - 880)).toBeLessThan(50);
});
