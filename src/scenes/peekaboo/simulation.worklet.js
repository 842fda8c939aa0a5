'worklet';

import { createParts, createPool, stepPool } from '../engine/sprites.worklet';
import { createClouds, stepCloud } from '../shared/clouds.worklet';
import { createExpressiveEyePools } from '../shared/expressiveEyes.worklet';
import { stepFloater } from '../shared/floaters.worklet';
import { createRig, stepFriends } from './friends.worklet';
import { createSideClouds, createStage, stepStage } from './stage.worklet';
import { createSun, stepSun } from './sun.worklet';
import { handleTouchDown, handleTouchMove, PUFF_COLOR_COUNT } from './touches.worklet';
import { createTurn, FRIEND_KINDS, stepTurn } from './turns.worklet';

export const CLOUDS = [
  { relativeX: 0.16, relativeY: 0.17, scale: 0.6, opacity: 0.8, speed: 5 },
  { relativeX: 0.72, relativeY: 0.925, scale: 0.68, opacity: 0.6, speed: 7 },
  { relativeX: 0.14, relativeY: 0.87, scale: 0.42, opacity: 0.5, speed: 4 },
];

function createState(state) {
  const friendCount = FRIEND_KINDS.length;
  return {
    turn: createTurn(),
    rig: createRig(),
    puffColorIndex: 0,
    sprites: {
      clouds: createClouds(state, CLOUDS),
      sun: [createSun(state)],
      sunHalo: createParts(1),
      sunRays: createParts(1),
      sunDisc: createParts(1),
      sunEyes: createParts(1),
      stage: [createStage(state)],
      rainbow: createParts(1),
      centerCloud: createParts(1),
      sideClouds: createSideClouds(),
      friends: createParts(friendCount),
      heads: createParts(friendCount),
      leftEars: createParts(friendCount),
      rightEars: createParts(friendCount),
      faces: createParts(friendCount),
      ...createExpressiveEyePools(friendCount),
      mouths: createParts(friendCount),
      leftArms: createParts(friendCount),
      rightArms: createParts(friendCount),
      puffs: createPool(3 * PUFF_COLOR_COUNT),
      stars: createPool(20),
    },
  };
}

function stepState(state, deltaS) {
  const { sprites } = state;
  stepTurn(state, deltaS);
  stepFriends(state, deltaS);
  stepPool(state, sprites.stage, stepStage, deltaS);
  stepPool(state, sprites.clouds, stepCloud, deltaS);
  stepPool(state, sprites.sun, stepSun, deltaS);
  stepPool(state, sprites.puffs, stepFloater, deltaS);
  stepPool(state, sprites.stars, stepFloater, deltaS);
}

export const simulation = { createState, stepState, handleTouchDown, handleTouchMove };
