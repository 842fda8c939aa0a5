/** @jest-environment ./test/timeZoneEnvironment.js */
import { parseInstant, setTimeZone } from '../../test/clock';
import { getElapsedMinutes, replaceDay, replaceTimeOfDay } from './clockTime';

// 01:10:30 in Chicago, the second time that this hour occurs.
const REPEATED_HOUR_INSTANT = parseInstant('2026-11-01T07:10:30.500Z');

function formatUtc(instant) {
  return new Date(instant).toISOString();
}

beforeEach(() => setTimeZone('America/Chicago'));

test('elapsed minutes agree with the displayed times, whatever the seconds', () => {
  const start = parseInstant('2027-01-08T09:15:50');

  expect(getElapsedMinutes(start, parseInstant('2027-01-08T10:05:10'))).toBe(50);
});

test('picking the same day leaves an instant in the repeated hour unchanged', () => {
  const instant = replaceDay(REPEATED_HOUR_INSTANT, new Date('2026-11-01T00:00'));

  expect(formatUtc(instant)).toBe('2026-11-01T07:10:30.500Z');
});

test('picking another day keeps the local time across a DST change', () => {
  const instant = replaceDay(REPEATED_HOUR_INSTANT, new Date('2026-10-31T18:00'));

  expect(formatUtc(instant)).toBe('2026-10-31T06:10:30.500Z');
});

test.each([
  ['the same minute leaves the instant unchanged', '01:10', '2026-11-01T07:10:30.500Z'],
  ['another minute of the repeated hour keeps the offset', '01:20', '2026-11-01T07:20:00.000Z'],
  ['a time before the DST change uses the earlier offset', '00:30', '2026-11-01T05:30:00.000Z'],
])('picking %s', (_title, time, expected) => {
  const instant = replaceTimeOfDay(REPEATED_HOUR_INSTANT, new Date(`2027-01-08T${time}`));

  expect(formatUtc(instant)).toBe(expected);
});
