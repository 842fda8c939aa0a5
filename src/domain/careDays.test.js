import { buildEventAt, buildNap } from '../../test/datedFactories';
import { groupEventsByDay } from './careDays';
import { formatIsoDate } from './time';

const EVENTS = [
  buildEventAt('feed', '2027-01-02T09:00'),
  buildNap('2027-01-07T23:59', '2027-01-08T00:30'),
  buildEventAt('feed', '2027-01-08T00:00'),
  buildEventAt('diaper', '2027-01-08T08:00'),
];

test('lists the days with events, and their events, newest first', () => {
  const days = groupEventsByDay(EVENTS, 10);

  expect(days.map(day => day.events.map(event => event.type))).toEqual([
    ['diaper', 'feed'],
    ['nap'],
    ['feed'],
  ]);
});

test('stops after maxDayCount days', () => {
  const days = groupEventsByDay(EVENTS, 2);

  expect(days.map(day => formatIsoDate(day.dayStart))).toEqual(['2027-01-08', '2027-01-07']);
});
