import { parseISO } from 'date-fns/parseISO';
import { getAgeInMonths } from '../domain/age';
import { i18n } from './i18n';

/** Returns "9 months": the age at `instant` of a child born on the ISO date `birthday`. */
export function formatAge(birthday, instant) {
  return i18n.t('child.age', { count: getAgeInMonths(birthday, instant) });
}

/** Returns "40%" for a `fraction` of 0.4. */
export function formatPercent(fraction) {
  return i18n.t('common.percent', { value: Math.round(fraction * 100) });
}

/** Returns the age on the ISO date `date`, or null if `birthday` is missing or later than it. */
export function formatAgeOnDate(birthday, date) {
  return birthday && birthday <= date ? formatAge(birthday, parseISO(date)) : null;
}

/** Returns "+50%", "−25%" or "0%". */
export function formatPercentChange(changePercent) {
  const value = Math.round(Math.abs(changePercent));
  if (value === 0) {
    return i18n.t('common.percent', { value });
  }
  return i18n.t(changePercent > 0 ? 'weekly.increase' : 'weekly.decrease', { value });
}

/** Returns "Jan 6, 2027 · 9 months". Null `parts` are omitted. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
