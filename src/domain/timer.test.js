import { parseTimerMinutes, stepTimerMinutes } from './timer';

test.each([
  ['1', 1],
  ['60', 60],
  ['07', 7],
  [' 12 ', 12],
])('parses "%s" as %i minutes', (text, expectedMin) => {
  expect(parseTimerMinutes(text)).toBe(expectedMin);
});

test.each(['', ' ', '0', '61', '-5', '2.5', '1e1', 'ten'])('rejects "%s"', text => {
  expect(parseTimerMinutes(text)).toBeNull();
});

test.each([
  ['10', 1, 11],
  ['1', -1, 1],
  ['', 1, 1],
  ['99', -1, 60],
])('steps "%s" by %i to %i', (text, stepMin, expectedMin) => {
  expect(stepTimerMinutes(text, stepMin)).toBe(expectedMin);
});
