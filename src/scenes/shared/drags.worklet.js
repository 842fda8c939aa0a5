'worklet';

import { getDistance, lerp } from '../engine/math.worklet';

export function startDrag(pointer) {
  pointer.lastSpawnPoint = { x: pointer.x, y: pointer.y };
}

/**
 * Calls `spawnAt(state, point)` once per `fullSpacing` units that `pointer` has moved since
 * `startDrag`. Reduce motion widens the spacing.
 */
export function spawnAlongDrag(state, pointer, fullSpacing, spawnAt) {
  const spacing = fullSpacing / state.motion.particleScale;
  const point = pointer.lastSpawnPoint;
  for (let distance = getDistance(point, pointer); distance >= spacing; distance -= spacing) {
    point.x = lerp(point.x, pointer.x, spacing / distance);
    point.y = lerp(point.y, pointer.y, spacing / distance);
    spawnAt(state, point);
  }
}
