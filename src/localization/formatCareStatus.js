import { isOpenNap } from '../domain/careEvents';
import { getElapsedMinutes } from '../domain/clockTime';
import { formatElapsedTime } from './formatDuration';
import { i18n } from './i18n';

function getStatusName(event) {
  if (event.type !== 'nap') {
    return 'logged';
  }
  return isOpenNap(event) ? 'asleep' : 'awake';
}

/** Returns "Just now", "45 min ago", "Asleep 20 min" or "Woke 1 h ago". */
export function formatCareStatus(event, now) {
  const keyPrefix = `care.status.${getStatusName(event)}`;
  const elapsedMin = getElapsedMinutes(event.napEnd ?? event.at, now);
  if (elapsedMin < 1) {
    return i18n.t(`${keyPrefix}.now`);
  }
  return i18n.t(`${keyPrefix}.earlier`, { duration: formatElapsedTime(elapsedMin) });
}
