import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from './i18n';

/** Returns "Jan 6". */
export function formatMonthDay(date) {
  return format(date, 'MMM d');
}

/** Returns "Jan 6, 2027". */
export function formatShortDate(date) {
  return format(date, 'MMM d, yyyy');
}

/** Returns "April 2, 2026". */
export function formatLongDate(date) {
  return format(date, 'MMMM d, yyyy');
}

/** Returns "Monday". */
export function formatWeekday(date) {
  return format(date, 'EEEE');
}

/** Returns "Mon", or "Mo" if `isNarrow`. */
export function formatShortWeekday(date, isNarrow) {
  return format(date, isNarrow ? 'EEEEEE' : 'EEE');
}

/** Returns "Today", "Yesterday", "Wed, Jan 6", or "Dec 30, 2026" outside the year of `now`. */
export function formatRelativeDay(instant, now) {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo === 0) {
    return i18n.t('date.today');
  }
  if (daysAgo === 1) {
    return i18n.t('date.yesterday');
  }
  return isSameYear(instant, now) ? format(instant, 'EEE, MMM d') : formatShortDate(instant);
}

/** Returns "1:05 PM", with a no-break space, or "13:05". */
export function formatTime(instant, is24Hour) {
  return format(instant, is24Hour ? 'HH:mm' : 'h:mm\u00a0a');
}

/** Returns "9:15 – 10:05 AM", "11:30 PM – 12:20 AM" or "09:15 – 10:05". */
export function formatTimeRange(start, end, is24Hour) {
  const sharesDayPeriod =
    !is24Hour && isSameDay(start, end) && format(start, 'a') === format(end, 'a');
  return i18n.t('date.range', {
    start: sharesDayPeriod ? format(start, 'h:mm') : formatTime(start, is24Hour),
    end: formatTime(end, is24Hour),
  });
}

/** Returns "Jan 4 – 10" or "Dec 28 – Jan 3", with the year if it ends outside that of `now`. */
export function formatWeekRange(weekStart, now) {
  const weekEnd = endOfISOWeek(weekStart);
  const dayPattern = isSameMonth(weekStart, weekEnd) ? 'd' : 'MMM d';
  return i18n.t('date.range', {
    start: formatMonthDay(weekStart),
    end: format(weekEnd, isSameYear(weekEnd, now) ? dayPattern : `${dayPattern}, yyyy`),
  });
}
