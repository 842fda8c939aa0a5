'worklet';

import { selectParticles } from '../engine/motion.worklet';
import { createPool, stepPool } from '../engine/sprites.worklet';
import { createIndexedPool } from '../shared/indexedPool.worklet';
import { getScenePoint } from '../shared/layout.worklet';
import { createReactiveFacePools, stepReactiveFace } from '../shared/reactiveFace.worklet';
import { spawnBloom, stepBloom } from './blooms.worklet';
import { createMoon, stepMoon } from './moon.worklet';
import { launchRocket, stepRocket } from './rockets.worklet';
import { stepGlitter, stepSpark } from './sparks.worklet';
import { emitPointerGlitter, handleTouchDown, handleTouchMove } from './touches.worklet';

const BLOOM_POOL_SIZE = 15;
const AMBIENT_BLOOM_LIMIT = 4;
const INITIAL_ROCKET_AGE_S = 0.7;
const INITIAL_BLOOMS = [
  { relativeX: 0.36, relativeY: 0.29, size: 1.5, ageS: 0.3 },
  { relativeX: 0.72, relativeY: 0.52, size: 1.2, ageS: 0.5 },
  { relativeX: 0.25, relativeY: 0.63, size: 0.95, ageS: 0.65 },
];

function createState(state) {
  return {
    launchSide: -1,
    sprites: {
      moon: [createMoon(state)],
      ...createReactiveFacePools(1),
      rockets: createPool(2),
      embers: createPool(BLOOM_POOL_SIZE),
      blooms: createIndexedPool(BLOOM_POOL_SIZE),
      glitter: createPool(24),
      sparks: createPool(11),
    },
  };
}

function populateState(state) {
  for (const { size, ageS, ...position } of selectParticles(state.motion, INITIAL_BLOOMS)) {
    const { x, y } = getScenePoint(state, position);
    spawnBloom(state, { x, startY: y, size, ageS });
  }
  launchRocket(state).ageS = INITIAL_ROCKET_AGE_S;
}

function spawnAmbient(state) {
  if (state.sprites.blooms.filter(bloom => bloom.isActive).length < AMBIENT_BLOOM_LIMIT) {
    launchRocket(state);
  }
}

function stepState(state, deltaS) {
  const { sprites } = state;
  emitPointerGlitter(state);
  stepPool(state, sprites.moon, stepMoon, deltaS);
  stepPool(state, sprites.moon, stepReactiveFace, deltaS);
  stepPool(state, sprites.rockets, stepRocket, deltaS);
  stepPool(state, sprites.blooms, stepBloom, deltaS);
  stepPool(state, sprites.glitter, stepGlitter, deltaS);
  stepPool(state, sprites.sparks, stepSpark, deltaS);
}

export const simulation = {
  createState,
  populateState,
  stepState,
  spawnAmbient,
  handleTouchDown,
  handleTouchMove,
};
