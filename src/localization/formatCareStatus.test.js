import { buildCareEvent } from '../../test/factories';
import { MINUTE_MS } from '../domain/time';
import { formatCareStatus } from './formatCareStatus';

function formatWithPlainSpaces(event, elapsedMin, context) {
  return formatCareStatus(event, elapsedMin * MINUTE_MS, context).replace(/\s/g, ' ');
}

test.each([
  [-5, 'Just now'],
  [0, 'Just now'],
  [45, '45 min ago'],
  [60, '1 h ago'],
  [130, '2 h 10 min ago'],
  [850, '14 h ago'],
  [1440, '1 day ago'],
  [4400, '3 days ago'],
])('%i minutes after a feed, the status is "%s"', (elapsedMin, expected) => {
  expect(formatWithPlainSpaces(buildCareEvent({ at: 0 }), elapsedMin)).toBe(expected);
});

test.each([
  [0, 'Just woke'],
  [130, 'Awake 2 h 10 min'],
  [420, '7 h ago'],
])('%i minutes after a nap ends, the status is "%s"', (elapsedMin, expected) => {
  const nap = buildCareEvent({ type: 'nap', at: -30 * MINUTE_MS, napEnd: 0 });

  expect(formatWithPlainSpaces(nap, elapsedMin)).toBe(expected);
});

test('the compact status abbreviates hours and minutes', () => {
  expect(formatWithPlainSpaces(buildCareEvent({ at: 0 }), 130, 'compact')).toBe('2h 10m ago');
});
