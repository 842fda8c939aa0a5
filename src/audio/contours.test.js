import { createDecay, createGlide, createSwell } from './contours';

test('a decay starts from silence', () => {
  expect(createDecay(0.5)(0)).toBe(0);
});

test('a decay is at 1/e of its peak after decayS', () => {
  expect(createDecay(0.5, 2)(0.5)).toBeCloseTo(0.736, 3);
});

test('a swell reaches its peak halfway', () => {
  expect(createSwell(0.4, 0.7)(0.2)).toBe(0.7);
});

test('a swell stays silent after its duration', () => {
  expect(createSwell(0.4)(0.6)).toBeCloseTo(0, 9);
});

test('a glide eases to its end frequency and stays there', () => {
  expect([0, 0.5, 1, 2].map(createGlide(400, 800, 1))).toEqual([400, 700, 800, 800]);
});
