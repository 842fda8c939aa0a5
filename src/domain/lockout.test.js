import { getLockoutDurationMs, getLockoutRemainingMs } from './lockout';

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 120_000],
  [8, 240_000],
  [9, 300_000],
  [2000, 300_000],
])('failure %i blocks for %i ms', (failedAttempts, expectedMs) => {
  expect(getLockoutDurationMs(failedAttempts)).toBe(expectedMs);
});

test('the remaining lockout is at most 300 s after the clock is set back a day', () => {
  expect(getLockoutRemainingMs({ failedAttempts: 12, lockoutUntil: 86_400_000 }, 0)).toBe(300_000);
});

test('no lockout remains after lockoutUntil', () => {
  expect(getLockoutRemainingMs({ failedAttempts: 5, lockoutUntil: 30_000 }, 31_000)).toBe(0);
});
