import { parseInstant } from '../../test/clock';
import { getAgeInMonths } from './age';

test.each([
  ['2026-02-27', 0],
  ['2026-02-28', 1],
  ['2026-04-30', 3],
])('on %s, a child born on 2026-01-31 has completed %i months', (date, expected) => {
  expect(getAgeInMonths('2026-01-31', parseInstant(`${date}T00:00`))).toBe(expected);
});
