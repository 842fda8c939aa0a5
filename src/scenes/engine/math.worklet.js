'worklet';

export const FULL_TURN = 2 * Math.PI;

export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function lerp(start, end, progress) {
  return start + (end - start) * progress;
}

/** Returns the item nearest to `ratio`, where 0 is the first of `items` and 1 the last. */
export function getItemAtRatio(items, ratio) {
  return items[Math.round(clamp(ratio, 0, 1) * (items.length - 1))];
}

export function getDistance(first, second) {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Moves `point` by the fraction `progress` of its distance to `target`. */
export function movePointToward(point, target, progress) {
  point.x += (target.x - point.x) * progress;
  point.y += (target.y - point.y) * progress;
}

/** Returns `value` moved by at most `maxStep` toward `target`, which it reaches exactly. */
export function moveValueToward(value, target, maxStep) {
  return Math.min(Math.max(target, value - maxStep), value + maxStep);
}

/** Returns `value` moved toward `target`. The gap shrinks by a factor of e every 1 / `rate` seconds. */
export function approachTarget(value, target, rate, deltaS) {
  return target + (value - target) * Math.exp(-rate * deltaS);
}

export function easeOut(progress) {
  return 1 - (1 - clamp(progress, 0, 1)) ** 3;
}

export function easeInOut(progress) {
  const clamped = clamp(progress, 0, 1);
  return clamped * clamped * (3 - 2 * clamped);
}

/** Rises from 0, overshoots 1 by about 15%, and settles at 1 after 0.7 s. */
export function getSpringProgress(elapsedS) {
  return elapsedS > 1 ? 1 : 1 - Math.exp(-9 * elapsedS) * Math.cos(14 * elapsedS);
}

/** Starts at 0, oscillates within ±0.7, and settles at 0 after 1.2 s. */
export function getDampedOscillation(elapsedS) {
  return elapsedS > 2 ? 0 : Math.exp(-3.5 * elapsedS) * Math.sin(14 * elapsedS);
}

/** Returns the vertical scale of an eye that blinks at the end of each `intervalS`. */
export function getBlinkScale(timeS, intervalS) {
  const halfBlinkS = 0.11;
  const closedAtS = intervalS - halfBlinkS;
  return clamp(Math.abs((timeS % intervalS) - closedAtS) / halfBlinkS, 0.12, 1);
}
