'worklet';

import { getParticleCount } from '../engine/motion.worklet';
import { createParts, createPool, stepPool } from '../engine/sprites.worklet';
import { createExpressiveEyePools } from '../shared/expressiveEyes.worklet';
import { stepFloater } from '../shared/floaters.worklet';
import { createGazeTarget, createGazingFaces } from '../shared/gaze.worklet';
import { createKeys, stepKey } from './keys.worklet';
import { KEY_NOTES } from './scale.worklet';
import { handleTouchDown, handleTouchMove, handleTouchUp } from './touches.worklet';

const RINGS_PER_KEY = 3;

export function getRingsPerKey(motion) {
  return getParticleCount(motion, RINGS_PER_KEY);
}

function createState(state) {
  const keyCount = KEY_NOTES.length;
  return {
    gazeTarget: createGazeTarget(),
    sprites: {
      keys: createKeys(state),
      rings: createParts(keyCount * getRingsPerKey(state.motion)),
      faces: createGazingFaces(keyCount),
      ...createExpressiveEyePools(keyCount),
      smiles: createParts(keyCount),
      mouths: createParts(keyCount),
      notes: createPool(24),
    },
  };
}

function stepState(state, deltaS) {
  stepPool(state, state.sprites.keys, stepKey, deltaS);
  stepPool(state, state.sprites.notes, stepFloater, deltaS);
}

export const simulation = {
  createState,
  stepState,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
};
