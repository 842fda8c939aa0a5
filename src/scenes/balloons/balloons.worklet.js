'worklet';

import {
  approachTarget,
  clamp,
  easeInOut,
  easeOut,
  FULL_TURN,
  getDistance,
  getSpringProgress,
  lerp,
} from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { findSurplusSprite, setSquashedScale } from '../engine/sprites.worklet';
import { spawnLeastRecentSprite } from '../shared/indexedPool.worklet';
import { startReaction } from '../shared/reactiveFace.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';
import { KNOT_OFFSET, STRING_LENGTH } from './strings.worklet';

/** A balloon's `size` is the scale of its art, whose radius is about BALLOON_ART_RADIUS. */
export const BALLOON_ART_RADIUS = 52;
export const MIN_BALLOON_SIZE = 1;
export const MAX_BALLOON_SIZE = 1.8;

const MAX_INTACT_COUNT = 10;
const HIT_SLOP = 16;
const POP_DURATION_S = 0.14;
const DEFLATE_DURATION_S = 0.45;
const DEFLATE_SPEED = 620;
const INFLATION_RATE = 0.9;
const FOLLOW_RATE = 14;
const DRAG_RATE = 1.8;
const MAX_TILT = 0.45;
const SQUASH_SPRING = { frequencyHz: 2.2, dampingRatio: 0.25 };

export function getIntactBalloons(state) {
  return state.sprites.balloons.filter(balloon => balloon.isActive && balloon.phase === 'intact');
}

/** Starts the last `phase` of `balloon`: 'popping' or 'deflating'. */
export function endBalloon(balloon, phase) {
  Object.assign(balloon, { phase, ageS: 0, isHeld: false, size: balloon.scaleX });
}

/** Spawns a balloon with `fields`, which include `x`, `y` and `size`. */
export function spawnBalloon(state, fields) {
  const riseSpeed = getRandom(state, 58, 72);
  const balloon = spawnLeastRecentSprite(state.sprites.balloons, {
    phase: 'intact',
    riseSpeed,
    cooldownEndS: 0,
    velocityX: 0,
    velocityY: -riseSpeed,
    swayPhase: getRandom(state, 0, FULL_TURN),
    squash: createSpring(0, SQUASH_SPRING),
    ...fields,
  });
  const surplusBalloon = findSurplusSprite(getIntactBalloons(state), MAX_INTACT_COUNT);
  if (surplusBalloon) {
    endBalloon(surplusBalloon, 'deflating');
  }
  return balloon;
}

/** Returns the topmost balloon within HIT_SLOP of `point`, or undefined. */
export function findBalloonAt(state, point) {
  return getIntactBalloons(state)
    .reverse()
    .find(balloon => getDistance(balloon, point) <= BALLOON_ART_RADIUS * balloon.size + HIT_SLOP);
}

function followPointer(state, balloon, deltaS) {
  const pointer = state.pointers.find(({ id }) => id === balloon.pointerId);
  balloon.velocityX = (pointer.x - balloon.x) * FOLLOW_RATE;
  balloon.velocityY = (pointer.y - balloon.y) * FOLLOW_RATE;
  balloon.size = approachTarget(balloon.size, MAX_BALLOON_SIZE, INFLATION_RATE, deltaS);
  startReaction(state, balloon, pointer);
}

function floatBalloon(balloon, deltaS) {
  const swaySpeed = 24 * Math.sin(1.3 * balloon.ageS + balloon.swayPhase);
  balloon.velocityX = approachTarget(balloon.velocityX, swaySpeed, DRAG_RATE, deltaS);
  balloon.velocityY = approachTarget(balloon.velocityY, -balloon.riseSpeed, DRAG_RATE, deltaS);
}

function stepIntactBalloon(state, balloon, deltaS) {
  if (balloon.isHeld) {
    followPointer(state, balloon, deltaS);
  } else {
    floatBalloon(balloon, deltaS);
  }
  balloon.x += balloon.velocityX * deltaS;
  balloon.y += balloon.velocityY * deltaS;
  const tilt = clamp(0.007 * balloon.velocityX, -MAX_TILT, MAX_TILT);
  balloon.rotation = approachTarget(balloon.rotation, tilt, 6, deltaS);

  const inflation = lerp(0.3, 1, getSpringProgress(0.8 * balloon.ageS));
  // Stretching with the inflation makes a new balloon start narrow and overshoot wide.
  const squash = stepSpring(balloon.squash, 0, deltaS) + 0.4 * (inflation - 1);
  setSquashedScale(balloon, inflation * balloon.size, squash);
  balloon.isActive = balloon.y > -(KNOT_OFFSET + STRING_LENGTH) * balloon.size;
}

function stepPoppingBalloon(balloon) {
  const progress = balloon.ageS / POP_DURATION_S;
  const swell = easeOut(progress);
  setSquashedScale(balloon, balloon.size * (1 + 0.2 * swell), 0.09 * swell);
  balloon.opacity = 1 - easeInOut(2 * progress - 1);
  balloon.isActive = progress < 1;
}

function stepDeflatingBalloon(balloon, deltaS) {
  const progress = balloon.ageS / DEFLATE_DURATION_S;
  const distance = DEFLATE_SPEED * easeOut(progress) * deltaS;
  balloon.rotation += (balloon.index % 2 ? 12 : -12) * progress * deltaS;
  balloon.x += distance * Math.sin(balloon.rotation);
  balloon.y -= distance * Math.cos(balloon.rotation);
  setSquashedScale(balloon, balloon.size * (1 - easeInOut(progress)), -0.3 * progress);
  balloon.isActive = progress < 1;
}

export function stepBalloon(state, balloon, deltaS) {
  if (balloon.phase === 'intact') {
    stepIntactBalloon(state, balloon, deltaS);
  } else if (balloon.phase === 'popping') {
    stepPoppingBalloon(balloon);
  } else {
    stepDeflatingBalloon(balloon, deltaS);
  }
}
