/** @jest-environment ./test/timeZoneEnvironment.js */
import fc from 'fast-check';
import { parseInstant, setTimeZone } from '../../test/clock';
import { buildSessionAt } from '../../test/datedFactories';
import { buildSession } from '../../test/factories';
import { sumCountedMs } from './session';
import { MINUTE_MS } from './time';
import { getWeekStart, summarizeWeek } from './week';

const TWO_HOURS_MS = 120 * MINUTE_MS;

function summarizeWeekOf(isoDateTime, sessions) {
  return summarizeWeek(sessions, getWeekStart(parseInstant(isoDateTime)));
}

/** Generates sessions throughout the week from `start` to `end`, and on both sides of its edges. */
function createSessionsArbitrary(start, end) {
  const startedAt = fc.oneof(
    fc.constantFrom(start - 1, start, end - 1, end),
    fc.integer({ min: start, max: end }),
    ...[start, end].map(edge => fc.integer({ min: edge - TWO_HOURS_MS, max: edge + TWO_HOURS_MS })),
  );
  const session = fc
    .record({
      startedAt,
      plannedMin: fc.integer({ min: 1, max: 60 }),
      lockedMs: fc.nat(TWO_HOURS_MS),
    })
    .map(({ lockedMs, ...fields }) =>
      buildSession({ ...fields, endedAt: fields.startedAt + lockedMs }),
    );
  return fc.array(session, { maxLength: 30 });
}

test('a session that crosses midnight belongs to the day that it started', () => {
  const { days } = summarizeWeekOf('2027-01-08T12:00', [buildSessionAt('2027-01-04T23:55', 10)]);

  expect(days.map(day => day.countedMs)).toEqual([600_000, 0, 0, 0, 0, 0, 0]);
});

test('the top screen has the most time, not the most sessions', () => {
  const { topScreen } = summarizeWeekOf('2027-01-08T12:00', [
    buildSessionAt('2027-01-04T09:00', 11, 'piano'),
    buildSessionAt('2027-01-05T09:00', 5, 'glow'),
    buildSessionAt('2027-01-06T09:00', 5, 'glow'),
  ]);

  expect(topScreen).toMatchObject({ screenKey: 'piano', countedMs: 660_000 });
});

test('a tie for top screen goes to the one played last', () => {
  const { topScreen } = summarizeWeekOf('2027-01-08T12:00', [
    buildSessionAt('2027-01-04T08:00', 10, 'ripple'),
    buildSessionAt('2027-01-04T09:00', 5, 'glow'),
    buildSessionAt('2027-01-05T09:00', 10, 'piano'),
    buildSessionAt('2027-01-06T09:00', 5, 'glow'),
  ]);

  expect(topScreen.screenKey).toBe('glow');
});

test('the change comes from unrounded time', () => {
  const { changePercent } = summarizeWeekOf('2027-01-08T12:00', [
    buildSessionAt('2027-01-01T09:00', 1),
    buildSessionAt('2027-01-05T09:00', 1.25),
  ]);

  expect(changePercent).toBe(25);
});

test.each([
  ['America/New_York', '2026-03-02T00:00-05:00', '2026-03-09T00:00-04:00'],
  ['Europe/Berlin', '2026-10-19T00:00+02:00', '2026-10-26T00:00+01:00'],
  ['America/Santiago', '2026-08-31T00:00-04:00', '2026-09-07T00:00-03:00'],
])("the days of a DST week in %s add up to its sessions' counted time", (timeZone, ...edges) => {
  setTimeZone(timeZone);
  const [start, end] = edges.map(parseInstant);

  const property = fc.property(createSessionsArbitrary(start, end), sessions => {
    const { days } = summarizeWeek(sessions, getWeekStart(end - 1));

    const weekSessions = sessions.filter(({ startedAt }) => startedAt >= start && startedAt < end);
    expect(days.reduce((sumMs, day) => sumMs + day.countedMs, 0)).toBe(sumCountedMs(weekSessions));
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
