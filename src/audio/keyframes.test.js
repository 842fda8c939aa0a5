import { interpolateKeyframes } from './keyframes.worklet';

test.each([
  ['holds the first value before the first keyframe', 0, 10],
  ['returns the value of a keyframe at its time', 2, 30],
  ['interpolates linearly between keyframes', 3.5, 22.5],
  ['holds the last value after the last keyframe', 9, 20],
])('interpolateKeyframes %s', (_title, timeS, expectedValue) => {
  expect(interpolateKeyframes([1, 2, 4], [10, 30, 20], timeS)).toBe(expectedValue);
});
