'worklet';

import { createSprite, spawnSprite } from '../engine/sprites.worklet';

// An unused sprite must be older than any that the first frame spawns.
const UNUSED_AGE_S = 60;

/** Returns `size` inactive sprites, each with the `index` that selects its art and its parts. */
export function createIndexedPool(size) {
  return Array.from({ length: size }, (_, index) =>
    createSprite({ isActive: false, index, ageS: UNUSED_AGE_S }),
  );
}

export function sortOldestFirst(sprites) {
  return sprites.slice().sort((first, second) => second.ageS - first.ageS);
}

/** Like `spawnSprite`, but takes the least recently used sprite, so successive spawns differ. */
export function spawnLeastRecentSprite(pool, fields) {
  return spawnSprite(sortOldestFirst(pool), fields);
}
