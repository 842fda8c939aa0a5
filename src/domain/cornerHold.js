export const CORNER_ZONE_SIZE = 64;
export const HOLD_DURATION_MS = 2000;
export const HOLD_RING_DELAY_MS = 500;

const MAX_HOLD_MOVEMENT = 24;

/** Returns the touch that starts a hold, or null. It must be in `zone` and the only one down. */
export function findHoldTouch(allTouches, zone) {
  if (allTouches.length !== 1) {
    return null;
  }
  const [touch] = allTouches;
  return touch.x <= zone.right && touch.y >= zone.top ? touch : null;
}

export function hasHoldMovedTooFar(holdTouch, movedTouches) {
  return movedTouches.some(
    touch =>
      touch.id === holdTouch.id &&
      Math.hypot(touch.x - holdTouch.x, touch.y - holdTouch.y) > MAX_HOLD_MOVEMENT,
  );
}
