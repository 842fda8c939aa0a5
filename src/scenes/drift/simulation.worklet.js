'worklet';

import { createParts, createPool, createSprite, stepPool } from '../engine/sprites.worklet';
import { spawnAlongDrag, startDrag } from '../shared/drags.worklet';
import { createGradients, createWashes, stepGradients, stepWash } from './background.worklet';
import { moveLight, releaseLight, assignLight, stepLight } from './lights.worklet';
import {
  spawnAmbientMote,
  spawnInitialMotes,
  spawnMoteBurst,
  spawnTrailMote,
  stepMote,
} from './motes.worklet';
import { createOrbs, separateOrbs, stepOrb, stepOrbFace } from './orbs.worklet';

const TRAIL_SPACING = 30;

function createState(state) {
  const orbs = createOrbs(state);
  return {
    sprites: {
      gradients: createGradients(state),
      washes: createWashes(),
      orbs,
      orbHalos: createParts(orbs.length),
      orbFaces: orbs.map(() => createSprite({ fade: 0 })),
      orbEyes: createParts(orbs.length),
      ambientMotes: createPool(6),
      touchMotes: createPool(25),
      lights: createPool(14),
    },
  };
}

function stepState(state, deltaS) {
  const { sprites } = state;
  stepGradients(state);
  stepPool(state, sprites.washes, stepWash, deltaS);
  stepPool(state, sprites.lights, stepLight, deltaS);
  separateOrbs(sprites.orbs, deltaS);
  stepPool(state, sprites.orbs, stepOrb, deltaS);
  stepPool(state, sprites.orbs, stepOrbFace, deltaS);
  stepPool(state, sprites.ambientMotes, stepMote, deltaS);
  stepPool(state, sprites.touchMotes, stepMote, deltaS);
}

function handleTouchDown(state, pointer) {
  startDrag(pointer);
  assignLight(state, pointer);
  spawnMoteBurst(state, pointer);
}

function handleTouchMove(state, pointer) {
  moveLight(state, pointer);
  spawnAlongDrag(state, pointer, TRAIL_SPACING, spawnTrailMote);
}

export const simulation = {
  createState,
  populateState: spawnInitialMotes,
  stepState,
  spawnAmbient: spawnAmbientMote,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp: releaseLight,
};
