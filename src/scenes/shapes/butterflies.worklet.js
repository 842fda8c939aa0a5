'worklet';

import {
  approachTarget,
  easeInOut,
  easeOut,
  getBlinkScale,
  getDistance,
  getSpringProgress,
  lerp,
} from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { activateSprite, createParts, setScale } from '../engine/sprites.worklet';
import { createIndexedPool, sortOldestFirst } from '../shared/indexedPool.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';
import { spawnTrailDot } from './sparkles.worklet';

export const CIRCLE_DIAMETER = 152;
export const HEAD_DIAMETER = 62;
export const HEAD_OFFSET_Y = -36;

const BUTTERFLY_COUNT = 8;
const HEAD_SHRINK_DURATION_S = 0.4;
const TAKEOFF_DELAY_S = 0.35;
const TAKEOFF_DURATION_S = 0.9;
const FLIGHT_SPEED = 175;
/** In radians per second. A wing's markings pass a point twice a flap, so faster would flash. */
const FLAP_RATE = 8;
const TRAIL_SPACING = 30;
const TAIL_OFFSET = 54;
const TOUCH_RADIUS = 110;
const SWELL_SPRING = { frequencyHz: 2, dampingRatio: 0.3 };
const SWELL_SPEED = 2.2;
const OFFSCREEN_MARGIN = 130;
const SHRINK_DURATION_S = 0.24;

/** Returns the pool `butterflies`, and a pool for each part. The index selects the colour. */
export function createButterflyPools() {
  return {
    butterflies: createIndexedPool(BUTTERFLY_COUNT),
    hindWings: createParts(BUTTERFLY_COUNT),
    foreWings: createParts(BUTTERFLY_COUNT),
    bodies: createParts(BUTTERFLY_COUNT),
    heads: createParts(BUTTERFLY_COUNT),
    butterflyEyes: createParts(BUTTERFLY_COUNT),
  };
}

/**
 * Returns the least recently used butterfly whose colour no shape has. If it is still flying, it
 * shrinks away before a shape can release it again.
 */
export function reserveButterfly(state) {
  const { butterflies, shapes } = state.sprites;
  const butterfly = sortOldestFirst(butterflies).find(({ index }) =>
    shapes.every(shape => shape.detail.colorIndex !== index),
  );
  butterfly.isShrinking = true;
  return butterfly;
}

/** Replaces the circle `shape` with a butterfly, whose head starts as that circle. */
export function releaseButterfly(state, shape) {
  const side = shape.x < state.width / 2 ? 1 : -1;
  const fields = {
    x: shape.x,
    y: shape.y,
    rotation: shape.rotation,
    startHeadScale: (shape.scaleX / state.characterScale) * (CIRCLE_DIAMETER / HEAD_DIAMETER),
    course: side * getRandom(state, 0.15, 0.35),
    swerve: side * getRandom(state, 0.45, 0.7),
    isShrinking: false,
    size: 1,
    swell: createSpring(1, SWELL_SPRING),
    trailDistance: 0,
  };
  activateSprite(state.sprites.butterflies[shape.detail.colorIndex], fields);
}

/** Makes the butterflies within TOUCH_RADIUS of `point` swell and spring back. */
export function swellButterfliesNear(state, point) {
  for (const butterfly of state.sprites.butterflies) {
    if (butterfly.isActive && getDistance(butterfly, point) <= TOUCH_RADIUS) {
      butterfly.swell.velocity = SWELL_SPEED;
    }
  }
}

function poseWings(wings, unfolding, flapAngle, flapDepth) {
  wings.scaleX = unfolding * (1 - (flapDepth * (1 - Math.cos(flapAngle))) / 2);
  wings.scaleY = unfolding;
}

function poseParts({ sprites }, { index, ageS, startHeadScale }) {
  const head = sprites.heads[index];
  const shrinkage = easeOut(ageS / HEAD_SHRINK_DURATION_S);
  head.y = HEAD_OFFSET_Y * shrinkage;
  setScale(head, lerp(startHeadScale, 1, shrinkage));
  setScale(sprites.bodies[index], shrinkage);
  sprites.butterflyEyes[index].scaleY = getBlinkScale(ageS, 1.7);

  const unfolding = getSpringProgress(0.65 * ageS);
  const flapDepth = 0.52 * easeInOut((ageS - TAKEOFF_DELAY_S) / 0.3);
  poseWings(sprites.foreWings[index], unfolding, FLAP_RATE * ageS, flapDepth);
  poseWings(sprites.hindWings[index], unfolding, FLAP_RATE * ageS - 0.7, 0.8 * flapDepth);
}

function flyButterfly(state, butterfly, deltaS) {
  const flightS = butterfly.ageS - TAKEOFF_DELAY_S;
  const takeoff = easeInOut(flightS / TAKEOFF_DURATION_S);
  const heading = takeoff * (butterfly.course + butterfly.swerve * Math.sin(1.9 * flightS));
  const thrust = 1 - 0.3 * Math.sin(FLAP_RATE * butterfly.ageS);
  const distance = FLIGHT_SPEED * takeoff * thrust * deltaS;
  butterfly.rotation = approachTarget(butterfly.rotation, heading, 8, deltaS);
  const directionX = Math.sin(butterfly.rotation);
  const directionY = -Math.cos(butterfly.rotation);
  butterfly.x += distance * directionX;
  butterfly.y += distance * directionY;

  const trailSpacing = TRAIL_SPACING / state.motion.particleScale;
  butterfly.trailDistance += distance;
  if (butterfly.trailDistance >= trailSpacing) {
    butterfly.trailDistance -= trailSpacing;
    const tailDistance = TAIL_OFFSET * butterfly.scaleY;
    spawnTrailDot(state, {
      x: butterfly.x - tailDistance * directionX,
      y: butterfly.y - tailDistance * directionY,
    });
  }
}

export function stepButterfly(state, butterfly, deltaS) {
  if (butterfly.isShrinking) {
    butterfly.size -= deltaS / SHRINK_DURATION_S;
  }
  flyButterfly(state, butterfly, deltaS);
  poseParts(state, butterfly);
  const swell = stepSpring(butterfly.swell, 1, deltaS);
  setScale(butterfly, state.characterScale * swell * easeInOut(butterfly.size));
  butterfly.isActive = butterfly.size > 0 && butterfly.y > -OFFSCREEN_MARGIN * state.characterScale;
}
