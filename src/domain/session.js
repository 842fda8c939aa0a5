import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { MINUTE_MS } from './time';

export const HEARTBEAT_INTERVAL_MS = 15_000;

export function createSession({ id, screenKey, plannedMin, volumeCeiling }, now) {
  return {
    id,
    screenKey,
    startedAt: now,
    endedAt: null,
    lastHeartbeat: now,
    plannedMin,
    volumeCeiling,
    endReason: null,
    state: 'running',
  };
}

function getPlayedMs(session, until) {
  return Math.min(Math.max(until - session.startedAt, 0), session.plannedMin * MINUTE_MS);
}

/** Returns the screen time of an ended session: from its start to the timer's end or `endedAt`. */
export function getCountedMs(session) {
  return getPlayedMs(session, session.endedAt);
}

export function getRemainingMs(session, now) {
  if (session.state !== 'running') {
    return 0;
  }
  return session.plannedMin * MINUTE_MS - getPlayedMs(session, now);
}

/** Returns `session` with a heartbeat at `now`, and expired if its timer has elapsed. */
export function applyHeartbeat(session, now) {
  const state = getRemainingMs(session, now) > 0 ? 'running' : 'expired';
  return { ...session, lastHeartbeat: now, state };
}

export function endUnlockedSession(session, now) {
  const endReason = getRemainingMs(session, now) > 0 ? 'unlocked_early' : 'timer_then_unlock';
  // `now` precedes the last heartbeat if the clock was set back.
  return { ...session, state: 'ended', endedAt: Math.max(now, session.lastHeartbeat), endReason };
}

export function endKilledSession(session) {
  return { ...session, state: 'ended', endedAt: session.lastHeartbeat, endReason: 'app_killed' };
}

export function sumCountedMs(sessions) {
  return sessions.reduce((totalMs, session) => totalMs + getCountedMs(session), 0);
}

/** Returns the sessions that started from `start` to `end`, both inclusive, in epoch milliseconds. */
export function getSessionsStartedBetween(sessions, start, end) {
  return sessions.filter(session => session.startedAt >= start && session.startedAt <= end);
}

/** Returns the screen time of the sessions that started on the local day of `instant`. */
export function getDayCountedMs(sessions, instant) {
  const start = startOfDay(instant).getTime();
  const end = endOfDay(instant).getTime();
  return sumCountedMs(getSessionsStartedBetween(sessions, start, end));
}
