'worklet';

import { easeInOut, easeOut, FULL_TURN } from '../engine/math.worklet';
import { getParticleCount } from '../engine/motion.worklet';
import { getRandom } from '../engine/random.worklet';
import { setScale, spawnSprite } from '../engine/sprites.worklet';

const AMBIENT_LIFETIME_S = 11;
const TOUCH_LIFETIME_S = 1.6;
const INITIAL_COUNT = 5;
const BURST_COUNT = 5;
const RISE_SPEED = 9;

/** Spawns a mote that glides `distance` from `origin` at `angle`, and rises until it is gone. */
function spawnMote(state, pool, { origin, angle, distance, lifetimeS }) {
  return spawnSprite(pool, {
    originX: origin.x,
    originY: origin.y,
    travelX: distance * Math.cos(angle),
    travelY: distance * Math.sin(angle),
    size: getRandom(state, 0.6, 1),
    lifetimeS,
  });
}

export function spawnAmbientMote(state) {
  const origin = {
    x: getRandom(state, 0.08, 0.92) * state.width,
    y: getRandom(state, 0.15, 1) * state.height,
  };
  const angle = getRandom(state, 0, FULL_TURN);
  return spawnMote(state, state.sprites.ambientMotes, {
    origin,
    angle,
    distance: 24,
    lifetimeS: AMBIENT_LIFETIME_S,
  });
}

export function spawnInitialMotes(state) {
  const count = getParticleCount(state.motion, INITIAL_COUNT);
  for (let index = 1; index <= count; index++) {
    spawnAmbientMote(state).ageS = (AMBIENT_LIFETIME_S * index) / (count + 2);
  }
}

export function spawnMoteBurst(state, origin) {
  const count = getParticleCount(state.motion, BURST_COUNT);
  const firstAngle = getRandom(state, 0, FULL_TURN);
  for (let index = 0; index < count; index++) {
    const angle = firstAngle + (FULL_TURN * index) / count;
    spawnMote(state, state.sprites.touchMotes, {
      origin,
      angle,
      distance: getRandom(state, 64, 96),
      lifetimeS: TOUCH_LIFETIME_S,
    });
  }
}

export function spawnTrailMote(state, origin) {
  spawnMote(state, state.sprites.touchMotes, {
    origin,
    angle: getRandom(state, 0, FULL_TURN),
    distance: 22,
    lifetimeS: TOUCH_LIFETIME_S,
  });
}

export function stepMote(_state, mote) {
  const progress = mote.ageS / mote.lifetimeS;
  const travel = easeOut(progress);
  mote.x = mote.originX + mote.travelX * travel;
  mote.y = mote.originY + mote.travelY * travel - RISE_SPEED * mote.ageS;
  setScale(mote, mote.size * easeOut(6 * progress) * easeInOut(2 * (1 - progress)));
  mote.isActive = progress < 1;
}
