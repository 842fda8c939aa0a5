'worklet';

import { FULL_TURN } from '../engine/math.worklet';

const MAX_SUBSTEP_S = 1 / 55;
const REST_TOLERANCE = 0.002;

/** Returns a spring at rest at `value`. A `dampingRatio` below 1 overshoots its target. */
export function createSpring(value, { frequencyHz, dampingRatio }) {
  const angularFrequency = FULL_TURN * frequencyHz;
  return {
    value,
    velocity: 0,
    stiffness: angularFrequency ** 2,
    damping: 2 * dampingRatio * angularFrequency,
  };
}

/** Advances `spring` toward `target` and returns its value, which settles at exactly `target`. */
export function stepSpring(spring, target, deltaS) {
  let offset = spring.value - target;
  let { velocity } = spring;
  for (let remainingS = deltaS; remainingS > 0; remainingS -= MAX_SUBSTEP_S) {
    const substepS = Math.min(remainingS, MAX_SUBSTEP_S);
    velocity -= (spring.stiffness * offset + spring.damping * velocity) * substepS;
    offset += velocity * substepS;
  }
  const isAtRest = Math.abs(offset) < REST_TOLERANCE && Math.abs(velocity) < REST_TOLERANCE;
  spring.velocity = isAtRest ? 0 : velocity;
  spring.value = isAtRest ? target : target + offset;
  return spring.value;
}
