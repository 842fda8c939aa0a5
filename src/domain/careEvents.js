import { getElapsedMinutes } from './clockTime';

// Every `events` parameter is sorted by `at`, oldest first, so searches start at its end.

export const CARE_TYPES = ['feed', 'diaper', 'nap'];

export function isOpenNap(event) {
  return event.type === 'nap' && event.napEnd === null;
}

/** Returns the open nap, or else the nap that ended last, or undefined. */
export function findCurrentNap(events) {
  let currentNap;
  for (let index = events.length - 1; index >= 0; index--) {
    const event = events[index];
    if (event.type !== 'nap') {
      continue;
    }
    if (event.napEnd === null) {
      return event;
    }
    if (!currentNap || event.napEnd > currentNap.napEnd) {
      currentNap = event;
    }
  }
  return currentNap;
}

/** Returns, by type, the event that the quick bar describes. A type with none is undefined. */
export function getLatestEvents(events) {
  return {
    feed: events.findLast(event => event.type === 'feed'),
    diaper: events.findLast(event => event.type === 'diaper'),
    nap: findCurrentNap(events),
  };
}

/** Returns a copy of `events` with `event` at its sorted index. */
export function insertEvent(events, event) {
  const index = events.findLastIndex(({ at }) => at <= event.at) + 1;
  return events.slice(0, index).concat(event, events.slice(index));
}

export function removeEvent(events, eventId) {
  return events.filter(event => event.id !== eventId);
}

export function isSecondOpenNap(events, event) {
  return isOpenNap(event) && events.some(other => isOpenNap(other) && other.id !== event.id);
}

export function validateEventTimes({ at, napEnd }, now) {
  const isStartInFuture = at > now;
  const isEndInFuture = napEnd !== null && napEnd > now;
  const isEndBeforeStart = napEnd !== null && getElapsedMinutes(at, napEnd) < 0;
  return {
    isStartInFuture,
    isEndInFuture,
    isEndBeforeStart,
    isValid: !isStartInFuture && !isEndInFuture && !isEndBeforeStart,
  };
}

/** Returns `event` with a `napEnd` of at least `at`, which may be later within the same minute. */
export function clampNapEnd(event) {
  return event.napEnd === null ? event : { ...event, napEnd: Math.max(event.napEnd, event.at) };
}
