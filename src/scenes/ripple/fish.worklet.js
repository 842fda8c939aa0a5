'worklet';

import { approachTarget, clamp, getDistance } from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { createSprite } from '../engine/sprites.worklet';
import { createSpring } from '../shared/springs.worklet';

/** `direction` is 1 for right and -1 for left. Only a tablet has the last two. */
const FISH = [
  { relativeX: 0.5, relativeY: 0.26, size: 1.12, direction: 1, cruiseSpeed: 27 },
  { relativeX: 0.42, relativeY: 0.72, size: 1.26, direction: -1, cruiseSpeed: 22 },
  { relativeX: 0.74, relativeY: 0.59, size: 0.72, direction: -1, cruiseSpeed: 34 },
  { relativeX: 0.14, relativeY: 0.4, size: 0.8, direction: 1, cruiseSpeed: 31 },
  { relativeX: 0.66, relativeY: 0.1, size: 0.9, direction: -1, cruiseSpeed: 29 },
  { relativeX: 0.5, relativeY: 0.88, size: 1, direction: 1, cruiseSpeed: 25 },
];
const PHONE_FISH_COUNT = 4;
const TABLET_MIN_WIDTH = 560;
const BODY_RADIUS = 44;
const HIT_SLOP = 12;
const EDGE_MARGIN = 20;
const CHASE_DURATION_S = 3;
const GREETING_DURATION_S = 1.5;
const MAX_CHASE_SPEED = 105;
const FINGER_CLEARANCE = 30;
const FISH_CLEARANCE = 16;
const TURN_THRESHOLD = 20;
const REPULSION_RATE = 12;
const GREETING_SPRING = { frequencyHz: 1.8, dampingRatio: 0.4 };

/** Returns the entries of `FISH` that a scene `width` wide shows. */
export function getFishLayouts(width) {
  return FISH.slice(0, width < TABLET_MIN_WIDTH ? PHONE_FISH_COUNT : FISH.length);
}

export function createFish({ width, height }) {
  return getFishLayouts(width).map(
    ({ relativeX, relativeY, size, direction, cruiseSpeed }, index) =>
      createSprite({
        index,
        size,
        direction,
        cruiseSpeed,
        x: relativeX * width,
        y: relativeY * height,
        radius: BODY_RADIUS * size,
        baseY: relativeY * height,
        cruiseY: relativeY * height,
        velocityX: direction * cruiseSpeed,
        velocityY: 0,
        target: { x: 0, y: 0 },
        chaseEndS: 0,
        greetingEndS: 0,
        greeting: createSpring(0, GREETING_SPRING),
        yaw: direction,
        pitch: 0,
        targetPitch: 0,
        tailPhase: index,
      }),
  );
}

export function findFishAt(state, point) {
  return state.sprites.fish.find(fish => getDistance(fish, point) <= fish.radius + HIT_SLOP);
}

export function touchFish(state, fish) {
  fish.greetingEndS = state.timeS + GREETING_DURATION_S;
}

/** Sends each fish toward its nearest finger. It keeps that target for a while after the lift. */
export function attractFish(state) {
  for (const fish of state.sprites.fish) {
    let minDistance = Infinity;
    for (const pointer of state.pointers) {
      const distance = getDistance(fish, pointer);
      if (distance < minDistance) {
        minDistance = distance;
        fish.target.x = pointer.x;
        fish.target.y = pointer.y;
        fish.chaseEndS = state.timeS + CHASE_DURATION_S;
      }
    }
  }
}

function accelerateFish(fish, velocityX, velocityY, deltaS) {
  fish.velocityX = approachTarget(fish.velocityX, velocityX, 3, deltaS);
  fish.velocityY = approachTarget(fish.velocityY, velocityY, 3, deltaS);
}

function steerAcrossPond(state, fish, deltaS) {
  const distanceAhead = fish.direction > 0 ? state.width - fish.x : fish.x;
  if (distanceAhead < EDGE_MARGIN) {
    fish.direction = -fish.direction;
    fish.cruiseY = fish.baseY + getRandom(state, -0.06, 0.06) * state.height;
  }
  const { cruiseSpeed } = fish;
  const wanderY = fish.cruiseY + 26 * Math.sin(0.5 * state.timeS + 2 * fish.index + 4);
  const velocityY = clamp(0.35 * (wanderY - fish.y), -cruiseSpeed, cruiseSpeed);
  fish.targetPitch = 0.7 * Math.atan2(velocityY, cruiseSpeed);
  accelerateFish(fish, fish.direction * cruiseSpeed, velocityY, deltaS);
}

function steerToTarget(fish, deltaS) {
  const offsetX = fish.target.x - fish.x;
  const offsetY = fish.target.y - fish.y;
  if (offsetX * fish.direction < -TURN_THRESHOLD) {
    fish.direction = -fish.direction;
  }
  const distance = Math.max(getDistance(fish, fish.target), 1);
  const gap = distance - fish.radius - FINGER_CLEARANCE;
  const speed = clamp(1.3 * gap, -fish.cruiseSpeed, MAX_CHASE_SPEED);
  fish.targetPitch = 0.7 * Math.atan2(offsetY, Math.abs(offsetX));
  accelerateFish(fish, (speed * offsetX) / distance, (speed * offsetY) / distance, deltaS);
}

function avoidOtherFish(state, fish, deltaS) {
  for (const other of state.sprites.fish) {
    const distance = getDistance(fish, other);
    const overlap = fish.radius + other.radius + FISH_CLEARANCE - distance;
    if (overlap > 0 && distance > 0) {
      const impulse = (REPULSION_RATE * overlap * deltaS) / distance;
      fish.velocityX += impulse * (fish.x - other.x);
      fish.velocityY += impulse * (fish.y - other.y);
    }
  }
}

export function moveFish(state, fish, deltaS) {
  if (state.timeS < fish.chaseEndS) {
    steerToTarget(fish, deltaS);
  } else {
    steerAcrossPond(state, fish, deltaS);
  }
  avoidOtherFish(state, fish, deltaS);
  fish.x += fish.velocityX * deltaS;
  fish.y += fish.velocityY * deltaS;
}
