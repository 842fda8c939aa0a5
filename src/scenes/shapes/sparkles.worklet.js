'worklet';

import { easeInOut, easeOut, FULL_TURN, lerp } from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import {
  findReleasedSprite,
  hasInactiveSprite,
  setScale,
  spawnSprite,
} from '../engine/sprites.worklet';

const STAR_RING_LIFETIME_S = 0.7;
const REUSE_DISTANCE = 30;
const TRAIL_DOT_LIFETIME_S = 1.7;

/** A full pool moves a ring that is nearby instead, so that fast taps don't flash. */
export function spawnStarRing(state, { x, y }) {
  const { starRings } = state.sprites;
  const nearbyRing = findReleasedSprite(starRings, { x, y }, REUSE_DISTANCE);
  if (nearbyRing && !hasInactiveSprite(starRings)) {
    Object.assign(nearbyRing, { x, y });
  } else {
    spawnSprite(starRings, { x, y, rotation: getRandom(state, 0, FULL_TURN) });
  }
}

export function stepStarRing(_state, ring, deltaS) {
  const progress = ring.ageS / STAR_RING_LIFETIME_S;
  setScale(ring, lerp(0.6, 1.7, easeOut(progress)));
  ring.rotation += 1.2 * deltaS;
  ring.opacity = 1 - easeInOut(2 * progress - 1);
  ring.isActive = progress < 1;
}

/** Leaves a dot behind a butterfly. A full pool skips it, so that no dot vanishes early. */
export function spawnTrailDot(state, { x, y }) {
  const { trailDots } = state.sprites;
  if (hasInactiveSprite(trailDots)) {
    spawnSprite(trailDots, { x, y });
  }
}

export function stepTrailDot(_state, dot) {
  const progress = dot.ageS / TRAIL_DOT_LIFETIME_S;
  setScale(dot, 1 - easeInOut(3 * progress - 2));
  dot.isActive = progress < 1;
}
