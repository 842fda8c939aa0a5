import { countCharacters } from './text';
import { isFutureDate } from './time';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

export function validateMilestone({ title, date, note }, now) {
  const titleLength = countCharacters(title);
  return {
    isTitleBlank: titleLength === 0,
    isTitleTooLong: titleLength > MAX_TITLE_LENGTH,
    isDateInFuture: isFutureDate(date, now),
    isNoteTooLong: countCharacters(note) > MAX_NOTE_LENGTH,
  };
}

function compareNewestFirst(first, second) {
  if (first.date === second.date) {
    return second.createdAt - first.createdAt;
  }
  return first.date < second.date ? 1 : -1;
}

export function sortMilestones(milestones) {
  return [...milestones].sort(compareNewestFirst);
}
