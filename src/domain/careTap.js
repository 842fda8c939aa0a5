import { clampNapEnd, findCurrentNap, isOpenNap } from './careEvents';

const REPEAT_WINDOW_MS = 3000;

function isInRepeatWindow(instant, now) {
  return instant <= now && now - instant <= REPEAT_WINDOW_MS;
}

function resolveNapTap(events, newNap, now) {
  const nap = findCurrentNap(events);
  if (nap && isOpenNap(nap)) {
    return { outcome: 'ended', event: clampNapEnd({ ...nap, napEnd: now }), previousEvent: nap };
  }
  if (nap && isInRepeatWindow(nap.napEnd, now)) {
    return { outcome: 'repeated', event: nap, previousEvent: { ...nap, napEnd: null } };
  }
  return { outcome: 'created', event: newNap, previousEvent: null };
}

/**
 * Returns the effect of a tap on `type`: its `outcome` ('created', 'ended' or 'repeated'), the
 * resulting `event`, and the `previousEvent` that Undo restores, or null if Undo deletes `event`.
 */
export function resolveCareTap(events, { id, type }, now) {
  const newEvent = { id, type, at: now, napEnd: null, createdAt: now };
  if (type === 'nap') {
    return resolveNapTap(events, newEvent, now);
  }
  // Events are later than `now` if the clock was set back.
  const latestEvent = events.findLast(event => event.type === type && event.at <= now);
  if (latestEvent && isInRepeatWindow(latestEvent.createdAt, now)) {
    return { outcome: 'repeated', event: latestEvent, previousEvent: null };
  }
  return { outcome: 'created', event: newEvent, previousEvent: null };
}
