'worklet';

const REDUCED_SPEED_SCALE = 0.5;
const REDUCED_PARTICLE_SCALE = 0.4;
const AMBIENT_INTERVAL_S = { calm: 3, playful: 1.5 };

export function getMotion({ group, reduceMotion }) {
  const particleScale = reduceMotion ? REDUCED_PARTICLE_SCALE : 1;
  return {
    speedScale: reduceMotion ? REDUCED_SPEED_SCALE : 1,
    particleScale,
    ambientIntervalS: AMBIENT_INTERVAL_S[group] / particleScale,
  };
}

/** Returns how many of `fullCount` particles to show under `motion`: at least one. */
export function getParticleCount(motion, fullCount) {
  return Math.max(Math.round(fullCount * motion.particleScale), 1);
}

/** Returns the first of `particles`, as many as `motion` shows. */
export function selectParticles(motion, particles) {
  return particles.slice(0, getParticleCount(motion, particles.length));
}
