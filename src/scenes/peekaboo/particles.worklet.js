'worklet';

import { easeInOut, getSpringProgress } from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { setScale, spawnSprite } from '../engine/sprites.worklet';

const LIFETIME_S = 1.6;
const RISE_DISTANCE = 90;

function spawnParticle(state, pool, { x, y }) {
  spawnSprite(pool, {
    originX: x,
    originY: y,
    sway: getRandom(state, -1, 1),
    size: getRandom(state, 0.8, 1),
  });
}

export function spawnPuff(state, point) {
  // Each index has its own colour, so puffs are taken in turn and not from the first free index.
  const { puffs } = state.sprites;
  spawnParticle(state, [puffs[state.nextPuffIndex]], point);
  state.nextPuffIndex = (state.nextPuffIndex + 1) % puffs.length;
}

export function spawnStar(state, point) {
  spawnParticle(state, state.sprites.stars, point);
}

export function stepParticle(_state, particle) {
  const progress = particle.ageS / LIFETIME_S;
  particle.x = particle.originX + 26 * particle.sway * progress;
  particle.y = particle.originY - RISE_DISTANCE * progress ** 1.5;
  particle.rotation = 0.3 * particle.sway * Math.cos(4 * progress);
  const shrink = easeInOut(3 * (1 - progress));
  setScale(particle, particle.size * getSpringProgress(particle.ageS) * shrink);
  particle.isActive = progress < 1;
}
