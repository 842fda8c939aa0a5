import { addDays } from 'date-fns/addDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { getCountedMs, getDayCountedMs, getSessionsStartedBetween, sumCountedMs } from './session';

const DAYS_PER_WEEK = 7;

/** Returns the local start of the Monday that is `weeksAgo` weeks before the week of `instant`. */
export function getWeekStart(instant, weeksAgo = 0) {
  return startOfISOWeek(subWeeks(instant, weeksAgo)).getTime();
}

export function hasSessionBefore(sessions, instant) {
  return sessions.some(session => session.startedAt < instant);
}

function getWeekSessions(sessions, weekStart) {
  return getSessionsStartedBetween(sessions, weekStart, endOfISOWeek(weekStart).getTime());
}

/** Returns the screen with the most counted time, or null. A tie goes to the one played last. */
function findTopScreen(sessions) {
  const screensByKey = new Map();
  for (const session of sessions) {
    const { screenKey, startedAt } = session;
    const { countedMs = 0, lastStartedAt = startedAt } = screensByKey.get(screenKey) ?? {};
    screensByKey.set(screenKey, {
      screenKey,
      countedMs: countedMs + getCountedMs(session),
      lastStartedAt: Math.max(lastStartedAt, startedAt),
    });
  }
  const rankedScreens = [...screensByKey.values()].sort(
    (first, second) =>
      second.countedMs - first.countedMs || second.lastStartedAt - first.lastStartedAt,
  );
  return rankedScreens[0] ?? null;
}

/** Returns a week's unrounded figures. `changePercent` is null if the week before has no time. */
export function summarizeWeek(sessions, weekStart) {
  const weekSessions = getWeekSessions(sessions, weekStart);
  const totalMs = sumCountedMs(weekSessions);
  const previousTotalMs = sumCountedMs(getWeekSessions(sessions, getWeekStart(weekStart, 1)));
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const dayStart = startOfDay(addDays(weekStart, dayIndex)).getTime();
    return { dayStart, countedMs: getDayCountedMs(weekSessions, dayStart) };
  });
  return {
    sessionCount: weekSessions.length,
    days,
    totalMs,
    previousTotalMs,
    changePercent:
      previousTotalMs > 0 ? ((totalMs - previousTotalMs) * 100) / previousTotalMs : null,
    topScreen: findTopScreen(weekSessions),
  };
}
