export const TIMER_PRESETS_MIN = [5, 10, 15, 20];
export const SHORTEST_TIMER_MIN = 1;
export const LONGEST_TIMER_MIN = 60;

/** Returns the whole minutes that `text` holds, or null unless they are from 1 to 60. */
export function parseTimerMinutes(text) {
  if (!/^\d+$/.test(text.trim())) {
    return null;
  }
  const minutes = Number(text);
  return minutes >= SHORTEST_TIMER_MIN && minutes <= LONGEST_TIMER_MIN ? minutes : null;
}

/** Returns the valid timer nearest to the number in `text` plus `stepMin`. */
export function stepTimerMinutes(text, stepMin) {
  const minutes = (Number.parseInt(text, 10) || 0) + stepMin;
  return Math.min(Math.max(minutes, SHORTEST_TIMER_MIN), LONGEST_TIMER_MIN);
}
