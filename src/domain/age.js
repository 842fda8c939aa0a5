import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { formatIsoDate, isFutureDate } from './time';

const PLAYFUL_FROM_MONTHS = 12;

/** Returns completed calendar months. A month completes on the last day of a shorter month. */
export function getAgeInMonths(birthday, now) {
  const birthDate = parseISO(birthday);
  const monthCount = differenceInCalendarMonths(now, birthDate);
  const completionDate = formatIsoDate(addMonths(birthDate, monthCount));
  return Math.max(isFutureDate(completionDate, now) ? monthCount - 1 : monthCount, 0);
}

export function getSuggestedAgeGroup(birthday, now) {
  return getAgeInMonths(birthday, now) < PLAYFUL_FROM_MONTHS ? 'calm' : 'playful';
}
