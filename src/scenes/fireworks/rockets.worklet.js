'worklet';

import { easeInOut, getDistance, lerp } from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { setSquashedScale, spawnSprite } from '../engine/sprites.worklet';
import { spawnBloom } from './blooms.worklet';
import { spawnSpark } from './sparks.worklet';

const FLIGHT_DURATION_S = 2.6;
const LAUNCH_HEIGHT = 30;
const TOUCH_RADIUS = 48;

/** Launches a rocket from behind the hills, toward the left and the right half in turn. */
export function launchRocket(state) {
  state.launchSide = -state.launchSide;
  const targetX = state.width * (0.5 + state.launchSide * getRandom(state, 0.15, 0.26));
  return spawnSprite(state.sprites.rockets, {
    startX: targetX - state.launchSide * getRandom(state, 30, 80),
    targetX,
    targetY: state.height * getRandom(state, 0.27, 0.56),
  });
}

function burstRocket(state, rocket) {
  rocket.isActive = false;
  spawnSpark(state, rocket);
  spawnBloom(state, { x: rocket.x, startY: rocket.y });
}

export function burstRocketsNear(state, point) {
  for (const rocket of state.sprites.rockets) {
    if (rocket.isActive && getDistance(rocket, point) <= TOUCH_RADIUS) {
      burstRocket(state, rocket);
    }
  }
}

export function stepRocket(state, rocket) {
  const progress = Math.min(rocket.ageS / FLIGHT_DURATION_S, 1);
  const startY = state.height - LAUNCH_HEIGHT;
  const climb = progress * (1.7 - 0.7 * progress);
  rocket.x = lerp(rocket.startX, rocket.targetX, climb * climb);
  rocket.y = lerp(startY, rocket.targetY, climb);
  rocket.rotation = Math.atan2(
    2 * climb * (rocket.targetX - rocket.startX),
    startY - rocket.targetY,
  );
  const size = 1 - 0.85 * easeInOut((progress - 0.85) / 0.15);
  setSquashedScale(rocket, size, 0.03 * Math.sin(13 * rocket.ageS));

  if (progress === 1) {
    burstRocket(state, rocket);
  }
}
