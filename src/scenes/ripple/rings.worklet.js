'worklet';

import { clamp, easeInOut, easeOut, lerp } from '../engine/math.worklet';
import { selectParticles } from '../engine/motion.worklet';
import { setScale, spawnSprite } from '../engine/sprites.worklet';

/** The rings of one ripple. Reduce motion keeps only the first. */
const RIPPLE_RINGS = [
  { poolName: 'largeRings', delayS: 0, lifetimeS: 2.4 },
  { poolName: 'mediumRings', delayS: 0.1, lifetimeS: 2.4 },
  { poolName: 'smallRings', delayS: 0.22, lifetimeS: 2.3 },
];
const WAKE_LIFETIME_S = 1.4;
const START_SCALE = 0.2;
const FADE_IN_DURATION_S = 0.03;

/** Spawns concentric rings at `point`, as they are `ageS` after a drop. */
export function spawnRipple(state, { x, y }, ageS = 0) {
  for (const { poolName, delayS, lifetimeS } of selectParticles(state.motion, RIPPLE_RINGS)) {
    spawnSprite(state.sprites[poolName], { x, y, ageS: ageS - delayS, lifetimeS });
  }
}

export function spawnWakeRing(state, { x, y }) {
  spawnSprite(state.sprites.smallRings, { x, y, lifetimeS: WAKE_LIFETIME_S });
}

export function stepRing(_state, ring) {
  const progress = ring.ageS / ring.lifetimeS;
  setScale(ring, lerp(START_SCALE, 1, 0.75 * easeOut(progress) + 0.25 * progress));
  ring.opacity = clamp(ring.ageS / FADE_IN_DURATION_S, 0, 1) * (1 - easeInOut(progress));
  ring.isActive = progress < 1;
}
