import { lightFormat } from 'date-fns/lightFormat';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** Returns the local calendar day of `instant` as `YYYY-MM-DD`. */
export function formatIsoDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function isFutureDate(isoDate, now) {
  return isoDate > formatIsoDate(now);
}
