import { format } from 'date-fns/format';
import { getAgeInMonths } from '../domain/age';
import { i18n } from './i18n';

/** Returns "April 2, 2026". */
export function formatLongDate(date) {
  return format(date, 'MMMM d, yyyy');
}

/** Returns "9 months": the age at `instant` of a child born on the ISO date `birthday`. */
export function formatAge(birthday, instant) {
  return i18n.t('child.age', { count: getAgeInMonths(birthday, instant) });
}

/** Returns "40%" for a `fraction` of 0.4. */
export function formatPercent(fraction) {
  return i18n.t('common.percent', { value: Math.round(fraction * 100) });
}
