'worklet';

import { approachTarget, clamp, getDistance } from '../engine/math.worklet';
import { tryStartCooldown } from '../shared/cooldowns.worklet';
import { startReaction } from '../shared/reactiveFace.worklet';
import { BALLOON_ART_RADIUS, getIntactBalloons } from './balloons.worklet';

/** The acceleration per unit of overlap. */
const STIFFNESS = 6;
const EDGE_RETURN_RATE = 6;
const GUST_RADIUS = 300;
const GUST_COOLDOWN_S = 1.2;
const GUST_SPEED = 160;
const GUST_SQUASH_SPEED = 3;

function pushAway(balloon, point, speed) {
  const distance = Math.max(getDistance(balloon, point), 1);
  balloon.velocityX += (speed * (balloon.x - point.x)) / distance;
  balloon.velocityY += (speed * (balloon.y - point.y)) / distance;
}

/** Accelerates balloons out of one another and away from the side edges. */
export function separateBalloons(state, deltaS) {
  const balloons = getIntactBalloons(state);
  for (let index = 0; index < balloons.length; index++) {
    const balloon = balloons[index];
    const radius = BALLOON_ART_RADIUS * balloon.size;
    const insideX = clamp(balloon.x, radius, state.width - radius);
    balloon.velocityX += STIFFNESS * (insideX - balloon.x) * deltaS;
    balloon.x = approachTarget(balloon.x, insideX, EDGE_RETURN_RATE, deltaS);

    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const other = balloons[otherIndex];
      const overlap = radius + BALLOON_ART_RADIUS * other.size - getDistance(balloon, other);
      if (overlap > 0) {
        pushAway(balloon, other, STIFFNESS * overlap * deltaS);
        pushAway(other, balloon, STIFFNESS * overlap * deltaS);
      }
    }
  }
}

/** Blows the balloons near `point` away from it, and makes them look at it. */
export function applyGust(state, point) {
  for (const balloon of getIntactBalloons(state)) {
    const strength = 1 - getDistance(balloon, point) / GUST_RADIUS;
    if (strength > 0 && tryStartCooldown(state, balloon, GUST_COOLDOWN_S)) {
      pushAway(balloon, point, GUST_SPEED * strength);
      balloon.squash.velocity = -GUST_SQUASH_SPEED * strength;
      startReaction(state, balloon, point);
    }
  }
}
