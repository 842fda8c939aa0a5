import { isSameDay } from 'date-fns/isSameDay';
import { MINUTE_MS } from './time';

function getMinuteOfDay(instant) {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the minutes from `start` to `end`, ignoring seconds as the displayed times do. */
export function getElapsedMinutes(start, end) {
  return Math.floor(end / MINUTE_MS) - Math.floor(start / MINUTE_MS);
}

/** Moves `instant` to the local day of `pickedDate`. The same day leaves it unchanged. */
export function replaceDay(instant, pickedDate) {
  if (isSameDay(instant, pickedDate)) {
    return instant;
  }
  return new Date(instant).setFullYear(
    pickedDate.getFullYear(),
    pickedDate.getMonth(),
    pickedDate.getDate(),
  );
}

/** Moves `instant` to the local time of `pickedDate`. The same minute leaves it unchanged. */
export function replaceTimeOfDay(instant, pickedDate) {
  const shiftMin = getMinuteOfDay(pickedDate) - getMinuteOfDay(instant);
  if (shiftMin === 0) {
    return instant;
  }
  // In the repeated hour of a DST change, a shift keeps the UTC offset; setHours would not.
  const shiftedInstant = (Math.floor(instant / MINUTE_MS) + shiftMin) * MINUTE_MS;
  if (getMinuteOfDay(shiftedInstant) === getMinuteOfDay(pickedDate)) {
    return shiftedInstant;
  }
  return new Date(instant).setHours(pickedDate.getHours(), pickedDate.getMinutes(), 0, 0);
}
