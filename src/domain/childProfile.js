import { countCharacters } from './text';
import { isFutureDate } from './time';

export const MAX_NAME_LENGTH = 30;

export function validateChild({ name, birthday }, now) {
  const isNameTooLong = countCharacters(name) > MAX_NAME_LENGTH;
  const isBirthdayInFuture = birthday !== null && isFutureDate(birthday, now);
  return { isNameTooLong, isBirthdayInFuture, isValid: !isNameTooLong && !isBirthdayInFuture };
}
