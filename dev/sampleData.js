import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { PLAY_SCREENS } from '../src/domain/playScreens';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { formatIsoDate, MINUTE_MS } from '../src/domain/time';
import { SCHEMA_VERSION } from '../src/storage/records';
import { TEST_SECURITY } from './testPin';

const CHILD_AGE_DAYS = 281;
const CARE_TYPE_CYCLE = ['feed', 'diaper', 'nap', 'feed', 'diaper'];
const FIRST_RECORD_MIN = 6 * 60;
const RECORD_SPAN_MIN = 16 * 60;
const MILESTONES = [
  { daysAgo: 138, title: 'Rolled over', note: null },
  { daysAgo: 50, title: 'First tooth', note: 'Bottom left.' },
  { daysAgo: 2, title: 'Pulled up to stand', note: 'Held on to the sofa and looked very pleased.' },
];

/** Returns `countPerDay` ascending instants for each of the last `dayCount` days. */
function createInstants({ now, dayCount, countPerDay }) {
  const instants = [];
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo--) {
    const dayStart = startOfDay(subDays(now, daysAgo)).getTime();
    for (let index = 0; index < countPerDay; index++) {
      const jitter = ((daysAgo * 7 + index * 3) % 10) / 40;
      const minute = FIRST_RECORD_MIN + (RECORD_SPAN_MIN * (index + jitter)) / countPerDay;
      instants.push(dayStart + Math.round(minute) * MINUTE_MS);
    }
  }
  return instants.filter(instant => instant < now);
}

function createCareEvent(at, index) {
  const type = CARE_TYPE_CYCLE[index % CARE_TYPE_CYCLE.length];
  const napEnd = type === 'nap' ? at + (35 + (index % 4) * 10) * MINUTE_MS : null;
  return { id: `sample-event-${index}`, type, at, napEnd, createdAt: at };
}

function createSession(startedAt, index) {
  const plannedMin = index % 3 === 0 ? 10 : 5;
  const isUnlockedEarly = index % 5 === 1;
  const endedAt = startedAt + (isUnlockedEarly ? 3 : plannedMin) * MINUTE_MS;
  return {
    id: `sample-session-${index}`,
    screenKey: PLAY_SCREENS[index ** 2 % PLAY_SCREENS.length].key,
    startedAt,
    endedAt,
    lastHeartbeat: endedAt,
    plannedMin,
    volumeCeiling: 0.4,
    endReason: isUnlockedEarly ? 'unlocked_early' : 'timer_then_unlock',
    state: 'ended',
  };
}

/** Returns every storage record, by key, for `dayCount` days of use that end at `now`. */
export function createSampleRecords({ now, dayCount = 21, eventsPerDay = 12, sessionsPerDay = 2 }) {
  return {
    schemaVersion: SCHEMA_VERSION,
    childProfile: {
      id: 'sample-child',
      name: 'Mila',
      birthday: formatIsoDate(subDays(now, CHILD_AGE_DAYS)),
      createdAt: now,
    },
    settings: DEFAULT_SETTINGS,
    careEvents: createInstants({ now, dayCount, countPerDay: eventsPerDay })
      .map(createCareEvent)
      .filter(event => event.napEnd === null || event.napEnd < now),
    sessions: createInstants({ now, dayCount, countPerDay: sessionsPerDay })
      .map(createSession)
      .filter(session => session.endedAt < now),
    milestones: MILESTONES.map(({ daysAgo, title, note }) => ({
      id: `sample-milestone-${daysAgo}`,
      title,
      date: formatIsoDate(subDays(now, daysAgo)),
      note,
      createdAt: now,
    })),
    security: TEST_SECURITY,
  };
}
