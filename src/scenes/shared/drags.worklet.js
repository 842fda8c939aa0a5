'worklet';

import { getDistance, movePointToward } from '../engine/math.worklet';

export function startDrag(pointer) {
  pointer.dragPoint = { x: pointer.x, y: pointer.y };
}

/** Calls `visitPoint(state, point)` once per `spacing` units that `pointer` has moved. */
export function traverseDrag(state, pointer, spacing, visitPoint) {
  const point = pointer.dragPoint;
  for (let distance = getDistance(point, pointer); distance >= spacing; distance -= spacing) {
    movePointToward(point, pointer, spacing / distance);
    visitPoint(state, point);
  }
}

/** `traverseDrag` for particles, whose spacing reduce motion widens. */
export function spawnAlongDrag(state, pointer, fullSpacing, spawnParticle) {
  traverseDrag(state, pointer, fullSpacing / state.motion.particleScale, spawnParticle);
}
