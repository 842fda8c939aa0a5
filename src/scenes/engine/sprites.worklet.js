'worklet';

import { getDistance } from './math.worklet';

/**
 * Returns a visible sprite with the scene's own `fields`. `rotation` is in radians. The engine
 * advances `ageS`, and passes `detail` to the view whenever its identity changes.
 */
export function createSprite(fields) {
  return {
    isActive: true,
    isHeld: false,
    ageS: 0,
    x: 0,
    y: 0,
    rotation: 0,
    scaleX: 1,
    scaleY: 1,
    opacity: 1,
    detail: null,
    ...fields,
  };
}

/** Returns `size` inactive sprites. They share `fields`, so its values must be primitives. */
export function createPool(size, fields) {
  return Array.from({ length: size }, () => createSprite({ isActive: false, ...fields }));
}

/** Returns `count` visible sprites at their anchors, such as one body part for each character. */
export function createParts(count) {
  return Array.from({ length: count }, () => createSprite());
}

export function hasInactiveSprite(pool) {
  return pool.some(sprite => !sprite.isActive);
}

/** Returns an active sprite of `pool` that isn't held and is within `maxDistance` of `point`. */
export function findReleasedSprite(pool, point, maxDistance) {
  return pool.find(
    sprite => sprite.isActive && !sprite.isHeld && getDistance(sprite, point) <= maxDistance,
  );
}

function findReusableSprite(pool) {
  let oldest = pool[0];
  for (const sprite of pool) {
    if (!sprite.isActive) {
      return sprite;
    }
    if (!sprite.isHeld && (oldest.isHeld || sprite.ageS > oldest.ageS)) {
      oldest = sprite;
    }
  }
  return oldest;
}

/**
 * Returns the oldest of `activeSprites` that isn't held, if there are more than `maxCount`.
 * Animating it out before the pool is full means that no visible sprite has to be recycled.
 */
export function findSurplusSprite(activeSprites, maxCount) {
  if (activeSprites.length <= maxCount) {
    return undefined;
  }
  const oldest = findReusableSprite(activeSprites);
  return oldest.isHeld ? undefined : oldest;
}

/** Resets the pose and age of `sprite`, gives it `fields`, and returns it. */
export function activateSprite(sprite, fields) {
  return Object.assign(sprite, createSprite(fields));
}

/** Activates a sprite of `pool` with `fields`. A full pool recycles its oldest that isn't held. */
export function spawnSprite(pool, fields) {
  return activateSprite(findReusableSprite(pool), fields);
}

/** Calls `stepSprite(state, sprite, deltaS)` for each active sprite of `pool`. */
export function stepPool(state, pool, stepSprite, deltaS) {
  for (let index = 0; index < pool.length; index++) {
    if (pool[index].isActive) {
      stepSprite(state, pool[index], deltaS);
    }
  }
}

export function setScale(sprite, scale) {
  sprite.scaleX = scale;
  sprite.scaleY = scale;
}

/** Sets a scale that is wider and flatter by the fraction `squash`, or taller if it is negative. */
export function setSquashedScale(sprite, scale, squash) {
  sprite.scaleX = scale * (1 + squash);
  sprite.scaleY = scale * (1 - squash);
}
