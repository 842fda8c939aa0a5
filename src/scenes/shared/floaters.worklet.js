'worklet';

import { getSpringProgress, lerp } from '../engine/math.worklet';
import { getParticleCount } from '../engine/motion.worklet';
import { getRandom } from '../engine/random.worklet';
import { setScale, spawnSprite } from '../engine/sprites.worklet';

const FLOAT_DURATION_S = 1.1;
const FADE_DURATION_S = 0.3;
const RISE_SPEED = 46;
const LAUNCH_HEIGHT = 70;
const EDGE_MARGIN = 70;
/** Beyond this share of a pool, the oldest fade early, so that they are gone before their reuse. */
const MAX_POOL_SHARE = 0.6;

const BUSY_POOL_SHARE = 0.25;
const MIN_REPEAT_INTERVAL_S = 0.7;
const MIN_REPEAT_DISTANCE = 30;

/** Returns a recent floater that started near `point`, if `pool` is busy. */
function findRepeatedFloater(pool, point) {
  const floaters = pool.filter(floater => floater.isActive);
  if (floaters.length < BUSY_POOL_SHARE * pool.length) {
    return undefined;
  }
  return floaters.find(
    ({ ageS, startX, startY }) =>
      ageS < MIN_REPEAT_INTERVAL_S &&
      Math.hypot(startX - point.x, startY - point.y) < MIN_REPEAT_DISTANCE,
  );
}

/**
 * Spawns a sprite of `pool` that springs up at `x` and `y`, floats upward and fades. Fast taps on
 * one point move a recent floater instead, because a stream of them would flash.
 */
export function spawnFloater(state, pool, { x, y }) {
  const repeatedFloater = findRepeatedFloater(pool, { x, y });
  if (repeatedFloater) {
    Object.assign(repeatedFloater, { startX: x, startY: y });
    return;
  }
  for (const floater of pool) {
    if (floater.isActive) {
      floater.spawnsUntilFade -= 1;
    }
  }
  const minDriftX = x < EDGE_MARGIN ? 20 : -55;
  const maxDriftX = x > state.width - EDGE_MARGIN ? -20 : 55;
  spawnSprite(pool, {
    startX: x,
    startY: y,
    driftX: getRandom(state, minDriftX, maxDriftX),
    launchHeight: Math.min(LAUNCH_HEIGHT, y / 4),
    fadeProgress: 0,
    spawnsUntilFade: getParticleCount(state.motion, MAX_POOL_SHARE * pool.length),
  });
}

export function stepFloater(_state, floater, deltaS) {
  const { ageS, driftX } = floater;
  if (ageS > FLOAT_DURATION_S || floater.spawnsUntilFade <= 0) {
    floater.fadeProgress += deltaS / FADE_DURATION_S;
  }
  const launchProgress = 1 - Math.exp(-4 * ageS);
  const sway = Math.sign(driftX) * Math.sin(5 * ageS);
  const fade = floater.fadeProgress * floater.fadeProgress;
  floater.x = floater.startX + driftX * launchProgress + 6 * sway;
  floater.y = floater.startY - floater.launchHeight * launchProgress - RISE_SPEED * ageS;
  floater.rotation = 0.3 * sway;
  setScale(floater, lerp(0.3, 1, getSpringProgress(ageS)) * (1 - 0.6 * fade));
  floater.opacity = 1 - fade;
  floater.isActive = fade < 1;
}
