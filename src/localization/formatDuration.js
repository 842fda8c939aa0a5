import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { i18n } from './i18n';

function splitSeconds(totalSeconds) {
  return { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 };
}

/** Returns "10 minutes", "4 min 50 s" or "40 seconds". */
export function formatExactDuration(durationMs) {
  const { minutes, seconds } = splitSeconds(Math.floor(durationMs / SECOND_MS));
  if (minutes === 0) {
    return i18n.t('duration.seconds', { count: seconds });
  }
  if (seconds === 0) {
    return i18n.t('duration.minutes', { count: minutes });
  }
  return i18n.t('duration.minutesAndSeconds', { minutes, seconds });
}

/** Returns "0:28". */
export function formatCountdown(remainingMs) {
  const { minutes, seconds } = splitSeconds(Math.ceil(remainingMs / SECOND_MS));
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** Returns the rounded minutes without a unit: "0", "<1" or "12". */
export function formatMinuteCount(durationMs) {
  if (durationMs > 0 && durationMs < MINUTE_MS) {
    return i18n.t('duration.underOneMinute');
  }
  return String(Math.round(durationMs / MINUTE_MS));
}

/** Returns "0 min", "<1 min" or "12 min". */
export function formatMinutes(durationMs) {
  return i18n.t('duration.minutesShort', { minutes: formatMinuteCount(durationMs) });
}
