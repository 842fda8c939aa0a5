'worklet';

import { createSprite, setSquashedScale } from '../engine/sprites.worklet';
import { startReaction } from '../shared/reactiveFace.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';

const SQUASH_SPRING = { frequencyHz: 2, dampingRatio: 0.3 };
const SQUASH_SPEED = 1.4;

export function createMoon({ width }) {
  return createSprite({ index: 0, x: width - 72, y: 104, squash: createSpring(0, SQUASH_SPRING) });
}

/** Makes the moon look at `point`, laugh and wobble. */
export function startMoonReaction(state, point) {
  const [moon] = state.sprites.moon;
  startReaction(state, moon, point);
  moon.squash.velocity = SQUASH_SPEED;
}

export function stepMoon(state, moon, deltaS) {
  moon.rotation = 0.1 + 0.08 * Math.sin(0.8 * state.timeS);
  setSquashedScale(moon, 1, stepSpring(moon.squash, 0, deltaS));
}
