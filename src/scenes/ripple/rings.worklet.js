'worklet';

import { clamp, easeInOut, easeOut, getDistance, lerp } from '../engine/math.worklet';
import { selectParticles } from '../engine/motion.worklet';
import { hasInactiveSprite, setScale, spawnSprite } from '../engine/sprites.worklet';

/**
 * The rings of one ripple. Reduce motion keeps only the first. Within `minDistance` and
 * `minIntervalS` of a bright ring of its size, a ring is faint, so that fast taps don't flash.
 */
const RIPPLE_RINGS = [
  { poolName: 'largeRings', delayS: 0, lifetimeS: 2.4, minDistance: 280, minIntervalS: 0.9 },
  { poolName: 'mediumRings', delayS: 0.1, lifetimeS: 2.4, minDistance: 200, minIntervalS: 0.9 },
  { poolName: 'smallRings', delayS: 0.22, lifetimeS: 2.3, minDistance: 50, minIntervalS: 0.6 },
];
const FAINT_OPACITY = 0.15;
const WAKE_LIFETIME_S = 1.4;
const START_SCALE = 0.2;
const FADE_IN_DURATION_S = 0.03;

function isNearBrightRing(state, point, { poolName, delayS, minDistance, minIntervalS }) {
  const maxAgeS = minIntervalS * state.motion.speedScale - delayS;
  return state.sprites[poolName].some(
    ring =>
      ring.isActive &&
      ring.peakOpacity === 1 &&
      ring.ageS < maxAgeS &&
      getDistance(ring, point) < minDistance,
  );
}

/** Spawns concentric rings at `point`, as they are `ageS` after a drop. */
export function spawnRipple(state, point, ageS = 0) {
  for (const ring of selectParticles(state.motion, RIPPLE_RINGS)) {
    const pool = state.sprites[ring.poolName];
    const isFaint = isNearBrightRing(state, point, ring);
    if (!isFaint || hasInactiveSprite(pool)) {
      spawnSprite(pool, {
        x: point.x,
        y: point.y,
        ageS: ageS - ring.delayS,
        lifetimeS: ring.lifetimeS,
        peakOpacity: isFaint ? FAINT_OPACITY : 1,
      });
    }
  }
}

export function spawnWakeRing(state, { x, y }) {
  spawnSprite(state.sprites.smallRings, { x, y, lifetimeS: WAKE_LIFETIME_S, peakOpacity: 1 });
}

export function stepRing(_state, ring) {
  const progress = ring.ageS / ring.lifetimeS;
  setScale(ring, lerp(START_SCALE, 1, 0.75 * easeOut(progress) + 0.25 * progress));
  const fadeIn = clamp(ring.ageS / FADE_IN_DURATION_S, 0, 1);
  ring.opacity = ring.peakOpacity * fadeIn * (1 - easeInOut(progress));
  ring.isActive = progress < 1;
}
