'worklet';

import { easeOut, FULL_TURN, lerp } from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { setScale, spawnSprite } from '../engine/sprites.worklet';
import { BUBBLE_ART_RADIUS } from './bubbles.worklet';

const RING_DURATION_S = 0.24;
const DROPLETS_DURATION_S = 0.5;
const SPLASH_DURATION_S = 0.7;

/** Turns the film of `bubble` into a ring and droplets. */
export function spawnBurst(state, { x, y, radius }) {
  const startScale = radius / BUBBLE_ART_RADIUS;
  spawnSprite(state.sprites.rings, { x, y, startScale });
  spawnSprite(state.sprites.droplets, {
    x,
    y,
    startScale,
    startY: y,
    rotation: getRandom(state, 0, FULL_TURN),
  });
}

export function stepRing(_state, ring) {
  const progress = ring.ageS / RING_DURATION_S;
  setScale(ring, ring.startScale * lerp(1, 1.22, easeOut(progress)));
  ring.opacity = 1 - progress;
  ring.isActive = progress < 1;
}

export function stepDroplets(_state, droplets) {
  const progress = droplets.ageS / DROPLETS_DURATION_S;
  setScale(
    droplets,
    lerp(droplets.startScale, droplets.startScale * 1.3 + 0.45, easeOut(progress)),
  );
  droplets.y = droplets.startY + 22 * progress * progress;
  droplets.opacity = 1 - progress * progress;
  droplets.isActive = progress < 1;
}

export function stepSplash(_state, splash) {
  const progress = splash.ageS / SPLASH_DURATION_S;
  splash.scaleX = lerp(0.4, 1.2, easeOut(progress));
  splash.scaleY = 1.1 * Math.sin(Math.PI * lerp(0.1, 0.85, progress));
  splash.opacity = 1 - progress ** 3;
  splash.isActive = progress < 1;
}
