'worklet';

const MODULUS = 2 ** 32;

/** Advances `state.seed` and returns a number from `min` up to, but excluding, `max`. */
export function getRandom(state, min, max) {
  state.seed = (state.seed * 1664525 + 1013904223) % MODULUS;
  return min + ((max - min) * state.seed) / MODULUS;
}

export function getRandomIndex(state, length) {
  return Math.floor(getRandom(state, 0, length));
}

export function getRandomItem(state, items) {
  return items[getRandomIndex(state, items.length)];
}

export function createSeed() {
  return Math.floor(Math.random() * MODULUS);
}
