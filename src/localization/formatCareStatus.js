import { isOpenNap } from '../domain/careEvents';
import { getElapsedMinutes } from '../domain/clockTime';
import { formatElapsedTime } from './formatDuration';
import { i18n } from './i18n';

// Night sleep is rarely logged, so "Awake" would be wrong after longer than this.
const MAX_AWAKE_MIN = 6 * 60;
const NO_BREAK_SPACE = '\u00a0';

function getStatusName(event, elapsedMin) {
  if (isOpenNap(event)) {
    return 'asleep';
  }
  return event.type === 'nap' && elapsedMin <= MAX_AWAKE_MIN ? 'awake' : 'logged';
}

/** Returns "Just now", "45 min ago" or "Awake 1 h". `context` is that of `formatElapsedTime`. */
export function formatCareStatus(event, now, context) {
  const elapsedMin = getElapsedMinutes(event.napEnd ?? event.at, now);
  const keyPrefix = `care.status.${getStatusName(event, elapsedMin)}`;
  if (elapsedMin < 1) {
    return i18n.t(`${keyPrefix}.now`);
  }
  const duration = formatElapsedTime(elapsedMin, context).replaceAll(' ', NO_BREAK_SPACE);
  return i18n.t(`${keyPrefix}.earlier`, { duration });
}
