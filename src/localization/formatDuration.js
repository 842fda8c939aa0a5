import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { i18n } from './i18n';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const NAP_HOURS_FROM_MIN = 4 * HOUR_MIN;
const WHOLE_HOURS_FROM_MIN = 10 * HOUR_MIN;

function isUnderOneMinute(durationMs) {
  return durationMs > 0 && durationMs < MINUTE_MS;
}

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
  if (isUnderOneMinute(durationMs)) {
    return i18n.t('duration.underOneMinute');
  }
  return String(Math.round(durationMs / MINUTE_MS));
}

/** Returns "0 min", "<1 min" or "12 min". */
export function formatMinutes(durationMs) {
  return i18n.t('duration.minutesShort', { minutes: formatMinuteCount(durationMs) });
}

/** Returns "less than a minute" or "12 minutes", for a screen reader. */
export function formatSpokenMinutes(durationMs) {
  if (isUnderOneMinute(durationMs)) {
    return i18n.t('duration.underOneMinuteSpoken');
  }
  return i18n.t('duration.minutes', { count: Math.round(durationMs / MINUTE_MS) });
}

function formatHoursAndMinutes(totalMin, context) {
  const hours = Math.floor(totalMin / HOUR_MIN);
  const minutes = totalMin % HOUR_MIN;
  if (hours === 0) {
    return i18n.t('duration.minutesShort', { minutes });
  }
  return i18n.t(minutes === 0 ? 'duration.hoursShort' : 'duration.hoursAndMinutes', {
    hours,
    minutes,
    context,
  });
}

/** Returns "<1 min", "50 min", "180 min" or "11 h 5 min". */
export function formatNapDuration(durationMin) {
  if (durationMin >= NAP_HOURS_FROM_MIN) {
    return formatHoursAndMinutes(durationMin);
  }
  const minutes = durationMin < 1 ? i18n.t('duration.underOneMinute') : durationMin;
  return i18n.t('duration.minutesShort', { minutes });
}

/** Returns "45 min", "2 h 10 min", "14 h" or "3 days". The 'compact' `context` gives "2h 10m". */
export function formatElapsedTime(elapsedMin, context) {
  if (elapsedMin >= DAY_MIN) {
    return i18n.t('duration.days', { count: Math.floor(elapsedMin / DAY_MIN) });
  }
  if (elapsedMin >= WHOLE_HOURS_FROM_MIN) {
    return i18n.t('duration.hoursShort', { hours: Math.floor(elapsedMin / HOUR_MIN), context });
  }
  return formatHoursAndMinutes(elapsedMin, context);
}
