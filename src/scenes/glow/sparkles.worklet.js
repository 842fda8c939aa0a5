'worklet';

import { easeInOut, easeOut, FULL_TURN, lerp } from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { hasInactiveSprite, setScale, spawnSprite } from '../engine/sprites.worklet';

const SPARKLE_DURATION_S = 1.1;
const BURST_DURATION_S = 0.7;

/** Spawns a sparkle that drifts away from `point`. A full pool lets its sparkles finish instead. */
export function spawnSparkle(state, { x, y }) {
  if (hasInactiveSprite(state.sprites.sparkles)) {
    const angle = getRandom(state, 0, FULL_TURN);
    spawnSprite(state.sprites.sparkles, {
      startX: x,
      startY: y,
      driftX: 52 * Math.cos(angle),
      driftY: 52 * Math.sin(angle),
      size: getRandom(state, 0.55, 1),
    });
  }
}

export function stepSparkle(_state, sparkle) {
  const progress = sparkle.ageS / SPARKLE_DURATION_S;
  const driftProgress = easeOut(progress);
  sparkle.x = sparkle.startX + sparkle.driftX * driftProgress;
  sparkle.y = sparkle.startY + sparkle.driftY * driftProgress + 14 * progress * progress;
  sparkle.rotation = 0.02 * sparkle.driftX * progress;
  setScale(sparkle, sparkle.size * Math.sin(Math.PI * Math.sqrt(progress)));
  sparkle.isActive = progress < 1;
}

/** Opens a ring of sparkles around `point`, unless the pool is full. */
export function spawnBurst(state, { x, y }) {
  if (hasInactiveSprite(state.sprites.bursts)) {
    spawnSprite(state.sprites.bursts, { x, y, startRotation: getRandom(state, 0, FULL_TURN) });
  }
}

export function stepBurst(_state, burst) {
  const progress = burst.ageS / BURST_DURATION_S;
  setScale(burst, lerp(0.25, 1.3, easeOut(progress)));
  burst.rotation = burst.startRotation + 0.5 * easeOut(progress);
  burst.opacity = 1 - easeInOut((progress - 0.45) / 0.55);
  burst.isActive = progress < 1;
}
