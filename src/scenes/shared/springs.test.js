import { createSpring, stepSpring } from './springs.worklet';

/** Returns the value, frame by frame for 5 s, of a 3 Hz spring that moves from 0 to 1. */
function recordValues({ dampingRatio, frameRateHz = 60 }) {
  const spring = createSpring(0, { frequencyHz: 3, dampingRatio });
  return Array.from({ length: 5 * frameRateHz }, () => stepSpring(spring, 1, 1 / frameRateHz));
}

test('an underdamped spring overshoots its target', () => {
  expect(Math.max(...recordValues({ dampingRatio: 0.4 }))).toBeGreaterThan(1.15);
});

test('a critically damped spring does not overshoot', () => {
  expect(Math.max(...recordValues({ dampingRatio: 1 }))).toBe(1);
});

test.each([20, 60, 120])('a spring settles at exactly its target at %i Hz', frameRateHz => {
  expect(recordValues({ dampingRatio: 0.9, frameRateHz }).at(-1)).toBe(1);
});
