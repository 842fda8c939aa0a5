import { startOfDay } from 'date-fns/startOfDay';

export const DAYS_PER_PAGE = 14;

/**
 * Groups the sorted `events` into `{ dayStart, events, counts }` for each of the newest
 * `maxDayCount` local days that have any. Days and their events are newest first.
 */
export function groupEventsByDay(events, maxDayCount) {
  const days = [];
  let day = null;
  for (let index = events.length - 1; index >= 0; index--) {
    const event = events[index];
    if (day === null || event.at < day.dayStart) {
      if (days.length === maxDayCount) {
        break;
      }
      const dayStart = startOfDay(event.at).getTime();
      day = { dayStart, events: [], counts: { feed: 0, diaper: 0, nap: 0 } };
      days.push(day);
    }
    day.events.push(event);
    day.counts[event.type] += 1;
  }
  return days;
}
