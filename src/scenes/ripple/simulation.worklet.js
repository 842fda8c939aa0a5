'worklet';

import { createParts, createPool, stepPool } from '../engine/sprites.worklet';
import { stepRaindrop, stepSplash, trySpawnRaindrop } from './drops.worklet';
import { attractFish, createFish, moveFish } from './fish.worklet';
import { poseFish } from './fishPose.worklet';
import { createPads, FLOWER_COUNT, stepPad } from './pads.worklet';
import { createPebbles, createSunlight, createWeeds, stepWeed } from './pondBed.worklet';
import { spawnRipple, stepRing } from './rings.worklet';
import { handleTouchDown, handleTouchMove, pulseHeldTouches } from './touches.worklet';

const INITIAL_RIPPLE_AGE_S = 0.5;

function createState(state) {
  const fish = createFish(state);
  const pebbles = createPebbles(state);
  return {
    ambientTickCount: 0,
    nextDripS: 0,
    sprites: {
      sunlight: [createSunlight(state)],
      weeds: createWeeds(pebbles),
      pebbles,
      fish,
      fishTails: createParts(fish.length),
      fishSides: createParts(fish.length),
      fishFronts: createParts(fish.length),
      fishFaces: createParts(fish.length),
      largeRings: createPool(10),
      mediumRings: createPool(10),
      smallRings: createPool(22),
      pads: createPads(state),
      flowers: createParts(FLOWER_COUNT),
      splashes: createPool(10),
      raindrops: createPool(1),
    },
  };
}

function populateState(state) {
  spawnRipple(state, { x: 0.44 * state.width, y: 0.47 * state.height }, INITIAL_RIPPLE_AGE_S);
}

function stepState(state, deltaS) {
  const { sprites } = state;
  pulseHeldTouches(state);
  attractFish(state);
  stepPool(state, sprites.weeds, stepWeed, deltaS);
  stepPool(state, sprites.fish, moveFish, deltaS);
  stepPool(state, sprites.fish, poseFish, deltaS);
  stepPool(state, sprites.raindrops, stepRaindrop, deltaS);
  stepPool(state, sprites.largeRings, stepRing, deltaS);
  stepPool(state, sprites.mediumRings, stepRing, deltaS);
  stepPool(state, sprites.smallRings, stepRing, deltaS);
  stepPool(state, sprites.pads, stepPad, deltaS);
  stepPool(state, sprites.splashes, stepSplash, deltaS);
}

export const simulation = {
  createState,
  populateState,
  stepState,
  spawnAmbient: trySpawnRaindrop,
  handleTouchDown,
  handleTouchMove,
};
